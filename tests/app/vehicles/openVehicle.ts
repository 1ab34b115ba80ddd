import { renderApp, server } from '../../support';

/** Opens `/vehicles/<id><subpath>` for a new account with one vehicle. */
export async function openVehicle(subpath = '', { tier, ...fields } = {}) {
  const account = await server.createAccount({ tier });
  const vehicle = await account.addVehicle(fields);
  const app = await renderApp({ account, path: `/vehicles/${vehicle.id}${subpath}` });
  return { account, vehicle, app };
}
