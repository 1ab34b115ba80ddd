import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, server } from '../../support';

async function openThemes() {
  const account = await server.createAccount({ tier: 'ultimate' });
  const vehicle = await account.addVehicle();
  const app = await renderApp({ account, path: '/page-theme' });
  await screen.findByRole('radio', { name: 'Classic', checked: true });
  return { app, vehicle };
}

test('six themes are offered', async () => {
  await openThemes();

  expect(screen.getAllByRole('radio')).toHaveLength(6);
});

test('choosing a theme changes the public page', async () => {
  const { vehicle } = await openThemes();

  await press('Roadworks', 'radio');

  await waitFor(async () =>
    expect(await (await fetch(vehicle.qrUrl)).text()).toContain('--background:#ffd21f'),
  );
});

test('the preview shows the vehicle’s page in the chosen theme', async () => {
  await openThemes();

  await press('Roadworks', 'radio');

  expect(screen.getByLabelText('Roadworks theme, light').props.html).toMatch(
    /--background:#ffd21f.*Blue hatch/s,
  );
});

test('a preview can be enlarged', async () => {
  await openThemes();

  await press('Enlarge the dark preview');

  expect(await screen.findByText(/This preview can’t send alerts/)).toBeOnTheScreen();
});

test('a choice made offline is undone with a message', async () => {
  const { app } = await openThemes();
  await app.goOffline();

  await press('Neon', 'radio');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: 'Classic', checked: true })).toBeOnTheScreen();
});

test('Premium sees the locked state', async () => {
  const account = await server.createAccount({ tier: 'premium' });

  await renderApp({ account, path: '/page-theme' });

  expect(await screen.findByText('Included with Ultimate')).toBeOnTheScreen();
});
