import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '@/services/crashReporter';

import { getCallSites, redactEvent } from './crashEvent';

/** Without a `dsn`, Sentry is not initialized, and `captureException` discards its argument. */
export function createDeviceCrashReporter(
  dsn: string | undefined,
  appVersion: string,
): CrashReporter {
  if (dsn) {
    initializeSentry(dsn, appVersion);
  }
  return {
    isEnabled: Boolean(dsn),
    reportError(error) {
      Sentry.captureException(error, { mechanism: { type: 'error_boundary', handled: false } });
    },
  };
}

function initializeSentry(dsn: string, appVersion: string): void {
  Sentry.init({
    dsn,
    release: `backby@${appVersion}`,
    // The native SDKs bypass `beforeSend`, and they store an undelivered event to retry it.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    attachStacktrace: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      {
        name: 'FramesFromCallSites',
        // Runs before the other integrations, which rewrite the frames for source maps.
        preprocessEvent(event, hint, client) {
          const frames = client.getOptions().stackParser(getCallSites(hint?.originalException));
          for (const exception of event.exception?.values ?? []) {
            exception.stacktrace = { frames };
          }
        },
      },
    ],
    beforeSend: redactEvent,
  });
}
