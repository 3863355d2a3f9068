import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { test } from './screens/fixtures';
import { listRoles, listScreens } from './screens/screenCatalog';
import { createScreenVisitor, waitForRender } from './screens/visitScreens';
import { writeStrip } from './screens/writeStrip';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../screenshots', import.meta.url));
const STRIP_PATH = fileURLToPath(new URL('../docs/screenshots.png', import.meta.url));
const MAX_CAPTURE_HEIGHT = 2000;

/** `SCREENS=wallet npm run screenshots -- --grep zh-360` captures the matching screens of one variant. */
const VARIANTS = [
  { name: 'en-360', locale: 'en-GB', viewport: { width: 360, height: 740 }, colorSchemes: ['light', 'dark'] },
  { name: 'zh-360', locale: 'zh-CN', viewport: { width: 360, height: 740 }, colorSchemes: ['light', 'dark'] },
  { name: 'en-390', locale: 'en-GB', viewport: { width: 390, height: 844 }, colorSchemes: ['light'] },
] as const;

const STRIP_SCREENS = [
  { name: 'home', role: 'consumer', path: '/', colorScheme: 'light' },
  { name: 'category', role: 'consumer', path: '/categories/food', colorScheme: 'light' },
  { name: 'merchant', role: 'consumer', path: '/merchants/[merchantId]', colorScheme: 'light' },
  { name: 'voucher', role: 'consumer', path: '/vouchers/[voucherId]', colorScheme: 'dark' },
  { name: 'console', role: 'owner', path: '/console/[merchantId]', colorScheme: 'light' },
] as const;

/** Returns the largest height that a scroll view hides. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

function getRenderedColorScheme(page: Page) {
  return page.evaluate(() => {
    const [red] = getComputedStyle(document.querySelector('.bg-background')).backgroundColor.match(/\d+/);
    return Number(red) < 128 ? 'dark' : 'light';
  });
}

/** The preview can miss a change that arrives while a list renders, so a missed change is undone and repeated. */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await expect(async () => {
    await page.emulateMedia({ colorScheme: await getRenderedColorScheme(page) });
    await waitForRender(page);
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    expect(await getRenderedColorScheme(page)).toBe(colorScheme);
  }).toPass({ timeout: 60_000 });
}

for (const { name, locale, viewport, colorSchemes } of VARIANTS) {
  test.describe(name, () => {
    test.use({ locale, viewport });

    for (const role of listRoles()) {
      test(`${role} screens`, async ({ page, visitScreens }) => {
        await visitScreens(listScreens(role), async (screen) => {
          const height = Math.min(viewport.height + (await measureOverflow(page)), MAX_CAPTURE_HEIGHT);
          await page.setViewportSize({ ...viewport, height });
          for (const colorScheme of colorSchemes) {
            await applyColorScheme(page, colorScheme);
            await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}/${screen.name}.png` });
          }
          await page.setViewportSize(viewport);
        });
      });
    }
  });
}

test.describe('readme', () => {
  test.use({ viewport: { width: 390, height: 848 }, deviceScaleFactor: 1.5 });

  test('strip of five screens', async ({ browser, demoServer, routeParameters, locale }) => {
    const images = [];
    for (const screen of STRIP_SCREENS) {
      const page = await browser.newPage({ colorScheme: screen.colorScheme });
      const visitScreens = createScreenVisitor(page, demoServer, routeParameters, locale);
      await visitScreens([screen], async () => {
        images.push(await page.screenshot());
      });
      await page.close();
    }
    await writeStrip(images, STRIP_PATH);
  });
});
