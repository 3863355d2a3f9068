import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

async function addVehicle(plate) {
  await renderApp('/vehicles', { user: await server.createUser() });
  await pressButton('Add a vehicle');
  await fillField('Plate', plate);
  await fillField('Last 6 characters of the engine number', '123456');
  await pressButton('Save and check');
}

it('shows the fine and points of an added plate', async () => {
  await addVehicle('A12345');

  expect(await screen.findByText('¥200 fine · 3 points')).toBeOnTheScreen();
  expect(screen.getByLabelText('Fines due: ¥200')).toBeOnTheScreen();
});

it('keeps the last result with its time when the source fails', async () => {
  await addVehicle('A12345');
  await screen.findByText('Speeding');
  server.failNextViolationLookup();

  await pressButton('Check again');

  expect(await screen.findByText('Lookup service busy, try later')).toBeOnTheScreen();
  expect(screen.getByText('Speeding')).toBeOnTheScreen();
  expect(screen.getByText(/Last checked: Today/)).toBeOnTheScreen();
});

it('explains an invalid plate', async () => {
  await addVehicle('12');

  expect(await screen.findByText('Enter a plate such as 沪A12345.')).toBeOnTheScreen();
});

it('removes a vehicle', async () => {
  await addVehicle('A12345');

  await pressButton('Remove A·12345');
  await pressButton('Remove vehicle');

  expect(await screen.findByText('No vehicles yet.')).toBeOnTheScreen();
});
