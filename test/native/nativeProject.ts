import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../../scripts/runExpo';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src/shared/theme'];

interface NativeProject {
  /** `file` is relative to the generated `android/` or `ios/` directory. */
  resolvePath(file: string): string;
  readText(file: string): string;
}

/**
 * Registers hooks that generate the native project before the enclosing tests and delete it after
 * them. It is generated in a temporary copy, because prebuild overwrites files in its project root.
 */
export function setUpNativeProject(
  platform: 'android' | 'ios',
  environment: Record<string, string> = {},
): NativeProject {
  let temporaryRoot: string;

  beforeAll(() => {
    temporaryRoot = mkdtempSync(path.join(tmpdir(), 'backby-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(temporaryRoot, input), { recursive: true });
    }
    const moduleDirectory = path.join(PROJECT_ROOT, 'node_modules');
    symlinkSync(moduleDirectory, path.join(temporaryRoot, 'node_modules'), 'junction');
    runExpo(['prebuild', '--no-install', '--platform', platform], {
      cwd: temporaryRoot,
      env: { ...process.env, SENTRY_AUTH_TOKEN: '', ...environment },
      stdio: 'pipe',
    });
  });

  afterAll(() => rmSync(temporaryRoot, { recursive: true }));

  const resolvePath = (file: string) => path.join(temporaryRoot, platform, file);
  return { resolvePath, readText: (file) => readFileSync(resolvePath(file), 'utf8') };
}
