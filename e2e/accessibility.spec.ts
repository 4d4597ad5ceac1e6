import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCENES } from './support/scenes/catalog';
import { openScene } from './support/scenes/scene';
import { test } from './support/test';

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the second page that axe needs only for frames, and the preview has none.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

for (const scene of SCENES) {
  test(`${scene.name} has no serious or critical axe violation`, async ({ page }) => {
    await openScene(page, scene);

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
