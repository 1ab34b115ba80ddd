import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices, press, renderApp, server } from '../../support';
import { interceptRequests, respondWith } from '../alerts/support';

async function openPlans({ tier, outcome = 'purchased', billing = {} } = {}) {
  const account = await server.createAccount({ tier });
  const services = createTestServices(server.url);
  Object.assign(services.billing, { outcome }, billing);
  const app = await renderApp({ account, services, path: '/plans' });
  await screen.findByRole('radio', { name: /^Premium, (£|Price)/ });
  return { ...app, account };
}

async function getTier(account) {
  return (await account.request('GET', '/account')).tier;
}

test('lists every plan with the store’s price and marks the current one', async () => {
  await openPlans();

  expect(screen.getAllByRole('radio').map((tile) => tile.props.accessibilityLabel)).toEqual([
    'Free, No charge, Your current plan',
    'Premium, £3.99 a month',
    'Ultimate, £6.99 a month',
    'Business, £29.99 a month',
  ]);
});

test('a selected plan shows what it adds to the plan below it', async () => {
  await openPlans();

  await press(/^Ultimate,/, 'radio');

  expect(screen.getByRole('heading', { name: 'Everything in Premium, plus' })).toBeOnTheScreen();
  expect(screen.getByText('Up to 10 vehicles')).toBeOnTheScreen();
  expect(screen.getByText('Family recipients')).toBeOnTheScreen();
  expect(screen.queryByText('Quiet hours')).toBeNull();
});

test('a link from a locked feature selects the plan that includes it', async () => {
  await renderApp({ account: await server.createAccount(), path: '/plans?tier=ultimate' });

  expect(await screen.findByRole('radio', { name: /^Ultimate,/ })).toBeChecked();
});

test('buying a plan grants it and shows its renewal date', async () => {
  const { account } = await openPlans();

  await press('Get Premium');

  expect(await screen.findByText('You’re on Premium')).toBeOnTheScreen();
  expect(screen.getByText(/^Renews on \d+ \w+ \d{4}$/)).toBeOnTheScreen();
  expect(await getTier(account)).toBe('premium');
});

test.each([
  ['cancelled', 'Purchase cancelled. You haven’t been charged.'],
  ['pending', 'Waiting for your payment'],
])('a %s purchase says so and grants nothing', async (outcome, message) => {
  const { account } = await openPlans({ outcome });

  await press('Get Premium');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await getTier(account)).toBe('free');
});

test('a pending purchase cannot be started again', async () => {
  await openPlans({ outcome: 'pending' });

  await press('Get Premium');

  await screen.findByText('Waiting for your payment');
  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeDisabled();
});

test('a pending purchase completes when the store delivers it', async () => {
  const { services } = await openPlans({ outcome: 'pending' });
  await press('Get Premium');
  await screen.findByText('Waiting for your payment');

  services.billing.deliverPurchase('premium');

  expect(await screen.findByText('You’re on Premium')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for your payment')).toBeNull();
});

test('an unavailable store disables buying until a retry reaches it', async () => {
  const { services } = await openPlans({ outcome: 'unavailable' });
  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeDisabled();
  services.billing.outcome = 'purchased';

  await press('Try again');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Get Premium' })).toBeEnabled());
});

test('buying offline needs a connection and never opens the store', async () => {
  const purchase = jest.fn();
  const { goOffline } = await openPlans({ billing: { purchase } });
  await goOffline();

  await press('Get Premium');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(purchase).not.toHaveBeenCalled();
});

test('the store stays closed while the owner of its current subscription is unknown', async () => {
  const purchase = jest.fn();
  const getReceipts = async () => [{ billingProvider: 'dev', receipt: 'ultimate' }];
  interceptRequests(/\/billing\/verify$/, respondWith(503));
  await openPlans({ billing: { getReceipts, purchase } });

  await press('Get Premium');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(purchase).not.toHaveBeenCalled();
});

test('a purchase interrupted before verification completes at the next launch', async () => {
  const app = await openPlans();
  const { billing, network } = app.services;
  const { purchase } = billing;
  const onlineNetwork = createTestServices(server.url).network;
  billing.purchase = (...args) => {
    network.setOnline(false);
    return purchase(...args);
  };
  await press('Get Premium');
  await screen.findByText('Your purchase is safe');
  expect(await getTier(app.account)).toBe('free');

  await renderApp({ path: '/plans', services: { ...app.services, network: onlineNetwork } });

  expect(await screen.findByText('You’re on Premium')).toBeOnTheScreen();
  expect(await billing.getReceipts()).toEqual([]);
});

test('restoring grants the store account’s plan', async () => {
  const receipts = [{ billingProvider: 'dev', receipt: 'ultimate' }];
  await openPlans({ billing: { restore: async () => ({ status: 'purchased', receipts }) } });

  await press('Restore purchases');

  expect(await screen.findByText('You’re on Ultimate')).toBeOnTheScreen();
});

test('restoring without a purchase says that there is none', async () => {
  await openPlans();

  await press('Restore purchases');

  expect(await screen.findByText(/no Kerbnote plan to restore/)).toBeOnTheScreen();
});

test('a downgrade explains its effect before it opens the store', async () => {
  const { account } = await openPlans({ tier: 'ultimate' });
  await press(/^Premium,/, 'radio');

  await press('Change to Premium');
  expect(await screen.findByText(/up to 3 vehicles stay active/)).toBeOnTheScreen();
  expect(await getTier(account)).toBe('ultimate');
  await press('Continue');

  expect(await screen.findByText('You’re on Premium')).toBeOnTheScreen();
});

test('changing to Free opens the store’s subscription page', async () => {
  const openSubscriptionManagement = jest.fn();
  await openPlans({ tier: 'premium', billing: { openSubscriptionManagement } });
  await press(/^Free,/, 'radio');

  await press('Change to Free');
  await press('Cancel in the store');

  expect(openSubscriptionManagement).toHaveBeenCalledWith('dev');
});

test('a plan bought in another store is managed there, not bought again', async () => {
  await openPlans({ tier: 'premium', billing: { provider: 'google_play' } });

  expect(screen.getByText(/You subscribed through another app store/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get Ultimate' })).toBeNull();
});
