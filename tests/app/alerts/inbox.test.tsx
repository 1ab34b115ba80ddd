import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  createAlert,
  createOwner,
  interceptRequests,
  neverRespond,
  respondWith,
  setForeground,
  waitUntilRegistered,
  watchSockets,
} from './support';
import { press, renderApp, server } from '../../support';

const findRow = (name: RegExp) => screen.findByRole('button', { name });
const queryRow = (name: RegExp) => screen.queryByRole('button', { name });

async function createTwoVehicleInbox() {
  const { account, vehicle } = await createOwner('premium');
  const camper = await account.addVehicle({ nickname: 'Camper' });
  await server.sendAlert(vehicle, 'flat_tyre');
  await server.sendAlert(camper, 'window_open');
  const [camperAlert] = await account.listAlerts();
  await account.request('POST', `/alerts/${camperAlert.id}/resolve`);
  return { account, camper, path: '/alerts' };
}

test('acceptance check 5: a scanned alert is pushed and listed as new, and reveals no owner', async () => {
  const { account, vehicle } = await createOwner();
  await waitUntilRegistered(await renderApp({ account, path: '/alerts' }));

  const statusUrl = await server.sendAlert(vehicle, 'headlights_on');

  expect(await findRow(/^Headlights on, Blue hatch, just now, New$/)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.listPushes(account)).toMatchObject([
      { category: 'headlights_on', sound: 'default' },
    ]),
  );
  const page = await (await fetch(statusUrl)).text();
  expect(page).toContain('Owner notified');
  expect(page).not.toMatch(/Alex|Morgan|example\.com/i);
});

test('an account without alerts sees the empty state', async () => {
  await renderApp({ account: await server.createAccount(), path: '/alerts' });

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test('the empty inbox of an account without vehicles leads to the vehicle form', async () => {
  await renderApp({ account: await server.createAccount(), path: '/alerts' });

  await press('Add vehicle');

  expect(await screen.findByLabelText('Nickname')).toBeOnTheScreen();
});

test('the empty inbox has no filters', async () => {
  await renderApp({ account: await server.createAccount(), path: '/alerts' });

  await screen.findByText('No alerts yet');

  expect(screen.queryByRole('button', { name: 'All vehicles' })).toBeNull();
});

test('the empty inbox of an owner sends a test alert', async () => {
  const account = await server.createAccount();
  await account.addVehicle();
  await renderApp({ account, path: '/alerts' });

  await press('Send a test alert');
  await press(/^Normal alert/);

  expect(await screen.findByText('This is a test. Nobody scanned the code.')).toBeOnTheScreen();
});

test('lists the newest alert first under its day', async () => {
  await renderApp(await createTwoVehicleInbox());

  const labels = await screen.findAllByText(/^(Today|Flat tyre|Window open)$/);

  expect(labels.map((label) => label.props.children)).toEqual([
    'Today',
    'Window open',
    'Flat tyre',
  ]);
});

test('the status filter leaves only that status', async () => {
  await renderApp(await createTwoVehicleInbox());
  await findRow(/^Flat tyre/);

  await press('Resolved', 'radio');

  expect(await findRow(/^Window open/)).toBeOnTheScreen();
  expect(queryRow(/^Flat tyre/)).toBeNull();
});

test('the vehicle filter leaves only that vehicle', async () => {
  await renderApp(await createTwoVehicleInbox());

  await press('All vehicles');
  await press(/Blue hatch/, 'radio');

  expect(await findRow(/^Flat tyre/)).toBeOnTheScreen();
  expect(queryRow(/^Window open/)).toBeNull();
});

test('a link with vehicleId opens filtered', async () => {
  const { account, camper } = await createTwoVehicleInbox();

  await renderApp({ account, path: `/alerts?vehicleId=${camper.id}` });

  expect(await findRow(/^Window open/)).toBeOnTheScreen();
  expect(queryRow(/^Flat tyre/)).toBeNull();
});

test('a filter without matches offers to show all alerts', async () => {
  await renderApp(await createTwoVehicleInbox());

  await press('Expired', 'radio');
  await press('Show all alerts');

  expect(await findRow(/^Flat tyre/)).toBeOnTheScreen();
});

test('reaching the end loads the next page, during a refetch too', async () => {
  const account = await server.createAccount({ tier: 'ultimate' });
  for (let vehicleIndex = 0; vehicleIndex < 6; vehicleIndex += 1) {
    const vehicle = await account.addVehicle();
    await Promise.all(Array.from({ length: 9 }, () => server.sendAlert(vehicle)));
  }
  const app = await renderApp({ account, path: '/alerts' });
  const getList = () =>
    screen.UNSAFE_getAllByType(FlatList).find((list) => list.props.data[0]?.category)!;
  await waitFor(() => expect(getList().props.data).toHaveLength(50));

  await setForeground(app, true);
  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(54));
});

test('a row shows the change after going back from its alert', async () => {
  const { account } = await createAlert();
  await renderApp({ account, path: '/alerts' });

  await press(/^Headlights on/);
  await press('Acknowledge');
  await press('Back');

  expect(await findRow(/^Headlights on.*Acknowledged$/)).toBeOnTheScreen();
});

test('the cached inbox renders before any request is answered', async () => {
  const { account } = await createAlert();
  const { waitUntilLive } = watchSockets();
  const app = await renderApp({ account });
  await waitUntilLive(app);

  interceptRequests(/./, neverRespond);
  await app.restart('/alerts');

  expect(queryRow(/^Headlights on/)).toBeOnTheScreen();
});

test('a failed load is reported', async () => {
  const { account } = await createAlert();
  interceptRequests(/\/alerts/, respondWith(500));

  await renderApp({ account, path: '/alerts' });

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});
