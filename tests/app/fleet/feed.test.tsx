import { screen, waitFor } from '@testing-library/react-native';

import { addFleetMember, assignDriver, createFleetOwner } from '../../../dev/tools/fleet';
import { press, renderApp, server } from '../../support';

function listAlertTitles() {
  return screen.queryAllByText(/^(Emergency|Flat tyre)$/).map((title) => title.props.children);
}

async function openFeed() {
  const owner = await createFleetOwner(server);
  const driver = await addFleetMember(server, owner);
  const luton = await owner.addVehicle({ nickname: 'Luton' });
  const tipper = await owner.addVehicle({ nickname: 'Tipper' });
  await assignDriver(owner, [tipper], driver.memberId);
  await server.sendAlert(luton, 'emergency');
  await server.sendAlert(tipper, 'flat_tyre');
  await renderApp({ account: owner, path: '/fleet' });
  await screen.findByText('Open emergencies');
}

test('lists an open emergency above a newer alert', async () => {
  await openFeed();

  expect(listAlertTitles()).toEqual(['Emergency', 'Flat tyre']);
});

test('counts the open alerts', async () => {
  await openFeed();

  expect(
    await screen.findByRole('button', { name: '2 open alerts, 1 emergency' }),
  ).toBeOnTheScreen();
});

test('opens the unassigned vehicles from their count', async () => {
  await openFeed();

  await press('1 without a driver, of 2 vehicles');

  expect(await screen.findByText('Luton')).toBeOnTheScreen();
  expect(screen.queryByText('Tipper')).toBeNull();
});

test.each([
  ['Category', 'Flat tyre', ['Flat tyre']],
  ['Vehicle', 'Luton', ['Emergency']],
  ['Driver', 'Dana Okafor', ['Flat tyre']],
  ['Status', 'Resolved', []],
])('filters by %s', async (filter, option, expectedTitles) => {
  await openFeed();

  await press(filter);
  await press(option, 'radio');

  // A chosen category also labels its chip.
  await waitFor(() => expect([...new Set(listAlertTitles())]).toEqual(expectedTitles));
});

test('shows a manager a new alert without a refresh', async () => {
  const owner = await createFleetOwner(server);
  const vehicle = await owner.addVehicle();
  const manager = await addFleetMember(server, owner, { role: 'manager' });
  await renderApp({ account: manager, path: '/fleet' });
  await screen.findByText('No alerts yet');

  await server.sendAlert(vehicle, 'flat_tyre');

  expect(await screen.findByText('Flat tyre')).toBeOnTheScreen();
});

test('offers the import to a new fleet', async () => {
  await renderApp({ account: await createFleetOwner(server), path: '/fleet' });

  await press('Import vehicles');

  expect(await screen.findByRole('button', { name: 'Choose CSV file' })).toBeOnTheScreen();
});

test('links to Plans on a tier without a fleet', async () => {
  await renderApp({ account: await server.createAccount({ tier: 'ultimate' }), path: '/fleet' });

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});

test('switches between an owned and a managed fleet', async () => {
  const owner = await createFleetOwner(server);
  await server.sendAlert(await owner.addVehicle(), 'flat_tyre');
  const manager = await addFleetMember(server, owner, { role: 'manager' });
  await server.setTier(manager, 'business');
  await renderApp({ account: manager, path: '/fleet' });
  await screen.findByText('Set up your fleet');

  await press('Switch fleet');
  await press('Northgate Couriers', 'radio');

  expect(await screen.findByText('Flat tyre')).toBeOnTheScreen();
});
