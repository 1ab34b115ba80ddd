import { screen, userEvent } from '@testing-library/react-native';

import { fillField, press, renderApp, server } from '../../support';

async function fillForm(values: Record<string, string>) {
  for (const [label, text] of Object.entries(values)) {
    await fillField(label, text);
  }
}

function createSignUpValues() {
  return {
    Name: 'Sam Reid',
    'E-mail': `${crypto.randomUUID()}@example.com`,
    Password: 'long enough',
  };
}

async function signUp(values: Record<string, string>) {
  await fillForm({ ...createSignUpValues(), ...values });
  await press('Create account');
}

async function signIn(email: string, password: string) {
  await press('Sign in', 'tab');
  await fillForm({ 'E-mail': email, Password: password });
  await press('Sign in');
}

test('signing up creates the account and opens Vehicles', async () => {
  const values = createSignUpValues();
  await renderApp();

  await signUp(values);

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
  expect((await server.signIn(values['E-mail'], values.Password)).user.name).toBe('Sam Reid');
});

test('typing keeps the sign-up form open', async () => {
  await renderApp();

  await userEvent.type(screen.getByLabelText('Name'), 'Sam');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  expect(screen.getByRole('tab', { name: 'Create account' })).toBeSelected();
});

test('signing in ignores the case and surrounding spaces of the e-mail', async () => {
  const account = await server.createAccount();
  await renderApp();

  await signIn(` ${account.email.toUpperCase()} `, account.password);

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

test('a wrong password shows an error and keeps the input', async () => {
  const account = await server.createAccount();
  await renderApp();

  await signIn(account.email, 'wrong password');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That e-mail or password isn’t right.',
  );
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(account.email);
});

test.each([
  [{ Name: '  ' }, 'Enter your name.'],
  [{ Name: 'n'.repeat(61) }, 'Use at most 60 characters.'],
  [{ 'E-mail': '' }, 'Enter your e-mail address.'],
  [{ 'E-mail': 'sam@example' }, 'Enter an address like name@example.com.'],
  [{ 'E-mail': 'sam..reid@example.com' }, 'Enter an address like name@example.com.'],
  [{ Password: '1234567' }, 'Use at least 8 characters.'],
  [{ Password: 'p'.repeat(129) }, 'Use at most 128 characters.'],
])('sign-up refuses invalid input %#', async (values, expectedMessage) => {
  await renderApp();

  await signUp(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sign-up with a registered e-mail says so', async () => {
  const account = await server.createAccount();
  await renderApp();

  await signUp({ 'E-mail': account.email });

  expect(await screen.findByText('An account already uses this e-mail.')).toBeOnTheScreen();
});

test('a sign-up that fails offline succeeds on retry with the same input', async () => {
  const app = await renderApp();
  await app.goOffline();
  await signUp({});
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  await app.goOnline();
  await userEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});
