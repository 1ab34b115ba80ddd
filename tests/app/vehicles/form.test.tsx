import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { openVehicle } from './openVehicle';
import { fillField, press, renderApp, server } from '../../support';

const SAVE = 'Save and get code';

async function openAddForm(tier) {
  const account = await server.createAccount({ tier });
  return { account, app: await renderApp({ account, path: '/vehicles/new' }) };
}

async function listVehicles(account) {
  return (await account.request('GET', '/vehicles')).items;
}

test('acceptance check 2: adding "Blue hatch" saves it and shows its code and a PDF option', async () => {
  const account = await server.createAccount();
  await renderApp({ account });

  await press('Add vehicle');
  await fillField('Nickname', 'Blue hatch');
  await press(SAVE);

  expect(await screen.findByRole('img', { name: 'QR code for Blue hatch' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Download PDF' })).toBeOnTheScreen();
  expect(await listVehicles(account)).toMatchObject([{ nickname: 'Blue hatch', plate: null }]);
});

test('acceptance check 3: a second vehicle on Free gets a limit message that links to Plans', async () => {
  const account = await server.createAccount();
  await account.addVehicle();
  await renderApp({ account });

  await press('Add');
  await press('Add vehicle');
  await fillField('Nickname', 'Camper');
  await press(SAVE);

  expect(await screen.findByRole('alert')).toHaveTextContent('Your plan includes 1 vehicle.');
  await press('See plans');
  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  expect(await listVehicles(account)).toHaveLength(1);
});

test('the limit is shown before any typing', async () => {
  const account = await server.createAccount();
  await account.addVehicle();

  await renderApp({ account, path: '/vehicles/new' });

  expect(await screen.findByText('Your plan includes 1 vehicle.')).toBeOnTheScreen();
});

test.each([
  ['Nickname', '   ', 'Give your vehicle a nickname.'],
  ['Nickname', 'x'.repeat(31), 'Use at most 30 characters.'],
  ['Plate', 'x'.repeat(13), 'Use at most 12 characters.'],
  ['Emergency note', 'x'.repeat(81), 'Use at most 80 characters.'],
  ['Nickname', 'Call 07700 900123', /phone number/],
  ['Emergency note', 'Ask for Alex Morgan', /your.* name/],
])('%s "%s" is refused and kept', async (label, text, expectedError) => {
  await openAddForm('ultimate');
  await fillField('Nickname', 'Camper');

  await fillField(label, text);
  await press(SAVE);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text, { normalizer: (value) => value });
});

test('a refused submission focuses the first invalid field only', async () => {
  await openAddForm('ultimate');
  await fillField('Nickname', 'Camper');
  await fillField('Plate', 'x'.repeat(13));
  await fillField('Emergency note', 'x'.repeat(81));
  const { focus } = TextInput.prototype;
  focus.mockClear();

  await press(SAVE);

  await waitFor(() =>
    expect(focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Plate']),
  );
});

test('a nickname of 30 emoji is within the limit', async () => {
  const { account } = await openAddForm();

  await fillField('Nickname', '🚗'.repeat(30));
  await press(SAVE);

  await screen.findByRole('button', { name: 'Download PDF' });
  expect(await listVehicles(account)).toMatchObject([{ nickname: '🚗'.repeat(30) }]);
});

test('the card previews the nickname while it is typed', async () => {
  await openAddForm();

  await fillField('Nickname', 'Camper');

  expect(await screen.findByText('Camper')).toBeOnTheScreen();
});

test('the plate is hidden from scanners by default', async () => {
  await openAddForm();

  await fillField('Plate', 'AB12 CDE');

  expect(await screen.findByRole('switch', { name: 'Show plate to passers-by' })).not.toBeChecked();
});

test('the emergency note is locked below Ultimate', async () => {
  await openAddForm('premium');

  expect(await screen.findByRole('button', { name: 'Emergency note' })).toHaveTextContent(
    /Ultimate/,
  );
});

test('saving offline keeps the input, and works after reconnecting', async () => {
  const { app } = await openAddForm();
  await fillField('Nickname', 'Camper');
  await app.goOffline();
  await press(SAVE);
  expect(await screen.findByRole('alert')).toHaveTextContent(/connection/);

  await app.goOnline();
  await press(SAVE);

  expect(await screen.findByRole('img', { name: 'QR code for Camper' })).toBeOnTheScreen();
});

test('a tap outside a field closes the keyboard', async () => {
  await openAddForm();
  const preview = await screen.findByText('Your vehicle');
  KeyboardController.dismiss.mockClear();

  fireEvent.press(preview);

  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});

test('"Keep editing" stays on the form with its input', async () => {
  await openAddForm();
  await fillField('Nickname', 'Camper');

  await press('Back');
  await press('Keep editing');

  expect(await screen.findByLabelText('Nickname')).toHaveDisplayValue('Camper');
});

test('"Discard" leaves the form', async () => {
  await openAddForm();
  await fillField('Nickname', 'Camper');

  await press('Back');
  await press('Discard');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});

test('editing saves the colour and the plate switch', async () => {
  const { account } = await openVehicle('/edit', { plate: 'AB12 CDE' });

  await press('Show plate to passers-by', 'switch');
  await press('Colour');
  await press('Teal', 'radio');
  await press('Save');

  await screen.findByText('Changes saved');
  expect(await listVehicles(account)).toMatchObject([{ colour: 'teal', showPlate: true }]);
});

test('editing after a downgrade keeps the emergency note', async () => {
  const account = await server.createAccount({ tier: 'ultimate' });
  const vehicle = await account.addVehicle({ emergencyNote: 'Dog inside' });
  await server.setTier(account, 'free');
  await renderApp({ account, path: `/vehicles/${vehicle.id}/edit` });

  await fillField('Nickname', 'Camper');
  await press('Save');

  await screen.findByText('Changes saved');
  expect(await listVehicles(account)).toMatchObject([
    { nickname: 'Camper', emergencyNote: 'Dog inside' },
  ]);
});

test('deleting returns to the empty home screen, unsaved edits or not', async () => {
  await openVehicle('/edit');
  await fillField('Nickname', 'Camper');

  await press('Delete vehicle');
  await press('Delete');

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});
