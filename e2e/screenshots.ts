import { SCENES } from './support/scenes/catalog';
import { openScene, waitForPaint } from './support/scenes/scene';
import { test } from './support/test';

const OUTPUT_DIRECTORY = 'screenshots';

for (const scene of SCENES) {
  test(`captures ${scene.name}`, async ({ page }) => {
    await openScene(page, scene);

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scene.name}-${colorScheme}.png` });
    }
  });
}
