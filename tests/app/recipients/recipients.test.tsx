import { screen, waitFor } from '@testing-library/react-native';

import {
  addRecipient,
  createUniqueEmail,
  inviteRecipient,
  readInviteCode,
} from '../../../dev/tools/invites';
import { fillField, press, renderApp, server } from '../../support';

let owner, hatch, camper;

beforeEach(async () => {
  owner = await server.createAccount({ tier: 'ultimate' });
  hatch = await owner.addVehicle({ nickname: 'Blue hatch' });
  camper = await owner.addVehicle({ nickname: 'Camper' });
});

async function submitInviteForm(email, nickname) {
  await fillField('Their e-mail', email);
  if (nickname) await press(nickname, 'checkbox');
  await press('Send invite');
}

async function openWithActiveRecipient() {
  const member = await server.createAccount({ name: 'Sam Taylor' });
  await addRecipient(server, owner, [hatch], member);
  await renderApp({ account: owner, path: '/recipients' });
  await press(/Sam Taylor/);
  return member;
}

async function listNicknames(account) {
  return (await account.request('GET', '/vehicles')).items.map(({ nickname }) => nickname);
}

test('acceptance check 11: the owner and an active recipient both receive an alert', async () => {
  const member = await server.createAccount({ name: 'Sam Taylor' });
  for (const { email, password, user } of [owner, member]) {
    const phone = await server.signIn(email, password);
    await phone.request('POST', '/devices', {
      deviceId: user.id,
      platform: 'ios',
      pushToken: user.id,
    });
  }
  await renderApp({ account: owner, path: '/recipients' });
  await press('Invite someone');
  await submitInviteForm(member.email, 'Blue hatch');
  await screen.findByText('Invited');
  await renderApp({ account: member, path: '/invite' });
  const code = await readInviteCode(server, member.email);
  await fillField('Invite code', code);
  await press('Accept invite');
  await screen.findByText('Alex Morgan');

  await server.sendAlert(hatch, 'window_open');

  for (const account of [owner, member]) {
    await waitFor(async () => {
      const alertPushes = (await server.listPushes(account)).filter(({ alertId }) => alertId);
      expect(alertPushes.map(({ category }) => category)).toContain('window_open');
    });
    expect(await account.listAlerts()).toMatchObject([{ category: 'window_open', status: 'new' }]);
  }
});

test('a lower tier sees the locked feature', async () => {
  await server.setTier(owner, 'premium');

  await renderApp({ account: owner, path: '/recipients' });

  expect(await screen.findByText('Included with Ultimate')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

test('an invite needs a vehicle', async () => {
  await renderApp({ account: owner, path: '/recipients/new' });

  await submitInviteForm('sam@example.com');

  expect(await screen.findByText('Choose at least one vehicle.')).toBeOnTheScreen();
});

test('inviting an address twice shows the error beside the field', async () => {
  await inviteRecipient(owner, [hatch], 'sam@example.com');
  await renderApp({ account: owner, path: '/recipients/new' });

  await submitInviteForm(' Sam@Example.com ', 'Camper');

  expect(await screen.findByText(/already been invited/)).toBeOnTheScreen();
});

test('inviting offline keeps the input', async () => {
  const app = await renderApp({ account: owner, path: '/recipients/new' });
  await screen.findByRole('checkbox', { name: 'Camper' });
  await app.goOffline();

  await submitInviteForm('sam@example.com', 'Camper');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Their e-mail')).toHaveDisplayValue('sam@example.com');
});

test('four invites leave no way to add a fifth', async () => {
  for (const name of ['a', 'b', 'c', 'd']) {
    await inviteRecipient(owner, [hatch], createUniqueEmail(name));
  }

  await renderApp({ account: owner, path: '/recipients' });

  expect(await screen.findByText('4 of 4 recipients')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

test('resending mails a new code', async () => {
  const email = createUniqueEmail('sam');
  await inviteRecipient(owner, [hatch], email);
  const firstCode = await readInviteCode(server, email);
  await renderApp({ account: owner, path: '/recipients' });

  await press(new RegExp(email));
  await press('Resend invite');

  await screen.findByText(`Invite sent to ${email}`);
  expect(await readInviteCode(server, email)).not.toBe(firstCode);
});

test('changing a recipient’s vehicles updates the list and their access', async () => {
  const member = await openWithActiveRecipient();

  await press('Choose vehicles');
  await press(camper.nickname, 'checkbox');
  await press('Save');

  expect(await screen.findByText('Blue hatch, Camper')).toBeOnTheScreen();
  expect(await listNicknames(member)).toEqual(['Blue hatch', 'Camper']);
});

test('removing a recipient ends their access', async () => {
  const member = await openWithActiveRecipient();

  await press('Remove');
  await screen.findByText('Remove Sam Taylor?');
  await press('Remove');

  expect(await screen.findByText('Share alerts with your family')).toBeOnTheScreen();
  expect(await listNicknames(member)).toEqual([]);
});

test('after a downgrade recipients are kept and shown as paused', async () => {
  await inviteRecipient(owner, [hatch], 'sam@example.com');
  await server.setTier(owner, 'premium');

  await renderApp({ account: owner, path: '/recipients' });

  expect(await screen.findByText('Sharing is paused')).toBeOnTheScreen();
  expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
});
