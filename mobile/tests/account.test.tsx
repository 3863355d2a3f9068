import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';
import { dumpStorage, waitUntilStored } from './support/storage';

it('keeps nothing of one account on screen or in storage after another signs in', async () => {
  const [firstUser, secondUser] = [
    await server.createUser({ nickname: 'Alice' }),
    await server.createUser({ nickname: 'Bob' }),
  ];
  const [voucher] = await server.buyDeal(firstUser, await server.createDeal());
  const { services } = await renderApp('/wallet', { user: firstUser });
  await waitUntilStored(voucher.code);

  await pressControl('tab', 'Me');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await pressButton('Sign in');
  await fillField('Phone number', secondUser.phone);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', server.getSignInCode(secondUser.phone));
  await pressButton('Sign in');
  await screen.findByText('Bob');
  await pressControl('tab', 'Wallet');

  expect(await screen.findByText('No vouchers here')).toBeOnTheScreen();
  const storedText = [await dumpStorage(), ...services.secureStorage.values.values()].join('\n');
  expect(
    ['Alice', firstUser.id, firstUser.session.refreshToken, voucher.code].filter((text) => storedText.includes(text)),
  ).toEqual([]);
});

it('revokes a session that was signed out offline once the network returns', async () => {
  const user = await server.createUser();
  const { services } = await renderApp('/me', { user });
  await pressButton('Sign out');
  services.network.setOnline(false);
  const sendRequest = jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(function () {
    this.onerror();
  });
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  sendRequest.mockRestore();

  services.network.setOnline(true);

  await waitFor(async () => expect(await server.readErrorCode(user.get('/me'))).toBe('unauthenticated'));
});

it('saves a new nickname', async () => {
  await renderApp('/me', { user: await server.createUser() });

  await pressButton('Edit profile');
  await fillField('Nickname', '小林');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: '小林' })).toBeOnTheScreen();
});

it('exports the account as a file', async () => {
  const user = await server.createUser();
  const { services } = await renderApp('/settings/account', { user });

  await pressButton('Export my data');

  await waitFor(() =>
    expect(services.fileSharing.shareTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ text: expect.stringContaining(user.phone) }),
    ),
  );
});

it('lists an unused voucher instead of offering deletion', async () => {
  const user = await server.createUser();
  await server.buyDeal(user, await server.createDeal());

  await renderApp('/settings/account', { user });

  expect(await screen.findByText('Signature set for two')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

it('deletes the account and signs out', async () => {
  await renderApp('/settings/account', { user: await server.createUser() });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens the privacy notice from sign-in', async () => {
  await renderApp('/sign-in');

  await pressButton('Privacy notice');

  expect(await screen.findByText('What we store')).toBeOnTheScreen();
});

it.each([null, { reportError: jest.fn() }])(
  'recovers from a rendering error, with crash reporter %#',
  async (crashReporter) => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const Viewfinder = jest.fn(() => {
      throw new Error('viewfinder failed');
    });
    await renderApp('/scan', {
      services: { crashReporter, camera: { requestPermission: async () => true, Viewfinder } },
    });
    await screen.findByText('Tandian ran into a problem.');
    Viewfinder.mockReturnValue(null);
    consoleError.mockRestore();

    await pressButton('Start again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  },
);
