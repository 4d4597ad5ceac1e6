import path from 'node:path';

import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

// `page.evaluate` cannot serialise a function together with its imports.
const { outputFiles } = buildSync({
  entryPoints: [path.join(__dirname, 'auditLayout.ts')],
  bundle: true,
  globalName: 'auditModule',
  write: false,
});
const auditScript = `${outputFiles[0]?.text}; auditModule.auditLayout();`;

export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate<string[]>(auditScript);
}
