import { screen, waitFor } from '@testing-library/react-native';

import { addFleetMember, assignDriver, createFleetOwner } from '../../../dev/tools/fleet';
import { createUniqueEmail, readInviteCode } from '../../../dev/tools/invites';
import { fillField, press, renderApp, server } from '../../support';

async function openPeople(account: Awaited<ReturnType<typeof createFleetOwner>>) {
  await renderApp({ account, path: '/fleet' });
  await press('People', 'tab');
}

test('invites a manager', async () => {
  const owner = await createFleetOwner(server);
  const email = createUniqueEmail('robin');
  await openPeople(owner);

  await press('Invite someone');
  await fillField('Their e-mail', ` ${email.toUpperCase()} `);
  await press('Manager', 'radio');
  await press('Send invite');

  expect(await screen.findByText(email)).toBeOnTheScreen();
  expect((await owner.request('GET', '/fleet/members')).items).toMatchObject([{ role: 'manager' }]);
});

test('keeps a refused address in the invite form', async () => {
  const owner = await createFleetOwner(server);
  await openPeople(owner);

  await press('Invite someone');
  await fillField('Their e-mail', owner.email);
  await press('Send invite');

  expect(
    await screen.findByText('The owner already gets these alerts, so needs no invite.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue(owner.email)).toBeOnTheScreen();
});

test('resends an invite with a new code', async () => {
  const owner = await createFleetOwner(server);
  const email = createUniqueEmail('mei');
  await owner.request('POST', '/fleet/members', { email });
  const firstCode = await readInviteCode(server, email);
  await openPeople(owner);

  await press(new RegExp(email));
  await press('Resend invite');

  await screen.findByText(`Invite sent to ${email}`);
  expect(await readInviteCode(server, email)).not.toBe(firstCode);
});

test('removes a driver after a confirmation', async () => {
  const owner = await createFleetOwner(server);
  await addFleetMember(server, owner);
  await openPeople(owner);

  await press(/Dana Okafor/);
  await press('Remove from fleet');
  await press('Remove');

  expect(await screen.findByText('Invite your drivers')).toBeOnTheScreen();
});

test('shows a driver only their own vehicles', async () => {
  const owner = await createFleetOwner(server);
  const driver = await addFleetMember(server, owner);
  await owner.addVehicle({ nickname: 'Tipper' });
  await assignDriver(owner, [await owner.addVehicle({ nickname: 'Luton' })], driver.memberId);

  await renderApp({ account: driver, path: '/fleet' });

  expect(await screen.findByRole('button', { name: /Luton/ })).toBeOnTheScreen();
  expect(screen.queryByText('Tipper')).toBeNull();
});

test.each([
  ['driver', '/fleet'],
  ['manager', '/fleet/settings'],
])('lets a %s leave', async (role, path) => {
  const owner = await createFleetOwner(server);
  await renderApp({ account: await addFleetMember(server, owner, { role }), path });

  await press('Leave Northgate Couriers');
  await press('Leave');

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  expect((await owner.request('GET', '/fleet/members')).items).toEqual([]);
});

test('renames the fleet', async () => {
  await renderApp({ account: await createFleetOwner(server), path: '/fleet/settings' });

  await press('Rename fleet');
  await fillField('Fleet name', 'Southgate');
  await press('Save');

  expect(await screen.findByText('Southgate')).toBeOnTheScreen();
});

test('opts a manager in to unanswered emergencies', async () => {
  const manager = await addFleetMember(server, await createFleetOwner(server), { role: 'manager' });
  await renderApp({ account: manager, path: '/fleet/settings' });

  await press('Unanswered emergencies', 'switch');

  await waitFor(async () =>
    expect((await manager.request('GET', '/fleet')).notifyUnansweredEmergencies).toBe(true),
  );
});

test('limits the owner’s notifications to vehicles without a driver', async () => {
  const owner = await createFleetOwner(server);
  await renderApp({ account: owner, path: '/fleet/settings' });

  await press('Only vehicles without a driver', 'switch');

  await waitFor(async () =>
    expect((await owner.request('GET', '/fleet')).notifyAllAlerts).toBe(false),
  );
});
