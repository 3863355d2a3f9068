import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { completeSignIn, fillField, findText, openApp, pressButton, pressControl } from './support/actions';
import { test } from './support/fixtures';

const PHONES = {
  admin: '+8613700000001',
  owner: '+8613700000002',
  staff: '+8613700000003',
  consumer: '+8613700000004',
};
const LICENCE_PHOTO_PATH = fileURLToPath(new URL('../mobile/assets/icon.png', import.meta.url));

async function signInOnNewPhone(browser, server, phone) {
  const page = await browser.newPage();
  await openApp(page, server, '/me');
  await pressButton(page, /^Shanghai/);
  await pressButton(page, 'Sign in');
  await completeSignIn(page, server, phone);
  await findText(page, 'Your business on Tandian').waitFor();
  return page;
}

/** Restarts the app on the Me tab, and presses each button in turn. */
async function navigateFromMe(page, ...buttonNames) {
  await page.goto('/me');
  for (const buttonName of buttonNames) {
    await pressButton(page, buttonName);
  }
}

async function addMerchant(page) {
  await navigateFromMe(page, 'Your business on Tandian', 'Add a missing place');
  await fillField(page, 'Name', '阿婆面馆');
  await pressControl(page, 'checkbox', 'Food');
  await fillField(page, 'Address', '永康路1号');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  const upload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await (await fileChooser).setFiles(LICENCE_PHOTO_PATH);
  await upload;
  await fillField(page, 'Registration number', '91310000MA1FL0000X');
  await fillField(page, 'Contact name', 'Zhou');
  await fillField(page, 'Contact phone', PHONES.owner);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await pressButton(page, 'Send for approval');
  await findText(page, 'Pending').waitFor();
}

async function approveClaim(page) {
  await navigateFromMe(page, 'Admin console', /^Claims.*1 waiting/, 'Approve', 'Approve claim');
  await findText(page, 'No claim is waiting.').waitFor();
}

async function setHoursAndPublishDeal(page) {
  await navigateFromMe(page, /^Merchant console/, 'Opening hours');
  await pressControl(page, 'switch', 'Show opening hours');
  await pressButton(page, 'Save');
  await pressButton(page, 'Services');
  await pressControl(page, 'switch', 'Deals');
  await pressButton(page, 'Back');
  await pressButton(page, 'Deals');
  await pressButton(page, 'New deal');
  await fillField(page, 'Title', 'Noodles for one');
  await fillField(page, 'Price', '28');
  await fillField(page, 'Original price', '36');
  await pressButton(page, 'Save');
  await findText(page, '100 left').waitFor();
}

async function inviteStaff(ownerPage, staffPage) {
  await navigateFromMe(ownerPage, /^Merchant console/, 'Staff', 'Invite staff');
  await fillField(ownerPage, 'Phone number', PHONES.staff);
  await pressButton(ownerPage, 'Send invitation');
  await findText(ownerPage, 'Withdraw').waitFor();
  await navigateFromMe(staffPage, 'Accept', /^Merchant console/);
}

async function buyDeal(page) {
  await pressControl(page, 'tab', 'Search');
  await fillField(page, 'Search places', '面馆');
  await page.keyboard.press('Enter');
  await pressButton(page, /^阿婆面馆.*Deals from/);
  await pressButton(page, 'Buy');
  await pressButton(page, 'Pay ¥28.00');
  await pressButton(page, 'Approve payment');
  return findText(page, /^\w{4} \w{4} \w{4}$/).innerText();
}

async function redeemVoucher(page, code) {
  await pressButton(page, 'Redeem a voucher');
  await fillField(page, 'Voucher code', code);
  await pressButton(page, 'Redeem');
  await findText(page, 'Redeem another').waitFor();
}

async function publishReview(consumerPage, adminPage) {
  await pressButton(consumerPage, /^阿婆面馆/);
  await pressButton(consumerPage, 'Review');
  await pressControl(consumerPage, 'radio', 'Overall: 5 out of 5 stars');
  await fillField(consumerPage, 'Your review', 'Springy noodles and a rich broth.');
  await pressButton(consumerPage, 'Post review');
  await findText(consumerPage, /^Pending$/).waitFor();
  await navigateFromMe(adminPage, 'Admin console', /^Moderation/, 'Approve');
  await expect(adminPage.getByText('Springy noodles')).toHaveCount(0);
}

test('a business runs from an empty database, through the screens alone', async ({ browser, emptyServer }) => {
  test.slow();
  execFileSync('npm', ['run', 'cli', '--', 'grant-admin', '--phone', PHONES.admin], {
    env: { ...process.env, DATABASE_URL: emptyServer.databaseUrl },
  });
  const [admin, owner, staff, consumer] = await Promise.all(
    Object.values(PHONES).map((phone) => signInOnNewPhone(browser, emptyServer, phone)),
  );

  await addMerchant(owner);
  await approveClaim(admin);
  await setHoursAndPublishDeal(owner);
  await inviteStaff(owner, staff);
  await redeemVoucher(staff, await buyDeal(consumer));
  await publishReview(consumer, admin);

  await consumer.reload();
  await expect(findText(consumer, '5.0 from 1 verified review')).toBeVisible();
  await navigateFromMe(owner, /^Merchant console/, 'Statement');
  await expect(findText(owner, 'Owed to you').locator('..')).toContainText('¥28.00');
});
