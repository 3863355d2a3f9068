import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './support/actions';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

async function selectSeats(seats) {
  for (const seat of seats) {
    await pressControl('checkbox', seat);
  }
}

async function openSeatPicker() {
  const showtime = await server.createCinemaShowtime();
  await renderApp(`/showtimes/${showtime.id}`, { user: await server.createUser() });
  return showtime;
}

async function openRooms() {
  const hotel = await server.createHotel();
  await renderApp(`/merchants/${hotel.id}/rooms`, { user: await server.createUser() });
}

async function fillGuest() {
  await fillField('Guest name', 'Lin Wei');
  await fillField('Phone number', '13800138000');
}

describe('films', () => {
  it('goes from now showing to a paid ticket', async () => {
    await server.createCinemaShowtime();
    await renderApp('/films', { user: await server.createUser() });
    await pressButton(/Night Ferry/);
    await pressButton(/Galaxy/);
    await pressButton(/Hall 1/);
    await selectSeats(['B2']);
    await pressButton(/Continue/);

    await pressButton('Pay ¥50.00');

    expect(await screen.findByText('1 Mar 19:30 · Hall 1 · B2')).toBeOnTheScreen();
  });

  it('names a seat that was taken meanwhile and keeps the other selected', async () => {
    const showtime = await openSeatPicker();
    await selectSeats(['A1', 'A2']);
    await pressButton(/Continue/);
    await screen.findByText('Pay ¥100.00');
    await server.reserveSeats(showtime, ['A2']);

    await pressButton('Pay ¥100.00');
    await pressButton('Change seats');

    expect(await screen.findByRole('checkbox', { name: 'A2', disabled: true })).not.toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'A1' })).toBeChecked();
    expect(screen.getByText('Someone just took A2.')).toBeOnTheScreen();
  });

  it('refuses a seventh seat', async () => {
    await openSeatPicker();

    await selectSeats(['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3']);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
  });

  it('saves a hall with a new aisle', async () => {
    const cinema = await server.createCinema({ layout: ['SSS', 'SSS'] });
    await renderApp(`/console/${cinema.id}/showtimes`, { user: cinema.owner });
    await pressControl('tab', 'Halls');
    await pressButton(/Hall 1/);
    await pressControl('checkbox', 'Column 2');

    await pressButton('Save');

    expect(await screen.findByText('4 seats')).toBeOnTheScreen();
  });
});

describe('hotels', () => {
  it('goes from dates to a paid nightly stay', async () => {
    await openRooms();
    await pressButton('Increase Nights');
    await pressButton('Book');
    await fillGuest();

    await pressButton('Pay ¥600.00');

    expect(await screen.findByText('1 Mar → 3 Mar')).toBeOnTheScreen();
  });

  it('goes from an arrival time to a paid hourly stay', async () => {
    await openRooms();
    await pressControl('tab', 'Hourly');
    await pressButton('Book');
    await pressControl('radio', '14:00 – 17:00');
    await fillGuest();

    await pressButton('Pay ¥90.00');

    expect(await screen.findByText('1 Mar 14:00–17:00')).toBeOnTheScreen();
  });

  it('marks the guest fields when they are empty', async () => {
    await openRooms();
    await pressButton('Book');

    await pressButton('Pay ¥300.00');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  it.each([
    [false, {}, '¥300 · 1 room'],
    [true, { hourlyRate: null }, '¥300 · 1 room · Hourly'],
  ])('saves a room type with hourly sale set to %s', async (isEnabled, roomOverrides, expectedSummary) => {
    const hotel = await server.createHotel(roomOverrides);
    await renderApp(`/console/${hotel.id}/rooms`, { user: hotel.owner });
    await pressButton('Edit');
    fireEvent(await screen.findByLabelText('Also sell by the hour'), 'valueChange', isEnabled);

    await pressButton('Save');

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  });
});
