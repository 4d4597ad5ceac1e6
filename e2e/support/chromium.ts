import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromiumInPath(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return executablePath;
}

/** Selects the installed Chromium, which can resolve no host but the preview server's. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH || findChromiumInPath(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
