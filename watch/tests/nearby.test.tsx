import { screen } from '@testing-library/react-native';
import { pressButton } from '@/tests/support/actions';
import { server } from '@/tests/support/server';
import { pressHardwareBack, renderWatch } from './support/renderWatch';

it('shows the distance, spend, top dish and deal badge of a merchant', async () => {
  const merchant = await server.createClaimedMerchant({
    listedSpend: 9800,
    dishes: [{ name: '水煮鱼', mediaId: null }],
  });
  await server.createDeal({ merchant });
  await renderWatch({ user: await server.createUser(), position: { lat: merchant.lat + 0.001, lng: merchant.lng } });

  await pressButton('Nearby food');

  expect(await screen.findByRole('button', { name: /Pepper House/ })).toHaveTextContent(
    /110 m · ¥98\/person.*Deal.*水煮鱼/,
  );
});

it('says in Chinese that distances start at the city centre without a position', async () => {
  await renderWatch({ user: await server.createWatchUser(), locale: 'zh-CN' });

  await pressButton('附近美食');

  expect(await screen.findByText('距离从上海市中心算起')).toBeOnTheScreen();
});

it('asks for no position before Nearby opens', async () => {
  const { location } = await renderWatch({ user: await server.createUser() });

  await screen.findByText('Nearby food');

  expect(location.getPosition).not.toHaveBeenCalled();
});

it('returns from a merchant to the list with the hardware back button', async () => {
  await server.createMerchant();
  await renderWatch({ user: await server.createWatchUser() });
  await pressButton('Nearby food');
  await pressButton(/Pepper House/);

  pressHardwareBack();

  expect(await screen.findByRole('button', { name: /Pepper House/ })).toBeOnTheScreen();
});

it('sends a merchant to the phone', async () => {
  const [user, merchant] = [await server.createWatchUser(), await server.createMerchant()];
  await renderWatch({ user });

  await pressButton('Nearby food');
  await pressButton(/Pepper House/);
  await pressButton('Open on phone');
  await screen.findByText('Sent to phone');

  expect(await server.fetchNotificationsOfKind(user, 'watch_handoff')).toMatchObject([
    { link: `/merchants/${merchant.id}` },
  ]);
});
