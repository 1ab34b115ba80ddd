import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Tier } from '@/api';

import { createTestServices, fillField, press, renderApp, server } from '../../support';

const QUIET_NIGHTS = { quietStart: '22:00', quietEnd: '07:00' };

async function openPreferences(tier: Tier, stored = {}, services = createTestServices(server.url)) {
  const account = await server.createAccount({ tier });
  await account.request('PATCH', '/preferences', stored);
  const app = await renderApp({ account, path: '/preferences', services });
  await screen.findByRole('switch', { name: 'Siren' });
  const expectStored = (expected: object) =>
    waitFor(async () =>
      expect(await account.request('GET', '/preferences')).toMatchObject(expected),
    );
  return { account, app, expectStored };
}

async function writeAutoReply(text: string) {
  await press('No auto-reply');
  await press('Write your own');
  await fillField('Reply', text);
  await press('Save');
}

test('the siren and the reminders start switched on', async () => {
  await openPreferences('free');

  expect(screen.getByRole('switch', { name: 'Siren' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Repeating reminders' })).toBeChecked();
});

test('acceptance check 9: quiet hours are absent on Free', async () => {
  await openPreferences('free');

  expect(await screen.findByText('Auto-reply')).toBeOnTheScreen();
  expect(screen.queryByText(/quiet/i)).not.toBeOnTheScreen();
});

test('turning quiet hours on visibly selects the first auto-reply', async () => {
  await openPreferences('premium');

  await press('Quiet hours', 'switch');

  expect(await screen.findByRole('button', { name: 'Thanks, I’ll check soon' })).toBeOnTheScreen();
});

test('the auto-reply can be cleared while quiet hours stay on', async () => {
  const { expectStored } = await openPreferences('premium', QUIET_NIGHTS);

  await press('Thanks, I’ll check soon');
  await press('No auto-reply', 'radio');

  await expectStored({ autoReplyPreset: null, quietStart: '22:00' });
});

test('the time wheel saves on Done', async () => {
  const { expectStored } = await openPreferences('premium', QUIET_NIGHTS);

  await press('From');
  fireEvent.changeText(await screen.findByDisplayValue('22:00'), '21:30');
  await press('Done');

  await expectStored({ quietStart: '21:30' });
});

test('equal times from the time dialog are refused and undone', async () => {
  const services = createTestServices(server.url);
  services.timePicker = { presentation: 'dialog', open: (_value, onChange) => onChange('22:00') };
  await openPreferences('premium', QUIET_NIGHTS, services);

  await press('Until');

  expect(await screen.findByText(/need different start and end times/)).toBeOnTheScreen();
  expect(await screen.findByText('07:00')).toBeOnTheScreen();
});

test('days tapped in quick succession are all saved', async () => {
  const { expectStored } = await openPreferences('premium', QUIET_NIGHTS);

  for (const name of ['Friday', 'Saturday', 'Sunday']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }

  await expectStored({ quietDays: [1, 2, 3, 4] });
});

test('offline, a banner says beforehand that the settings cannot be changed', async () => {
  const { app } = await openPreferences('free');
  await screen.findByRole('switch', { name: 'Siren' });
  expect(screen.queryByText(/can’t be changed/)).toBeNull();

  await app.goOffline();

  expect(
    screen.getByText('These settings can’t be changed while you’re offline.'),
  ).toBeOnTheScreen();
});

test('a change made offline is undone with a message', async () => {
  const { app } = await openPreferences('free');
  await app.goOffline();

  await press('Siren', 'switch');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { name: 'Siren', checked: true })).toBeOnTheScreen();
});

test('a change is saved when the screen closes at once', async () => {
  const account = await server.createAccount();
  await renderApp({ account });
  act(() => router.push('/preferences'));

  fireEvent.press(await screen.findByRole('switch', { name: 'Siren' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Repeating reminders' }));
  act(() => router.back());

  await waitFor(async () =>
    expect(await account.request('GET', '/preferences')).toMatchObject({
      siren: false,
      reminders: false,
    }),
  );
});

test('Ultimate saves a free-text auto-reply', async () => {
  await openPreferences('ultimate');

  await writeAutoReply('Back at noon');

  expect(await screen.findByRole('button', { name: 'Back at noon' })).toBeOnTheScreen();
});

test('an auto-reply with a phone number stays in the form with the reason', async () => {
  await openPreferences('ultimate');

  await writeAutoReply('Ring 07700 900123');

  expect(await screen.findByText(/leave out phone numbers/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Ring 07700 900123');
});

test('free text on Premium leads to Plans', async () => {
  await openPreferences('premium');

  await press('No auto-reply');
  await press('Write your own');

  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('free text kept from a higher plan is not shown as the auto-reply', async () => {
  const account = await server.createAccount({ tier: 'ultimate' });
  await account.request('PATCH', '/preferences', { autoReplyText: 'Back at noon' });
  await server.setTier(account, 'premium');

  await renderApp({ account, path: '/preferences' });

  expect(await screen.findByRole('button', { name: 'No auto-reply' })).toBeOnTheScreen();
});

test('unticking a category mutes it', async () => {
  const { expectStored } = await openPreferences('ultimate');

  await press('Bad parking', 'checkbox');

  await expectStored({ mutedCategories: ['bad_parking'] });
});

test('the emergency category cannot be unticked', async () => {
  await openPreferences('ultimate');

  expect(await screen.findByText('Always on')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Emergency' })).not.toBeOnTheScreen();
});
