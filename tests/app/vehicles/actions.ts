import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, server } from '../../support';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens `/vehicles/<id><subpath>` for a new account with one vehicle. */
export async function openVehicle(subpath = '', { tier, ...fields } = {}) {
  const account = await server.createAccount({ tier });
  const vehicle = await account.addVehicle(fields);
  const app = await renderApp({ account, path: `/vehicles/${vehicle.id}${subpath}` });
  return { account, vehicle, app };
}
