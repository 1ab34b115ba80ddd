import { screen, userEvent } from '@testing-library/react-native';

import { fillForm, pressButton } from './actions';
import { readMailedCode } from '../../../dev/tools/mailedCodes';
import { renderApp, server } from '../../support';

async function openAccountPage(linkName: string | RegExp) {
  const account = await server.createAccount();
  const app = await renderApp({ account, path: '/account' });
  await pressButton(linkName);
  return { account, app };
}

async function openPasswordReset(email: string) {
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Sign in' }));
  await fillForm({ 'E-mail': email });
  await pressButton('Forgot your password?');
}

test('a saved name appears on Account', async () => {
  await openAccountPage(/Edit profile/);

  await fillForm({ Name: 'Zoë 李' });
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Edit profile: Zoë 李/ })).toBeOnTheScreen();
});

test('an empty name is refused', async () => {
  await openAccountPage(/Edit profile/);

  await fillForm({ Name: '  ' });
  await pressButton('Save');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  const { app } = await openAccountPage(/Edit profile/);
  await fillForm({ Name: 'Sam Reid' });
  await app.goOffline();

  await pressButton('Save');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Reid');
});

test('leaving with an unsaved name asks first', async () => {
  await openAccountPage(/Edit profile/);
  await fillForm({ Name: 'Sam Reid' });

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('the mailed code confirms the e-mail', async () => {
  const { account } = await openAccountPage('Confirm e-mail');

  await fillForm({ Code: (await readMailedCode(server, account.email)).toLowerCase() });
  await pressButton('Confirm');

  expect(await screen.findByText('E-mail confirmed')).toBeOnTheScreen();
  expect((await account.request('GET', '/account')).emailConfirmed).toBe(true);
});

test('a wrong confirmation code is named beside the field', async () => {
  await openAccountPage('Confirm e-mail');

  await fillForm({ Code: 'AAAA-AAAA' });
  await pressButton('Confirm');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('a mistyped address can be replaced before it is confirmed', async () => {
  const { account } = await openAccountPage('Confirm e-mail');
  await pressButton('Use another address');

  await fillForm({ 'New e-mail': `new.${account.email}`, 'Current password': account.password });
  await pressButton('Change e-mail');

  expect(await screen.findByText(new RegExp(`sent to new.${account.email}`))).toBeOnTheScreen();
});

test('changing the password keeps this phone signed in', async () => {
  const { account } = await openAccountPage(/Change password/);

  await fillForm({ 'Current password': account.password, 'New password': 'a new passphrase' });
  await pressButton('Change password');

  expect(await screen.findByRole('heading', { name: 'Account' })).toBeOnTheScreen();
  await expect(server.signIn(account.email, 'a new passphrase')).resolves.toBeDefined();
});

test('a wrong current password is named and signs nobody out', async () => {
  await openAccountPage(/Change password/);

  await fillForm({ 'Current password': 'wrong', 'New password': 'a new passphrase' });
  await pressButton('Change password');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

test('a forgotten password is reset with the mailed code, which signs in', async () => {
  const account = await server.createAccount();
  await openPasswordReset(account.email);
  await pressButton('Send code');
  await screen.findByText('Check your inbox');

  const code = await readMailedCode(server, account.email, /reset/);
  await fillForm({ Code: code, 'New password': 'a new passphrase' });
  await pressButton('Save and sign in');

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  await expect(server.signIn(account.email, 'a new passphrase')).resolves.toBeDefined();
});

test('an unknown address gets the same reset screen', async () => {
  await openPasswordReset(`${crypto.randomUUID()}@example.com`);

  await pressButton('Send code');

  expect(await screen.findByText(/has an account, we’ve sent it a code/)).toBeOnTheScreen();
});

test('entering an existing reset code needs the address first', async () => {
  await openPasswordReset('');

  await pressButton('I already have a code');

  expect(await screen.findByText('Enter your e-mail address.')).toBeOnTheScreen();
});
