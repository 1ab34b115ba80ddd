import { screen } from '@testing-library/react-native';

import { renderApp, server } from '../../support';

/** Opens the home screen of a new account and waits for its one vehicle, "Blue hatch". */
export async function renderAppWithVehicle() {
  const account = await server.createAccount();
  const vehicle = await account.addVehicle({ nickname: 'Blue hatch' });
  const app = await renderApp({ account });
  await screen.findByText('Blue hatch');
  return { account, app, vehicle };
}
