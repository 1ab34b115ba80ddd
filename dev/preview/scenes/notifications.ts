import type { PushPermission } from '@/services/push/types';

import type { Scene, Scenes } from '../screenshots/scene';

/** Opens `path`, in which "[id]" is the account's vehicle, on a phone with `permission`. */
function createScene(path: string, permission: Partial<PushPermission> = {}): Scene {
  return async ({ open, page, server }) => {
    const account = await server.createAccount();
    const vehicle = await account.addVehicle({ colour: 'blue' });
    await server.sendAlert(vehicle);
    await page.addInitScript(
      (json) => localStorage.setItem('pushPermission', json),
      JSON.stringify(permission),
    );
    await open(path.replace('[id]', vehicle.id), account);
  };
}

const openTestSheet: Scene = async (context) => {
  await createScene('/vehicles/[id]')(context);
  await context.page.getByRole('button', { name: context.t('notifications.test.action') }).click();
};

export default {
  explanation: createScene('/vehicles/[id]', { status: 'requestable' }),
  denied: createScene('/alerts', { status: 'denied' }),
  'siren-warning': createScene('/preferences', { sirenRestriction: 'doNotDisturb' }),
  'test-sheet': openTestSheet,
  async 'test-alert'(context) {
    await openTestSheet(context);
    await context.page.getByText(context.t('notifications.test.emergency')).click();
  },
} satisfies Scenes;
