import { timeoutManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { usePushStore } from '@/stores/pushStore';
import { setSession } from '@/stores/sessionStore';
import { pressButton } from '../support/actions';
import { createFakeNotifications } from '../support/fakeNotifications';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function takeTicket(aheadCount, services = {}) {
  const merchant = await server.createQueueMerchant(aheadCount);
  const app = await renderApp(`/merchants/${merchant.id}/queue`, { user: await server.createUser(), services });
  await pressButton('Take a number');
  await screen.findByLabelText(`${aheadCount} parties ahead`);
  return { merchant, systemState: app.services.notifications.state };
}

it('receives a push and shows 3 ahead when the merchant calls 2 of the 5 ahead', async () => {
  const { merchant, systemState } = await takeTicket(5);

  await server.callNextTicket(merchant);
  await server.callNextTicket(merchant);

  await waitFor(() =>
    expect(systemState.displayed).toMatchObject([
      { title: 'Almost your turn', body: 'S006 at Pepper House. Parties ahead: 3.' },
    ]),
  );
  expect(await screen.findByLabelText('3 parties ahead')).toBeOnTheScreen();
});

it('polls every 15 seconds while the socket is down', async () => {
  const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');
  const push = {
    register: jest.fn(),
    unregister: jest.fn(),
    onMessage: () => jest.fn(),
    onStatusChange: () => jest.fn(),
  };
  const { merchant } = await takeTicket(5, { push });
  await server.callNextTicket(merchant);

  const [pollTickets] = setIntervalSpy.mock.calls.findLast(([, delayMs]) => delayMs === 15_000);
  pollTickets();

  expect(await screen.findByLabelText('4 parties ahead')).toBeOnTheScreen();
});

it('refreshes an expired token to connect', async () => {
  const user = await server.createUser();
  await server.expireAccessTokens();
  await server.sendNotification(user);

  const { services } = await renderApp('/notifications', { user });

  await waitFor(() => expect(services.notifications.state.displayed).toHaveLength(1));
});

it('shows the push in the app when the system denies notifications', async () => {
  const { merchant } = await takeTicket(0, { notifications: createFakeNotifications({ isGranted: false }) });

  await server.callNextTicket(merchant);

  expect(await screen.findByText(/Pepper House is calling S001/)).toBeOnTheScreen();
});

it('keeps the foreground service and a reminder only while the ticket is live', async () => {
  const { merchant, systemState } = await takeTicket(7);
  await server.callNextTicket(merchant);
  await server.advanceClock({ minutes: 5 });
  await server.callNextTicket(merchant);
  await waitFor(() =>
    expect(systemState).toMatchObject({ isServiceRunning: true, scheduled: [{ title: 'Your turn may be near' }] }),
  );

  await pressButton('Leave the queue');
  await pressButton('Give up S008');

  await waitFor(() => expect(systemState).toMatchObject({ isServiceRunning: false, scheduled: [] }));
});

it('leaves no socket, notification or service after sign-out', async () => {
  const { systemState } = await takeTicket(2);
  await waitFor(() => expect(systemState.displayed).toHaveLength(1));

  setSession(null);

  await waitFor(() => expect(systemState).toMatchObject({ isServiceRunning: false, displayed: [] }));
  expect(usePushStore.getState().isConnected).toBe(false);
});

it('explains the lock screen limit on iOS only', async () => {
  await takeTicket(0);

  expect(screen.queryAllByText(/locked iPhone/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
