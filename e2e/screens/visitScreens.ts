import { expect, type Page, test } from '@playwright/test';
import { fillField, openApp } from '../support/actions';
import { createTestSession } from './demoData';
import { fillParameters } from './routes';
import type { Role, Screen } from './screenCatalog';
import { type BrowserLocale, findDefectiveText, translateKey } from './screenText';

const QUIET_PERIOD_MS = 120;
/** A screen that makes no request. Opening it unmounts the previous screen, with its sheets and tab state. */
const STATIC_PATH = '/legal/ratings';

async function buildStoredValues(server, role: Role, { cityId, merchantId, itemId }: Record<string, string>) {
  if (role === 'newUser') {
    return {};
  }
  const serializeStore = (state: object) => JSON.stringify({ state, version: 0 });
  const cities = await (await fetch(`${server.url}/cities`)).json();
  const deviceValues = {
    'device/city': serializeStore({ city: cities.items.find(({ id }) => id === Number(cityId)) }),
  };
  if (role === 'guest') {
    return deviceValues;
  }
  const cartLines = [{ itemId, variantName: '', quantity: 2 }];
  return {
    ...deviceValues,
    'session.v1': JSON.stringify(await createTestSession(server.context, role)),
    'account/carts': serializeStore({ linesByMerchantId: { [merchantId]: cartLines }, addressId: null }),
  };
}

/** Returns a function that waits until the page has no pending request and no skeleton. */
function trackRequests(page: Page, locale: BrowserLocale) {
  const skeletons = page.locator(`[aria-label="${translateKey(locale, 'common.loading')}"]`);
  const pendingRequests = new Set();
  let lastActivityMs = 0;
  page.on('request', (request) => {
    if (['xhr', 'image', 'font'].includes(request.resourceType())) {
      pendingRequests.add(request);
    }
  });
  const removeRequest = (request) => {
    if (pendingRequests.delete(request)) {
      lastActivityMs = Date.now();
    }
  };
  page.on('requestfinished', removeRequest).on('requestfailed', removeRequest);

  return async function waitUntilIdle() {
    lastActivityMs = Date.now();
    const isIdle = async () =>
      (await skeletons.count()) === 0 && pendingRequests.size === 0 && Date.now() - lastActivityMs > QUIET_PERIOD_MS;
    await expect.poll(isIdle, { intervals: [50] }).toBe(true);
  };
}

export function waitForRender(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
  });
}

/** Navigates as the browser's history buttons do, which costs far less than a page load. */
async function navigateInApp(page: Page, path: string) {
  await page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitForRender(page);
}

/** Returns a function that opens `screens`, which share one role, and calls `inspectScreen` on each. */
export function createScreenVisitor(page: Page, server, parameters: Record<string, string>, locale: BrowserLocale) {
  const waitUntilIdle = trackRequests(page, locale);
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));

  async function openScreen({ path, search, press, offline }: Screen) {
    await page.context().setOffline(offline === 'beforeLoad');
    await navigateInApp(page, STATIC_PATH);
    await navigateInApp(page, fillParameters(path, parameters));
    await waitUntilIdle();
    if (search) {
      await fillField(page, translateKey(locale, search[0]), search[1]);
      await page.keyboard.press('Enter');
      await waitUntilIdle();
    }
    if (press) {
      await page
        .getByRole(press[0], { name: translateKey(locale, press[1]) })
        .first()
        .click();
      await waitUntilIdle();
      await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
    }
    if (offline === 'afterLoad') {
      await page.context().setOffline(true);
      await waitUntilIdle();
    }
  }

  return async function visitScreens(screens: Screen[], inspectScreen: (screen: Screen) => Promise<void>) {
    await openApp(page, server, STATIC_PATH, await buildStoredValues(server, screens[0].role, parameters));
    await page.getByRole('heading').first().waitFor();
    for (const screen of screens) {
      await test.step(screen.name, async () => {
        await openScreen(screen);
        const defects = [...pageErrors.splice(0), ...findDefectiveText(locale, await page.innerText('body'))];
        expect.soft(defects, `defects of ${screen.name}`).toEqual([]);
        await inspectScreen(screen);
      });
    }
  };
}
