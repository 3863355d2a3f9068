import { screen } from '@testing-library/react-native';
import { fillField, pressButton, scanCode } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

it('lists a watch after its code is scanned and confirmed', async () => {
  const { code } = await server.createWatchPairing('Galaxy Watch');
  await renderApp('/settings/watches', { user: await server.createUser() });

  await pressButton('Pair a watch');
  await scanCode(code);
  await pressButton('Pair this watch');

  expect(await screen.findByText('Galaxy Watch')).toBeOnTheScreen();
});

it('warns of the cash value before a typed code pairs anything', async () => {
  const [user, { code }] = [await server.createUser(), await server.createWatchPairing()];
  await renderApp('/settings/watches/pair', { user });

  await fillField('Pairing code', code.toLowerCase());
  await pressButton('Continue');

  expect(await screen.findByText(/worth money/)).toBeOnTheScreen();
  expect(await server.fetchWatches(user)).toEqual([]);
});

it('explains a wrong code', async () => {
  await renderApp('/settings/watches/pair', { user: await server.createUser() });

  await fillField('Pairing code', '0000 0000');
  await pressButton('Continue');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
});

it('unpairs a watch after confirmation', async () => {
  const user = await server.createUser();
  await server.createPairedWatch(user);
  await renderApp('/settings/watches', { user });

  await pressButton('Unpair');
  await pressButton('Unpair watch');

  expect(await screen.findByText('No watch paired')).toBeOnTheScreen();
});
