import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, server } from '../../support';

/** The first vehicle has three scans, each with an alert, and the second has none. */
async function createAccountWithActivity() {
  const account = await server.createAccount({ tier: 'ultimate' });
  const hatch = await account.addVehicle();
  const camper = await account.addVehicle({ nickname: 'Camper' });
  for (const category of ['flat_tyre', 'flat_tyre', 'door_open'] as const) {
    await server.sendAlert(hatch, category);
  }
  return { account, camper };
}

async function openChart() {
  const { account } = await createAccountWithActivity();
  await renderApp({ account, path: '/analytics' });
  return screen.findByRole('adjustable', { name: 'Scans and alerts by day' });
}

test('the chart opens on the latest day with activity', async () => {
  const chart = await openChart();

  expect(chart).toHaveAccessibilityValue({ text: 'Today, 3 scans, 3 alerts' });
});

test('touching a bar reads its day', async () => {
  const chart = await openChart();
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 285 } });

  expect(chart).toHaveAccessibilityValue({ text: 'Yesterday, 0 scans, 0 alerts' });
});

test('a screen reader steps through the days', async () => {
  const chart = await openChart();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Yesterday, 0 scans, 0 alerts' });
});

test('alerts are broken down by category', async () => {
  await openChart();

  expect(screen.getByLabelText('Flat tyre, 2 alerts')).toBeOnTheScreen();
  expect(screen.getByLabelText('Door open, 1 alert')).toBeOnTheScreen();
});

test('choosing another vehicle shows its figures', async () => {
  await openChart();

  await press('Blue hatch, change vehicle');
  await press('Camper', 'radio');

  expect(await screen.findByText('No recent scans')).toBeOnTheScreen();
});

test('the route selects the vehicle', async () => {
  const { account, camper } = await createAccountWithActivity();

  await renderApp({ account, path: `/analytics?vehicleId=${camper.id}` });

  expect(await screen.findByRole('button', { name: 'Camper, change vehicle' })).toBeOnTheScreen();
});

test('an account without vehicles is asked to add one', async () => {
  const account = await server.createAccount({ tier: 'ultimate' });

  await renderApp({ account, path: '/analytics' });

  expect(await screen.findByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
});

test('Premium sees the locked state', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  await account.addVehicle();

  await renderApp({ account, path: '/analytics' });

  expect(await screen.findByText('Included with Ultimate')).toBeOnTheScreen();
});
