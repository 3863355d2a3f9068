import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { test } from './screens/fixtures';
import { listRoles, listScreens } from './screens/screenCatalog';

const EMPTY_SCRIPT = ';';

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The app navigates without a page load, so only the first screen needs axe's large script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? EMPTY_SCRIPT : undefined;
  // Legacy mode skips the extra page that axe opens for cross-origin frames. The app has no frames.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

test.describe.configure({ mode: 'parallel' });

for (const role of listRoles()) {
  test(`the ${role} screens have no serious accessibility violation`, async ({ page, visitScreens }) => {
    test.slow();
    await visitScreens(listScreens(role), async (screen) => {
      expect.soft(await listSeriousViolations(page), `violations of ${screen.name}`).toEqual([]);
    });
  });
}
