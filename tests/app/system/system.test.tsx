import { screen } from '@testing-library/react-native';

import { createTestServices, press, renderApp, server } from '../../support';

test('an unknown route leads back to the home screen', async () => {
  await renderApp({ account: await server.createAccount(), path: '/no/such/page' });

  await press('Go to the start');

  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

test('a render error shows a screen whose retry brings the app back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const account = await server.createAccount();
  const vehicle = await account.addVehicle();
  const services = createTestServices(server.url);
  services.HtmlViewer = jest.fn(() => {
    throw new Error('HtmlViewer failed to render');
  });
  await renderApp({ account, services, path: `/vehicles/${vehicle.id}/pdf` });
  await screen.findByText('Something broke down');

  services.HtmlViewer.mockReturnValue(null);
  await press('Try again');

  expect(
    await screen.findByRole('heading', { name: /^(Vehicles|Print your code)$/ }),
  ).toBeOnTheScreen();
  logError.mockRestore();
});
