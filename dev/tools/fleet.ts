import type { FleetMember, Vehicle } from '@/api/generated';

import type { DevAccount, DevClient } from './devClient';
import { createUniqueEmail, readInviteCode } from './invites';

export type DevMember = DevAccount & { memberId: string };

/** Creates a Business account whose fleet is named "Northgate Couriers". */
export async function createFleetOwner(server: DevClient): Promise<DevAccount> {
  const owner = await server.createAccount({ tier: 'business', name: 'Morgan Hale' });
  await owner.request('PATCH', '/fleet', { name: 'Northgate Couriers' });
  return owner;
}

/** Creates an account that joins the fleet of `owner` through a mailed invite. */
export async function addFleetMember(
  server: DevClient,
  owner: DevAccount,
  { role = 'driver', name = 'Dana Okafor' } = {},
): Promise<DevMember> {
  const email = createUniqueEmail(name.split(' ')[0].toLowerCase());
  const account = await server.createAccount({ name, email });
  const { id } = await owner.request<FleetMember>('POST', '/fleet/members', { email, role });
  await account.request('POST', '/invites/accept', { code: await readInviteCode(server, email) });
  return { ...account, user: await account.request('GET', '/account'), memberId: id };
}

export function assignDriver(
  owner: DevAccount,
  vehicles: Vehicle[],
  driverId: string,
): Promise<void> {
  const vehicleIds = vehicles.map(({ id }) => id);
  return owner.request('PUT', '/fleet/assignments', { vehicleIds, driverId });
}
