import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { recordServerTime } from '@/http/serverClock';
import { pressButton } from '@/tests/support/actions';
import { server } from '@/tests/support/server';
import { useSnapshotStore } from '../../stores/accountStore';
import { disconnectNetwork, renderWatch, restartWatch, returnToForeground } from '../support/renderWatch';

async function createPaidVoucher() {
  const [user, deal] = [await server.createUser(), await server.createDeal()];
  const [voucher] = await server.buyDeal(user, deal);
  return { user, voucher, merchant: deal.merchant };
}

async function readQrCode(name) {
  return within(await screen.findByRole('img', { name })).UNSAFE_getByType(QRCode).props.value;
}

async function openVoucher() {
  await pressButton(/^Vouchers/);
  await pressButton(/Signature set for two/);
}

it('pairs with a phone, then shows a voucher as a QR code', async () => {
  const { user, voucher } = await createPaidVoucher();
  await renderWatch();

  await server.postPairingCode(user, await readQrCode('Pairing QR code'));
  await openVoucher();

  expect(await readQrCode('Voucher QR code')).toBe(voucher.code);
});

it('replaces a pairing code that has expired', async () => {
  await renderWatch();
  const expiredCode = await readQrCode('Pairing QR code');

  await server.advanceClock({ minutes: 5 });

  await waitFor(async () => expect(await readQrCode('Pairing QR code')).not.toBe(expiredCode));
});

it('shows a pairing code after Retry when the first request fails', async () => {
  const networkMock = disconnectNetwork();
  await renderWatch();
  await screen.findByText('No connection');

  networkMock.mockRestore();
  await pressButton('Retry');

  expect(await readQrCode('Pairing QR code')).toHaveLength(8);
});

it('uses full brightness only while the QR code is shown', async () => {
  const { user } = await createPaidVoucher();
  const { display } = await renderWatch({ user });

  await openVoucher();
  expect(display.maximizeBrightness).toHaveBeenCalledTimes(1);
  expect(display.restoreBrightness).not.toHaveBeenCalled();

  await pressButton('Back');
  expect(display.restoreBrightness).toHaveBeenCalledTimes(1);
});

it('shows a cached voucher after an offline restart', async () => {
  const { user, voucher } = await createPaidVoucher();
  const services = await renderWatch({ user });
  await screen.findByText('1 unused');

  disconnectNetwork();
  restartWatch(services);
  await pressButton(/^Vouchers/);
  await screen.findByText('Offline · cached');
  await pressButton(/Signature set for two/);

  expect(await readQrCode('Voucher QR code')).toBe(voucher.code);
});

it('hides a cached voucher that expires while offline', async () => {
  const { user, voucher } = await createPaidVoucher();
  const services = await renderWatch({ user });
  await screen.findByText('1 unused');

  disconnectNetwork();
  recordServerTime(Date.parse(voucher.expiresAt));
  restartWatch(services);

  expect(await screen.findByText('0 unused')).toBeOnTheScreen();
});

it('removes the QR code once the voucher is redeemed', async () => {
  const { user, voucher, merchant } = await createPaidVoucher();
  await renderWatch({ user });
  await openVoucher();

  await server.postRedemption(merchant, voucher.code);
  returnToForeground();

  expect(await screen.findByText('This voucher is used or no longer valid.')).toBeOnTheScreen();
});

it('erases its token and cache after the phone signs out', async () => {
  const { user } = await createPaidVoucher();
  const { secureStorage } = await renderWatch({ user });
  await openVoucher();

  await server.guest.post('/auth/sign-out', { refreshToken: user.session.refreshToken });
  returnToForeground();
  await readQrCode('Pairing QR code');

  expect(secureStorage.values.size).toBe(0);
  expect(useSnapshotStore.getState().snapshot).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['device/preferences']);
});
