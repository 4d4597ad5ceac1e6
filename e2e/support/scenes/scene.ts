import type { Page } from '@playwright/test';

import type { PreviewParametersInput } from '@dev/preview/previewParameters';

import { openPreview } from '../preview';

export type Step = (page: Page) => Promise<unknown>;

/** A state of the app's user interface, such as a screen with an open sheet. */
export interface Scene {
  /** Also the file name of the scene's screenshots. */
  name: string;
  parameters?: PreviewParametersInput;
  /** Start on Home. The last step waits for an element that identifies the scene. */
  steps: Step[];
}

/** The scene's own parameters take precedence over `defaultParameters`. */
export async function openScene(
  page: Page,
  scene: Scene,
  defaultParameters: PreviewParametersInput = {},
): Promise<void> {
  // Under Reduce Motion, a sheet or snackbar is at its final position as soon as it is rendered.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openPreview(page, { ...defaultParameters, ...scene.parameters });
  for (const runStep of scene.steps) {
    await runStep(page);
  }
  await waitForPaint(page);
}

export async function waitForPaint(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}
