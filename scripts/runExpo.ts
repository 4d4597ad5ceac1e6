import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';

/** Runs the Expo CLI offline and without prompts. Throws when it exits with a non-zero status. */
export function runExpo(args: string[], options: ExecFileSyncOptions): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...options,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}
