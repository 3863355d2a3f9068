import { expect } from '@playwright/test';
import { TEST_PHONES } from '../dev/seed/testAccounts';
import { completeSignIn, fillField, findText, openApp, pressButton, pressControl } from './support/actions';
import { test } from './support/fixtures';

test('a new user finds a deal and buys it, and the merchant redeems the voucher', async ({
  page,
  browser,
  demoServer,
}) => {
  await openApp(page, demoServer);
  await pressButton(page, /^Shanghai/);
  await pressControl(page, 'tab', 'Search');
  await fillField(page, 'Search places', '椒舍');
  await page.keyboard.press('Enter');
  await pressButton(page, /^Pepper House 椒舍.*Deals from/);
  await pressButton(page, /Signature set for two/);
  await pressButton(page, 'Buy');
  await completeSignIn(page, demoServer, '+8613912345678');
  await pressButton(page, 'Pay ¥168.00');
  await pressButton(page, 'Approve payment');
  const voucherCode = await findText(page, /^\w{4} \w{4} \w{4}$/).innerText();

  const ownerPage = await browser.newPage();
  await openApp(ownerPage, demoServer, '/me');
  await pressButton(ownerPage, /^Shanghai/);
  await pressButton(ownerPage, 'Sign in');
  await completeSignIn(ownerPage, demoServer, TEST_PHONES.owner);
  await pressButton(ownerPage, /^Merchant console.*Pepper House/);
  await pressButton(ownerPage, 'Redeem a voucher');
  await fillField(ownerPage, 'Voucher code', voucherCode);
  await pressButton(ownerPage, 'Redeem');

  await expect(findText(page, /^Used · Today/)).toBeVisible();
});
