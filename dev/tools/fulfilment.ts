import { randomUUID } from 'node:crypto';

import type { Address, Order, ShipmentStatus, StickerDesign, Vehicle } from '@/api/generated';

import type { DevAccount, DevClient } from './devClient';

export interface PrintedSticker {
  qrUrl: string;
  /** As printed, with its hyphen. */
  shortCode: string;
}

export const ADDRESS: Address = {
  name: 'Alex Morgan',
  line1: '12 Mill Lane',
  city: 'Bristol',
  postalCode: 'BS1 4DJ',
  country: 'GB',
};

const TRACKING = { carrier: 'Royal Mail', trackingNumber: 'KB123456785GB' };

export function createSticker(server: DevClient): Promise<PrintedSticker> {
  return server.request('POST', '/dev/stickers');
}

export async function createLinkedSticker(
  server: DevClient,
  account: DevAccount,
  { id: vehicleId }: Vehicle,
): Promise<PrintedSticker & { id: string }> {
  const sticker = await createSticker(server);
  const body = { stickerCode: sticker.qrUrl, vehicleId };
  return { ...sticker, id: (await account.request('POST', '/stickers/link', body)).id };
}

export function placeOrder(
  account: DevAccount,
  vehicle: Vehicle,
  design: Partial<StickerDesign> = {},
): Promise<Order> {
  return account.request('POST', '/orders', {
    idempotencyKey: randomUUID(),
    vehicleId: vehicle.id,
    design: { template: 'street', background: 'blue', ...design },
    address: ADDRESS,
  });
}

/** Does what the operator's `mark` command does. A shipped one gets `TRACKING`. */
export function markShipment(
  server: DevClient,
  kind: 'order' | 'gift',
  { number }: { number: number },
  status: ShipmentStatus,
): Promise<void> {
  return server.request('POST', '/dev/shipments', { kind, number, status, ...TRACKING });
}
