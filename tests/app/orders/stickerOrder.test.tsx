import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';
import { Path } from 'react-native-svg';

import type { Order } from '@/api';

import type { DevAccount } from '../../../dev/tools/devClient';
import { placeOrder } from '../../../dev/tools/fulfilment';
import { fillField, press, renderApp, server } from '../../support';

async function openOrderForm({ orderCount = 0 } = {}) {
  const account = await server.createAccount({ tier: 'premium' });
  const vehicle = await account.addVehicle();
  for (let index = 0; index < orderCount; index++) await placeOrder(account, vehicle);
  const app = await renderApp({ account, path: `/vehicles/${vehicle.id}/order` });
  return { account, app };
}

async function enterAddress(postcode = 'bs14dj') {
  await press('Continue');
  await fillField('Street and number', '3 Quay Street');
  await fillField('Town or city', 'Bristol');
  await fillField('Postcode', postcode);
}

async function listOrders(account: DevAccount): Promise<Order[]> {
  return (await account.request('GET', '/orders')).items;
}

function listPreviewPaths(): string[] {
  const preview = screen.getByRole('img', { name: /Sticker preview/ });
  return preview.findAllByType(Path).map((path) => path.props.d);
}

test('the chosen design and address are ordered, and the order’s status is shown', async () => {
  const { account } = await openOrderForm();

  await press('Badge', 'radio');
  await press('Green', 'radio');
  await fillField('Label', 'Gone surfing');
  await enterAddress();
  await press('Review order');
  await screen.findByText(/3 Quay Street\s+BRISTOL\s+BS1 4DJ/);
  await press('Place order');

  await screen.findByText('Thanks, we have your order');
  expect(screen.getByText('Ordered')).toBeOnTheScreen();
  expect((await listOrders(account)).map(({ design }) => design)).toEqual([
    { template: 'badge', background: 'green', language: 'en', label: 'Gone surfing' },
  ]);
});

test('the preview draws the label as the server lays it out', async () => {
  const { account } = await openOrderForm();
  const { layers } = await account.request('GET', '/label-preview?label=Hello');

  await fillField('Label', 'Hello');

  await waitFor(() => expect(listPreviewPaths()).toContain(layers.classic.path));
});

test('the sticker’s language changes its default label', async () => {
  await openOrderForm();

  await press('Sticker language');
  await press('Deutsch', 'radio');

  expect(await screen.findByPlaceholderText('Danke für deine Hilfe!')).toBeOnTheScreen();
});

test.each([
  ['Beep 🚗', 'These characters can’t be printed: 🚗'],
  ['07700 900123', 'Anyone who scans can read this, so leave out phone numbers.'],
  ['x'.repeat(25), 'Use at most 24 characters.'],
])('the label "%s" is refused while typing', async (label, expectedMessage) => {
  await openOrderForm();

  await fillField('Label', label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a corrected label can be ordered', async () => {
  await openOrderForm();
  await fillField('Label', 'Beep 🚗');
  await screen.findByText(/can’t be printed/);

  await fillField('Label', 'Beep');
  await press('Continue');

  expect(await screen.findByLabelText('Street and number')).toBeOnTheScreen();
});

test('a wrong postcode is shown beside its field with an example', async () => {
  await openOrderForm();
  await enterAddress('12345');

  await press('Review order');

  expect(await screen.findByText(/look like EC1Y 8SY/)).toBeOnTheScreen();
});

test('the country decides which fields are asked for', async () => {
  await openOrderForm();
  await press('Continue');

  await press('Country or region');
  await fillField('Search', 'united arab');
  await press('United Arab Emirates', 'radio');

  await screen.findByLabelText('State, province or county');
  expect(screen.queryByLabelText('Postcode')).toBeNull();
});

test('the last address fills the next order', async () => {
  await openOrderForm({ orderCount: 1 });

  await press('Continue');

  expect(await screen.findByLabelText('Street and number')).toHaveDisplayValue('12 Mill Lane');
});

test('going back to the design keeps the address', async () => {
  await openOrderForm();
  await enterAddress();

  await press('Back');
  await press('Continue');

  expect(await screen.findByLabelText('Street and number')).toHaveDisplayValue('3 Quay Street');
});

test('the address step releases Android Back to a screen that opens above it', async () => {
  await openOrderForm();
  const subscription = { remove: jest.fn() };
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
  await press('Continue');
  await screen.findByLabelText('Street and number');
  addListener.mockRestore();

  act(() => router.push('/account/language'));

  await waitFor(() => expect(subscription.remove).toHaveBeenCalledTimes(1));
});

test('a double tap makes one order', async () => {
  const { account } = await openOrderForm();
  await enterAddress();
  await press('Review order');
  const button = await screen.findByRole('button', { name: 'Place order' });

  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);

  await screen.findByText('Thanks, we have your order');
  expect(await listOrders(account)).toHaveLength(1);
});

test('offline, ordering needs a connection and keeps the input', async () => {
  const { account, app } = await openOrderForm();
  await enterAddress();
  await app.goOffline();

  await press('Review order');
  await screen.findByText(/needs a connection/);
  await app.goOnline();
  await press('Review order');
  await press('Place order');

  await screen.findByText(/3 Quay Street/);
  await waitFor(async () => expect(await listOrders(account)).toHaveLength(1));
});

test('a used allowance says when the next sticker is available', async () => {
  await openOrderForm({ orderCount: 2 });

  expect(await screen.findByText(/You can order another on \d+ \w+ \d{4}/)).toBeOnTheScreen();
});

test('a Free account sees what the feature does and a link to Plans', async () => {
  const account = await server.createAccount();

  await renderApp({ account, path: `/vehicles/${(await account.addVehicle()).id}/order` });

  await screen.findByText('Your own sticker, by post');
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
});
