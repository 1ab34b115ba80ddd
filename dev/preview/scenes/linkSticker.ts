import type { CameraState } from '@/services/camera/types';

import { createLinkedSticker, createSticker, type PrintedSticker } from '../../tools/fulfilment';
import { pressButton } from '../screenshots/actions';
import type { SceneContext, Scenes } from '../screenshots/scene';

async function openLinkSticker(
  { open, page, server }: SceneContext,
  access: CameraState['access'] = 'granted',
): Promise<{ sticker: PrintedSticker; ownSticker: PrintedSticker }> {
  const account = await server.createAccount({ tier: 'premium' });
  const vehicle = await account.addVehicle({ colour: 'blue', plate: 'AB12 CDE' });
  await account.addVehicle({ nickname: 'Camper', colour: 'green' });
  const ownSticker = await createLinkedSticker(server, account, vehicle);
  await page.addInitScript((value) => localStorage.setItem('cameraAccess', value), access);
  await open('/link-sticker', account);
  return { sticker: await createSticker(server), ownSticker };
}

function showToCamera({ page }: SceneContext, text: string): Promise<boolean> {
  return page.evaluate((detail) => dispatchEvent(new CustomEvent('qrcode', { detail })), text);
}

async function chooseVehicle(context: SceneContext): Promise<void> {
  await showToCamera(context, (await openLinkSticker(context)).sticker.qrUrl);
  await context.page.getByRole('radio', { name: 'Blue hatch' }).click();
}

async function linkSticker(context: SceneContext): Promise<void> {
  await chooseVehicle(context);
  await pressButton(context, 'linkSticker.choose.submit');
}

export default {
  async permission(context) {
    await openLinkSticker(context, 'undetermined');
  },

  async scanning(context) {
    await openLinkSticker(context);
  },

  async checking(context) {
    const { sticker } = await openLinkSticker(context);
    await context.stallRequests('/stickers');
    await context.page.getByRole('switch').click();
    await showToCamera(context, sticker.qrUrl);
  },

  async 'foreign-code'(context) {
    await openLinkSticker(context);
    await showToCamera(context, 'https://example.com/menu');
  },

  async 'already-yours'(context) {
    await showToCamera(context, (await openLinkSticker(context)).ownSticker.qrUrl);
  },

  async offline(context) {
    const { sticker } = await openLinkSticker(context);
    await context.goOffline();
    await showToCamera(context, sticker.qrUrl);
  },

  async 'camera-denied'(context) {
    await openLinkSticker(context, 'denied');
  },

  async 'unknown-code'(context) {
    await openLinkSticker(context);
    await pressButton(context, 'linkSticker.typeCode');
    await context.page.getByLabel(context.t('linkSticker.type.label')).fill('7k4m q2xd');
    await pressButton(context, 'common.continue');
  },

  'choose-vehicle': chooseVehicle,

  async 'new-vehicle'(context) {
    await chooseVehicle(context);
    await pressButton(context, 'linkSticker.choose.newVehicle');
  },

  async linked(context) {
    await linkSticker(context);
    await context.page.getByText(context.t('linkSticker.list.add')).hover();
  },

  async revoke(context) {
    await linkSticker(context);
    const label = context.t('linkSticker.list.revoke');
    await context.page.getByText(label, { exact: true }).first().click();
  },
} satisfies Scenes;
