import type { CrashReporter } from '@/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];

  return {
    isEnabled: true,
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
    },
  };
}
