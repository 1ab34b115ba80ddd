import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { CategoryIcon } from '@/components';

import {
  createAlert,
  createOwner,
  interceptRequests,
  setForeground,
  watchSockets,
} from './support';
import { createTestServices, press, renderApp, server } from '../../support';

// Every render of a row renders its icon, so the icon's calls count the row renders.
jest.mock('@/components/primitives/IconDisc', () => {
  const actual = jest.requireActual('@/components/primitives/IconDisc');
  return { ...actual, CategoryIcon: jest.fn() };
});

const findRow = (name: RegExp) => screen.findByRole('button', { name });

async function openLiveInbox(options) {
  const { sockets, waitUntilLive } = watchSockets();
  const app = await renderApp({ path: '/alerts', ...options });
  await waitUntilLive(app);
  return { app, sockets, waitUntilLive };
}

test('a new alert re-renders one row of 1,000', async () => {
  const { account, vehicle } = await createOwner();
  const template = (await createAlert()).alert;
  const oldAlerts = Array.from({ length: 1000 }, (_, index) => ({
    ...template,
    id: `old-${index}`,
    createdAt: new Date(Date.now() - (index + 2) * 3_600_000).toISOString(),
  }));
  interceptRequests(/\/alerts\??$/, async () =>
    Response.json({ items: [...(await account.listAlerts()), ...oldAlerts], nextCursor: null }),
  );
  const { app, waitUntilLive } = await openLiveInbox({ account });
  await screen.findAllByText('Headlights on');
  jest.mocked(CategoryIcon).mockClear();

  await server.sendAlert(vehicle, 'flat_tyre');
  await findRow(/^Flat tyre/);
  await waitUntilLive(app);

  expect(jest.mocked(CategoryIcon).mock.calls.map(([props]) => props.category)).toEqual([
    'flat_tyre',
  ]);
});

test('a new alert is announced to screen readers', async () => {
  const { account, vehicle } = await createOwner();
  await openLiveInbox({ account });

  await server.sendAlert(vehicle, 'door_open');

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'New alert: Door open, Blue hatch',
    ),
  );
});

test.each([
  ['without pushes', { status: 'denied' }],
  ['with the default channel blocked', { isDefaultChannelBlocked: true }],
])('%s, a new alert shows a toast that opens it', async (_description, permission) => {
  const { account, vehicle } = await createOwner();
  const services = createTestServices(server.url);
  Object.assign(services.push.system.permission, permission);
  await openLiveInbox({ account, services, path: '/' });

  await server.sendAlert(vehicle, 'door_open');
  await press(/New alert: Door open, Blue hatch/, 'alert');

  expect(await screen.findByText('Someone noticed that a door is open.')).toBeOnTheScreen();
});

test('a change on another phone updates the open alert', async () => {
  const { account, path } = await createAlert();
  await openLiveInbox({ account, path });

  await account.request('POST', `${path}/reply`, { preset: 'thank_you' });

  expect(await screen.findByText('“Thank you”')).toBeOnTheScreen();
});

test('a change on another phone moves the alert into a filtered list', async () => {
  const { account, path } = await createAlert();
  await openLiveInbox({ account });
  await press('Resolved', 'radio');
  await screen.findByText('No matching alerts');

  await account.request('POST', `${path}/resolve`);

  expect(await findRow(/^Headlights on.*Resolved$/)).toBeOnTheScreen();
});

test('a change to the account refreshes the other screens', async () => {
  const { account, vehicle } = await createOwner();
  await openLiveInbox({ account, path: '/' });

  await account.request('PATCH', `/vehicles/${vehicle.id}`, { nickname: 'Red hatch' });

  expect(await screen.findByText('Red hatch')).toBeOnTheScreen();
});

test('a dropped socket reconnects and fetches the alert that it missed', async () => {
  const { account, vehicle } = await createOwner();
  const { sockets } = await openLiveInbox({ account });
  sockets[0].onmessage = null;
  await server.sendAlert(vehicle, 'door_open');

  await act(async () => sockets[0].close());

  expect(await findRow(/^Door open/)).toBeOnTheScreen();
  expect(sockets).toHaveLength(2);
});

test('the socket closes in the background and opens again on return', async () => {
  const { app, sockets } = await openLiveInbox(await createOwner());

  await setForeground(app, false);
  await waitFor(() => expect(sockets[0].readyState).toBe(3));
  await setForeground(app, true);

  await waitFor(() => expect(sockets[1]?.readyState).toBe(1));
});

test('a session that is ended elsewhere returns to the welcome screen', async () => {
  const { account } = await createOwner();
  await openLiveInbox({ account });

  await account.request('POST', '/auth/signout');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
