import { randomUUID } from 'node:crypto';

import type { Recipient } from '@/api/generated';

import type { DevAccount, DevClient } from './devClient';
import { readMailedCode } from './mailedCodes';

export function createUniqueEmail(name: string): string {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

/** Returns the code in the newest invite mailed to `email`. */
export function readInviteCode(server: DevClient, email: string): Promise<string> {
  return readMailedCode(server, email, 3);
}

export function inviteRecipient(
  owner: DevAccount,
  vehicles: { id: string }[],
  email: string,
): Promise<Recipient> {
  return owner.request('POST', '/recipients', { email, vehicleIds: vehicles.map(({ id }) => id) });
}

/** Makes `member` an active recipient of `owner`, through a mailed invite. */
export async function addRecipient(
  server: DevClient,
  owner: DevAccount,
  vehicles: { id: string }[],
  member: DevAccount,
): Promise<Recipient> {
  const recipient = await inviteRecipient(owner, vehicles, member.email);
  await member.request('POST', '/invites/accept', {
    code: await readInviteCode(server, member.email),
  });
  return recipient;
}
