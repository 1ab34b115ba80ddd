import { screen, waitFor } from '@testing-library/react-native';

import { api } from '@/api';

import { addFleetMember, createFleetOwner } from '../../../dev/tools/fleet';
import { press, renderApp, server } from '../../support';
import { setForeground } from '../alerts/support';

const SUMMARY_LABEL = '1 open alert, No emergencies';

async function openManagerFeed() {
  const owner = await createFleetOwner(server);
  const manager = await addFleetMember(server, owner, { role: 'manager' });
  await server.sendAlert(await owner.addVehicle({ nickname: 'Luton' }), 'flat_tyre');
  const app = await renderApp({ account: manager, path: '/fleet' });
  await screen.findByText('Flat tyre');
  await screen.findByRole('button', { name: SUMMARY_LABEL });
  return { app, manager, owner };
}

async function readStorage({ services, store }) {
  await store.flush();
  return [...services.storage.items.values()].join();
}

test('the feed and its counts open from the cache after a restart offline', async () => {
  const { app } = await openManagerFeed();
  await app.goOffline();

  await app.restart('/fleet');

  expect(screen.getByText('Flat tyre')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUMMARY_LABEL })).toBeOnTheScreen();
});

test('the feed stays cached when it is outdated while the console is closed', async () => {
  const { app } = await openManagerFeed();
  await app.goOffline();
  await press('Back');
  await screen.findByRole('heading', { name: 'Vehicles' });

  app.store.dispatch(api.util.invalidateTags(['fleet']));
  await setForeground(app, true);
  await app.restart('/fleet');

  expect(screen.getByText('Flat tyre')).toBeOnTheScreen();
});

test('an alert of the cached feed can be acknowledged offline', async () => {
  const { app, owner } = await openManagerFeed();
  await app.goOffline();
  const restartedApp = await app.restart('/fleet');

  await press(/^Flat tyre, Luton/);
  await press('Acknowledge');
  await restartedApp.goOnline();

  await waitFor(async () => expect((await owner.listAlerts())[0].status).toBe('acknowledged'));
});

test('a removed manager’s phone drops the stored feed', async () => {
  const { app, manager, owner } = await openManagerFeed();
  await press('Back');
  expect(await readStorage(app)).toContain('flat_tyre');

  await owner.request('DELETE', `/fleet/members/${manager.memberId}`);

  await waitFor(async () => expect(await readStorage(app)).not.toContain('flat_tyre'));
});

test('a removed manager who has a fleet of their own drops the other fleet’s stored feed', async () => {
  const { app, manager, owner } = await openManagerFeed();
  await manager.request('POST', '/billing/verify', { billingProvider: 'dev', receipt: 'business' });

  await owner.request('DELETE', `/fleet/members/${manager.memberId}`);

  await waitFor(async () => expect(await readStorage(app)).not.toContain('flat_tyre'));
});
