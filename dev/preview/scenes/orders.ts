import type { ShipmentStatus, StickerBackground, StickerTemplate, Vehicle } from '@/api/generated';

import type { DevAccount } from '../../tools/devClient';
import { markShipment, placeOrder } from '../../tools/fulfilment';
import { pressButton } from '../screenshots/actions';
import type { SceneContext, Scenes } from '../screenshots/scene';

async function createOwner({ server }: SceneContext): Promise<[DevAccount, Vehicle]> {
  const account = await server.createAccount({ tier: 'premium' });
  return [account, await account.addVehicle({ colour: 'blue' })];
}

async function openForm(context: SceneContext, orderCount = 0): Promise<void> {
  const [account, vehicle] = await createOwner(context);
  for (let index = 0; index < orderCount; index++) await placeOrder(account, vehicle);
  await context.open(`/vehicles/${vehicle.id}/order`, account);
}

async function chooseDesign(
  { page, t }: SceneContext,
  template: StickerTemplate,
  background: StickerBackground,
  label: string,
): Promise<void> {
  await page.getByRole('radio', { name: t(`orders.template.${template}`) }).click();
  await page.getByRole('radio', { name: t(`vehicles.colour.${background}`) }).click();
  await page.getByLabel(t('orders.design.label'), { exact: true }).fill(label);
}

async function openAddress(context: SceneContext): Promise<void> {
  await openForm(context, 1);
  await chooseDesign(context, 'street', 'blue', 'Back in 5 minutes');
  await pressButton(context, 'common.continue');
}

async function openReview(context: SceneContext): Promise<void> {
  await openAddress(context);
  await pressButton(context, 'orders.review.title');
  await context.page.getByText(context.t('orders.review.submit'), { exact: true }).waitFor();
}

async function openOrder(context: SceneContext, ...statuses: ShipmentStatus[]): Promise<void> {
  const [account, vehicle] = await createOwner(context);
  const order = await placeOrder(account, vehicle, { template: 'strip', background: 'black' });
  for (const status of statuses) await markShipment(context.server, 'order', order, status);
  await context.open(`/orders/${order.id}`, account);
}

export default {
  design: (context) => openForm(context),

  async 'design-badge'(context) {
    await openForm(context);
    await chooseDesign(context, 'badge', 'green', 'Gone surfing');
  },

  async 'design-label-refused'(context) {
    await openForm(context);
    await chooseDesign(context, 'strip', 'white', 'Beep beep ★');
  },

  async 'design-loading'(context) {
    await context.stallRequests('/shipping-options');
    await openForm(context);
  },

  async 'design-error'(context) {
    await context.failRequests('/shipping-options');
    await openForm(context);
  },

  'allowance-used': (context) => openForm(context, 2),

  async locked({ open, server }) {
    const account = await server.createAccount();
    await open(`/vehicles/${(await account.addVehicle()).id}/order`, account);
  },

  address: openAddress,

  async 'address-invalid'(context) {
    await openAddress(context);
    await context.page.getByLabel(context.t('orders.address.postalCode')).fill('12345');
    await pressButton(context, 'orders.review.title');
  },

  review: openReview,

  async 'review-offline'(context) {
    await openReview(context);
    await context.goOffline();
    await pressButton(context, 'orders.review.submit');
  },

  async placed(context) {
    await openReview(context);
    await pressButton(context, 'orders.review.submit');
  },

  shipped: (context) => openOrder(context, 'printing', 'shipped'),

  cancelled: (context) => openOrder(context, 'cancelled'),

  async 'cancel-confirmation'(context) {
    await openOrder(context);
    await pressButton(context, 'orders.cancel.action');
  },

  async 'correct-address'(context) {
    await openOrder(context);
    await pressButton(context, 'orders.detail.correctAddress');
  },

  async list(context) {
    const [account, hatch] = await createOwner(context);
    const camper = await account.addVehicle({ nickname: 'Camper' });
    for (const [vehicle, template, background, status] of [
      [hatch, 'strip', 'yellow', 'cancelled'],
      [hatch, 'street', 'blue', 'shipped'],
      [camper, 'badge', 'green', 'printing'],
    ] as const) {
      const order = await placeOrder(account, vehicle, { template, background });
      await markShipment(context.server, 'order', order, status);
    }
    await placeOrder(account, camper, { template: 'classic', background: 'orange' });
    await context.open('/orders', account);
  },

  async 'list-empty'(context) {
    await context.open('/orders', (await createOwner(context))[0]);
  },
} satisfies Scenes;
