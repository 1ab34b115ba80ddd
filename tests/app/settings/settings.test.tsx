import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp, server } from '../../support';

test('the dark appearance applies at once and survives a restart', async () => {
  const app = await renderApp({
    account: await server.createAccount(),
    path: '/account/appearance',
  });

  await press('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#FFFFFF' });
  await app.restart('/account/appearance');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a tap on a preview chooses its appearance', async () => {
  await renderApp({ account: await server.createAccount(), path: '/account/appearance' });

  const [previewLabel] = await screen.findAllByText('Dark', { includeHiddenElements: true });
  fireEvent.press(previewLabel);

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('the language follows the phone by default', async () => {
  await renderApp({ account: await server.createAccount(), path: '/account/language' });

  expect(await screen.findByRole('radio', { name: 'Same as phone' })).toBeChecked();
});

test('choosing German translates the screens behind too', async () => {
  await renderApp({ account: await server.createAccount(), path: '/account/language' });

  await press('Deutsch', 'radio');
  await press('Zurück');

  expect(await screen.findByRole('heading', { name: 'Fahrzeuge' })).toBeOnTheScreen();
});
