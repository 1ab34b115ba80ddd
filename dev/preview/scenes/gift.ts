import type { GiftUpdate } from '@/api/generated';

import { ADDRESS, markShipment } from '../../tools/fulfilment';
import { pressButton } from '../screenshots/actions';
import type { SceneContext, Scenes } from '../screenshots/scene';

async function openGift(
  { open, server }: SceneContext,
  update: GiftUpdate,
  isShipped = false,
): Promise<void> {
  const account = await server.createAccount({ tier: 'premium' });
  const { shipments } = await account.request('PATCH', '/gift', update);
  if (isShipped) await markShipment(server, 'gift', shipments[0], 'shipped');
  await open('/account/gift', account);
}

export default {
  'address-needed': (context) => openGift(context, {}),

  scheduled: (context) => openGift(context, { address: ADDRESS }),

  shipped: (context) => openGift(context, { address: ADDRESS }, true),

  'opted-out': (context) => openGift(context, { optedOut: true }),

  async 'opt-out-confirmation'(context) {
    await openGift(context, { address: ADDRESS });
    await context.page.getByRole('switch').click();
  },

  async 'address-incomplete'(context) {
    await openGift(context, {});
    await pressButton(context, 'gift.addAddress');
    await pressButton(context, 'orders.address.save');
  },

  async loading(context) {
    await context.stallRequests('/gift');
    await openGift(context, {});
  },

  async error(context) {
    await context.failRequests('/gift');
    await openGift(context, {});
  },

  async locked({ open, server }) {
    await open('/account/gift', await server.createAccount());
  },
} satisfies Scenes;
