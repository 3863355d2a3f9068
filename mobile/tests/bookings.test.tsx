import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

it('requests a booking and shows its confirmation without a reload', async () => {
  const merchant = await server.createBookableMerchant();
  const user = await server.createUser();
  await renderApp(`/merchants/${merchant.id}/book`, { user });

  await fillField('Date', '2027-03-20');
  await pressControl('radio', '19:00');
  await pressButton('Request · 20 Mar 19:00');
  await screen.findByText('Pending');
  const { items } = await server.readBody(user.get('/bookings'));
  await server.postBookingDecision(merchant, items[0], 'confirmed');

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

it('keeps the details of a hospital appointment off the lock screen', async () => {
  const hospital = await server.createBookableMerchant({ categoryIds: ['hospital'] });
  const user = await server.createUser();
  const booking = await server.createBooking(user, hospital, { patient: { name: 'Wang Fang', phone: '13800138000' } });
  await server.postBookingDecision(hospital, booking, 'confirmed');

  const { services } = await renderApp('/bookings', { user });

  await waitFor(() =>
    expect(services.notifications.state.displayed).toMatchObject([
      { title: 'You have an update', body: 'Open Tandian to see it.', link: `/bookings/${booking.id}` },
    ]),
  );
});

it('takes staff from a notification to confirming its booking', async () => {
  const merchant = await server.createBookableMerchant();
  await server.createBooking(await server.createUser(), merchant);
  await renderApp('/notifications', { user: merchant.owner });

  await pressButton(/New booking/);
  await pressButton('Confirm');

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

it('opens the booking of a tapped system notification and marks it read', async () => {
  const merchant = await server.createBookableMerchant();
  const user = await server.createUser();
  await server.postBookingDecision(merchant, await server.createBooking(user, merchant), 'declined');
  const { state } = (await renderApp('/bookings', { user })).services.notifications;
  await waitFor(() => expect(state.displayed).toHaveLength(1));

  state.openNotification(state.displayed[0]);

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  await waitFor(async () => expect(await server.fetchNotificationFeed(user)).toMatchObject([{ isRead: true }]));
});

it('saves a stylist with an edited schedule', async () => {
  const merchant = await server.createBookableMerchant();
  await renderApp(`/console/${merchant.id}/bookings/setup`, { user: merchant.owner });

  await pressButton('Add a person or room');
  await fillField('Name', 'Mandy');
  fireEvent(screen.getByLabelText('Own schedule'), 'valueChange', true);
  await fillField('Mon until', '13:00');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Mandy' });

  const { resources } = await server.readBody(server.guest.get(`/merchants/${merchant.id}/booking-options`));
  expect(resources[0].hours.weekly[0]).toEqual([{ open: '09:00', close: '13:00' }]);
});
