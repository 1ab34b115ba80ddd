import { screen } from '@testing-library/react-native';

import { press, renderApp, server } from '../../support';

// The dev server has no App Store or Google Play subscriptions.
function reportSubscriptionProvider(provider: string) {
  const realFetch = fetch;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    const response = await realFetch(request, options);
    if (!response.url.includes('/billing')) return response;
    return new Response((await response.text()).replace('"dev"', `"${provider}"`), {
      headers: response.headers,
    });
  });
}

afterEach(() => jest.restoreAllMocks());

test('deleting the account returns to Welcome and ends its sign-in', async () => {
  const account = await server.createAccount();
  await renderApp({ account, path: '/account/delete' });

  await press('Delete my account');
  await press('Delete for good');

  expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Create account' })).toBeSelected();
  await expect(server.signIn(account.email, account.password)).rejects.toThrow('401');
});

test('a fleet owner is told what happens to the fleet and its codes', async () => {
  const account = await server.createAccount({ tier: 'business' });
  await Promise.all([account.addVehicle(), account.addVehicle()]);
  await renderApp({ account, path: '/account/delete' });

  expect(await screen.findByText('Your fleet is closed for everyone')).toBeOnTheScreen();
  expect(screen.getByText(/of your 2 vehicles stop working/)).toBeOnTheScreen();
});

test('deleting offline fails and keeps the session', async () => {
  const app = await renderApp({ account: await server.createAccount(), path: '/account/delete' });
  await press('Delete my account');
  await app.goOffline();

  await press('Delete for good');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Delete account' })).toBeOnTheScreen();
});

test('an App Store subscriber is taken to subscription management first', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  reportSubscriptionProvider('app_store');
  const { billing } = (await renderApp({ account, path: '/account/delete' })).services;
  const openManagement = jest.spyOn(billing, 'openSubscriptionManagement').mockResolvedValue();
  await screen.findByText('Cancel your subscription first');
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();

  await press('Manage subscription');

  expect(openManagement).toHaveBeenCalledWith('app_store');
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});

test('a Google Play subscriber is told that the subscription will be cancelled', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  reportSubscriptionProvider('google_play');
  await renderApp({ account, path: '/account/delete' });

  expect(await screen.findByText(/We’ll cancel your Google Play/)).toBeOnTheScreen();
});
