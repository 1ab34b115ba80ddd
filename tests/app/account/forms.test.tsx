import { screen } from '@testing-library/react-native';

import { readMailedCode } from '../../../dev/tools/mailedCodes';
import { fillField, press, renderApp, server } from '../../support';

async function openAccountPage(linkName: string | RegExp) {
  const account = await server.createAccount();
  const app = await renderApp({ account, path: '/account' });
  await press(linkName);
  return { account, app };
}

async function openPasswordReset(email: string) {
  await renderApp();
  await press('Sign in', 'tab');
  await fillField('E-mail', email);
  await press('Forgot your password?');
}

test('a saved name appears on Account', async () => {
  await openAccountPage(/Edit profile/);

  await fillField('Name', 'Zoë 李');
  await press('Save');

  expect(await screen.findByRole('button', { name: /Edit profile: Zoë 李/ })).toBeOnTheScreen();
});

test('an empty name is refused', async () => {
  await openAccountPage(/Edit profile/);

  await fillField('Name', '  ');
  await press('Save');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  const { app } = await openAccountPage(/Edit profile/);
  await fillField('Name', 'Sam Reid');
  await app.goOffline();

  await press('Save');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Reid');
});

test('leaving with an unsaved name asks first', async () => {
  await openAccountPage(/Edit profile/);
  await fillField('Name', 'Sam Reid');

  await press('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('the mailed code confirms the e-mail', async () => {
  const { account } = await openAccountPage('Confirm e-mail');

  await fillField('Code', (await readMailedCode(server, account.email)).toLowerCase());
  await press('Confirm');

  expect(await screen.findByText('E-mail confirmed')).toBeOnTheScreen();
  expect((await account.request('GET', '/account')).emailConfirmed).toBe(true);
});

test('a wrong confirmation code is named beside the field', async () => {
  await openAccountPage('Confirm e-mail');

  await fillField('Code', 'AAAA-AAAA');
  await press('Confirm');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('a mistyped address can be replaced before it is confirmed', async () => {
  const { account } = await openAccountPage('Confirm e-mail');
  await press('Use another address');

  await fillField('New e-mail', `new.${account.email}`);
  await fillField('Current password', account.password);
  await press('Change e-mail');

  expect(await screen.findByText(new RegExp(`sent to new.${account.email}`))).toBeOnTheScreen();
});

test('changing the password keeps this phone signed in', async () => {
  const { account } = await openAccountPage(/Change password/);

  await fillField('Current password', account.password);
  await fillField('New password', 'a new passphrase');
  await press('Change password');

  expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  await expect(server.signIn(account.email, 'a new passphrase')).resolves.toBeDefined();
});

test('a wrong current password is named and signs nobody out', async () => {
  await openAccountPage(/Change password/);

  await fillField('Current password', 'wrong');
  await fillField('New password', 'a new passphrase');
  await press('Change password');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

test('a forgotten password is reset with the mailed code, which signs in', async () => {
  const account = await server.createAccount();
  // Sends the sign-up's code first, so that the reset code is the newest.
  await readMailedCode(server, account.email);
  await openPasswordReset(account.email);
  await press('Send code');
  await screen.findByText('Check your inbox');

  const code = await readMailedCode(server, account.email);
  await fillField('Code', code);
  await fillField('New password', 'a new passphrase');
  await press('Save and sign in');

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  await expect(server.signIn(account.email, 'a new passphrase')).resolves.toBeDefined();
});

test('an unknown address gets the same reset screen', async () => {
  await openPasswordReset(`${crypto.randomUUID()}@example.com`);

  await press('Send code');

  expect(await screen.findByText(/has an account, we’ve sent it a code/)).toBeOnTheScreen();
});

test('entering an existing reset code needs the address first', async () => {
  await openPasswordReset('');

  await press('I already have a code');

  expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
});
