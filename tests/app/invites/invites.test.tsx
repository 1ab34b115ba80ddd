import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { inviteRecipient, readInviteCode } from '../../../dev/tools/invites';
import { fillField, press, renderApp, server } from '../../support';

let owner, member, code;

beforeEach(async () => {
  owner = await server.createAccount({ tier: 'ultimate' });
  member = await server.createAccount({ name: 'Sam Taylor' });
  await inviteRecipient(owner, [await owner.addVehicle({ nickname: 'Camper' })], member.email);
  code = await readInviteCode(server, member.email);
});

async function submitCode(text) {
  await renderApp({ account: member, path: '/invite' });
  await fillField('Invite code', text);
  await press('Accept invite');
}

test.each([
  ['typed in lower case with spaces', () => code.toLowerCase().replaceAll('-', ' ')],
  ['pasted as its link', () => ` https://kerbnote.example/invite/${code}?lang=de `],
])('a code %s is accepted', async (_description, getText) => {
  await submitCode(getText());

  expect(await screen.findByRole('button', { name: 'Camper' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('');
});

test.each([
  ['7K4M-Q2XD', /has 12 letters and digits/],
  ['0000-0000-0000', /This code doesn’t work/],
])('the code %s is refused with its cause and stays in the field', async (text, message) => {
  await submitCode(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(text);
});

test('a link that launches the app fills in the code', async () => {
  await renderApp({ account: member, path: `/invite/${code}` });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(code);
});

test('Back from a link that launched the app leads to the home screen', async () => {
  await renderApp({ account: member, path: `/invite/${code}` });
  await screen.findByLabelText('Invite code');

  await press('Back');

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

test('a link opened in the running app fills in the code', async () => {
  await renderApp({ account: member, path: '/plans' });

  act(() => router.navigate(`/invite/${code}`));

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(code);
});

test('a link opened while signed out leads to the sign-in form', async () => {
  await renderApp({ path: `/invite/${code}` });

  await press('Continue');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('a link opened while signed out survives a restart and the sign-in', async () => {
  const app = await renderApp({ path: `/invite/${code}` });
  await screen.findByText('You’ve been invited');
  await app.restart();

  await press('Sign in', 'tab');
  await fillField('E-mail', member.email);
  await fillField('Password', member.password);
  await press('Sign in');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(code);
});

test('leaving removes the membership on both sides', async () => {
  await submitCode(code);

  await press('Leave Alex Morgan');
  await press('Leave');

  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
  expect((await owner.request('GET', '/recipients')).items).toEqual([]);
});

test('a membership is shown as paused after the owner downgrades', async () => {
  await server.setTier(owner, 'free');

  await submitCode(code);

  expect(await screen.findByText('No alerts until the owner upgrades again')).toBeOnTheScreen();
});
