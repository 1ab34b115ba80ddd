import type { TranslationKey } from '@/locales';

import type { DevAccount } from '../../tools/devClient';
import { readMailedCode } from '../../tools/mailedCodes';
import { pressButton } from '../screenshots/actions';
import type { Scene, SceneContext, Scenes } from '../screenshots/scene';

function fillField({ page, t }: SceneContext, key: TranslationKey, text: string): Promise<void> {
  return page.getByRole('textbox', { name: t(key), exact: true }).fill(text);
}

/** Opens `path` as a new Free account, then runs `interact`. */
function createScene(path: string, interact?: Scene): Scene {
  return async (context) => {
    await context.open(path, await context.server.createAccount());
    await interact?.(context);
  };
}

async function createAccountWithDevices({ server }: SceneContext): Promise<DevAccount> {
  const { email, password } = await server.createAccount();
  const devices = { 'Pixel 9': 'android', 'Alex’s iPhone': 'ios' };
  let token = '';
  for (const [deviceName, platform] of Object.entries(devices)) {
    ({ token } = await server.request('POST', '/auth/signin', { email, password, deviceName }));
    const id = crypto.randomUUID();
    await server.request('POST', '/devices', { deviceId: id, platform, pushToken: id }, token);
  }
  return { ...(await server.signIn(email, password)), token };
}

export default {
  'overview-free': createScene('/account'),

  async 'overview-ultimate'({ open, server }) {
    const account = await server.createAccount({ tier: 'ultimate' });
    const code = await readMailedCode(server, account.email);
    await account.request('POST', '/account/email/confirmation', { code });
    await open('/account', account);
  },

  'overview-end': createScene('/account', ({ page }) =>
    page.getByText(/^Kerbnote/).scrollIntoViewIfNeeded(),
  ),

  async 'overview-loading'({ open, server, stallRequests }) {
    await stallRequests('/account');
    await open('/account', await server.createAccount());
  },

  async 'overview-error'({ failRequests, open, server }) {
    await failRequests('/account');
    await open('/account', await server.createAccount());
  },

  'sign-out': createScene('/account', (context) => pressButton(context, 'account.signOut.action')),
  profile: createScene('/account/profile'),

  'profile-offline': createScene('/account/profile', async (context) => {
    await fillField(context, 'welcome.name', 'Alex Morgan-Reid');
    await context.goOffline();
    await pressButton(context, 'common.save');
  }),

  'change-email': createScene('/account/email'),
  'confirm-email': createScene('/account/confirm-email'),

  'password-refused': createScene('/account/password', async (context) => {
    await fillField(context, 'account.password.current', 'not my password');
    await fillField(context, 'account.password.new', 'a new passphrase');
    await pressButton(context, 'account.password.change');
  }),

  'reset-address': ({ open }) => open('/forgot-password?email=alex@example.com'),

  async 'reset-code-refused'(context) {
    await context.open('/forgot-password?email=alex@example.com');
    await pressButton(context, 'account.reset.haveCode');
    await fillField(context, 'account.code.label', '7K4M-Q2XD');
    await fillField(context, 'account.password.new', 'a new passphrase');
    await pressButton(context, 'account.reset.submit');
  },

  async 'privacy-page'({ page, server }) {
    await page.goto(`${server.url}/privacy`);
  },

  'blocked-empty': createScene('/account/blocked'),

  async blocked({ open, server }) {
    const account = await server.createAccount();
    const vehicle = await account.addVehicle();
    await server.sendAlert(vehicle, 'bad_parking');
    await server.sendAlert(vehicle, 'alarm_sounding');
    for (const { id } of await account.listAlerts()) {
      await account.request('POST', `/alerts/${id}/block`);
    }
    await open('/account/blocked', account);
  },

  async devices(context) {
    await context.open('/account/devices', await createAccountWithDevices(context));
  },

  async 'devices-confirmation'(context) {
    await context.open('/account/devices', await createAccountWithDevices(context));
    await pressButton(context, 'account.devices.signOutOthers');
  },

  async 'delete-fleet'({ open, server }) {
    const account = await server.createAccount({ tier: 'business' });
    await Promise.all(['Van 1', 'Van 2'].map((nickname) => account.addVehicle({ nickname })));
    await open('/account/delete', account);
  },

  async 'delete-app-store'({ open, page, server }) {
    const account = await server.createAccount({ tier: 'premium' });
    await account.addVehicle();
    await page.route(`${server.url}/billing`, async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replace('"dev"', '"app_store"');
      await route.fulfill({ response, body });
    });
    await open('/account/delete', account);
  },

  'delete-confirmation': createScene('/account/delete', (context) =>
    pressButton(context, 'account.deletion.action'),
  ),
} satisfies Scenes;
