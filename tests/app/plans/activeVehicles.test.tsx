import { screen } from '@testing-library/react-native';

import { press, renderApp, server } from '../../support';

async function openAfterDowngrade(tier) {
  const account = await server.createAccount({ tier: 'ultimate' });
  for (const nickname of ['Hatch', 'Camper', 'Van', 'Scooter']) {
    await account.addVehicle({ nickname });
  }
  await server.setTier(account, tier);
  await renderApp({ account, path: '/plans/active-vehicles' });
  return account;
}

async function listActiveNicknames(account) {
  const { items } = await account.request('GET', '/vehicles');
  return items.filter(({ active }) => active).map(({ nickname }) => nickname);
}

test('on Free, the chosen vehicle replaces the oldest as the active one', async () => {
  const account = await openAfterDowngrade('free');
  expect(await screen.findByRole('radio', { name: 'Hatch' })).toBeChecked();

  await press('Van', 'radio');
  await press('Keep this one active');

  await screen.findByText('Active vehicles saved');
  expect(await listActiveNicknames(account)).toEqual(['Van']);
});

test('on Premium, a fourth vehicle can be ticked only after another is unticked', async () => {
  const account = await openAfterDowngrade('premium');
  await screen.findByText('3 of 3 chosen');
  expect(screen.getByRole('checkbox', { name: 'Scooter' })).toBeDisabled();

  await press('Camper', 'checkbox');
  await press('Scooter', 'checkbox');
  await press('Keep these 3 active');

  await screen.findByText('Active vehicles saved');
  expect(await listActiveNicknames(account)).toEqual(['Hatch', 'Van', 'Scooter']);
});

test('a plan that covers every vehicle leaves nothing to choose', async () => {
  await openAfterDowngrade('business');

  expect(await screen.findByText('Nothing is paused')).toBeOnTheScreen();
});
