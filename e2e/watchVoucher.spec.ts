import { expect, test } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { createUser } from '../server/testing/accounts';
import { buyDeal, createDeal } from '../server/testing/deals';
import { readBody } from '../server/testing/http';
import { postRedemption } from '../server/testing/orders';
import { getTestServer, resetTestServer, startTestServer, stopTestServer } from '../server/testing/testServer';
import { postPairingCode } from '../server/testing/watch';
import { openApp, pressButton } from './support/actions';
import { WATCH_PREVIEW_PORT } from './support/previewPorts';

test.use({
  baseURL: `http://127.0.0.1:${WATCH_PREVIEW_PORT}`,
  viewport: { width: 192, height: 192 },
  deviceScaleFactor: 2,
});
test.beforeAll(startTestServer);
test.beforeEach(resetTestServer);
test.afterAll(stopTestServer);

/** Decodes the whole screen, which the preview clips to a circle. */
async function decodeQrCode(page, name) {
  await page.getByRole('img', { name }).waitFor();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

test('a merchant redeems the QR code on a round 192 dp watch', async ({ page }) => {
  const [user, deal] = [await createUser(), await createDeal()];
  const [voucher] = await buyDeal(user, deal);
  await openApp(page, getTestServer(), '/?shape=round');
  await readBody(postPairingCode(user, await decodeQrCode(page, 'Pairing QR code')));

  await pressButton(page, /^Vouchers/);
  await pressButton(page, /Signature set for two/);
  const code = await decodeQrCode(page, 'Voucher QR code');

  expect(await readBody(postRedemption(deal.merchant, code))).toMatchObject({ id: voucher.id, status: 'used' });
});
