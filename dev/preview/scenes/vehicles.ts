import type { Tier, Vehicle, VehicleCreate } from '@/api/generated';
import type { TranslationKey } from '@/locales';

import type { DevAccount } from '../../tools/devClient';
import { addRecipient } from '../../tools/invites';
import { pressButton } from '../screenshots/actions';
import type { Scene, SceneContext, Scenes } from '../screenshots/scene';

const GARAGE: VehicleCreate[] = [
  { nickname: 'Blue hatch', plate: 'AB12 CDE', colour: 'blue' },
  { nickname: 'Camper', colour: 'green' },
  { nickname: 'Work van', plate: 'KX70 VAN' },
];

const LONGEST_VEHICLE: VehicleCreate = {
  nickname: 'Grandmother’s wonderful Morris',
  plate: 'WM-WM 1234 E',
  colour: 'yellow',
};

async function createGarage(
  { server }: SceneContext,
  tier: Tier,
  garage = GARAGE,
): Promise<{ account: DevAccount; vehicles: Vehicle[] }> {
  const account = await server.createAccount({ tier });
  const vehicles: Vehicle[] = [];
  for (const fields of garage) vehicles.push(await account.addVehicle(fields));
  return { account, vehicles };
}

/** Opens `path`, in which "[id]" is the first vehicle, then presses the buttons named by `keys`. */
function createScene(
  path: string,
  tier: Tier,
  garage: VehicleCreate[],
  ...keys: TranslationKey[]
): Scene {
  return async (context) => {
    const { account, vehicles } = await createGarage(context, tier, garage);
    await context.open(path.replace('[id]', vehicles[0]?.id), account);
    for (const key of keys) await pressButton(context, key);
  };
}

function createDowngradeScene(path: string): Scene {
  return async (context) => {
    const { account, vehicles } = await createGarage(context, 'premium');
    await context.server.setTier(account, 'free');
    await context.open(path.replace('[id]', vehicles[1].id), account);
  };
}

function createSharedScene(path: string): Scene {
  return async (context) => {
    const { account: owner, vehicles } = await createGarage(context, 'ultimate');
    const recipient = await context.server.createAccount({ name: 'Sam Taylor' });
    await addRecipient(context.server, owner, vehicles, recipient);
    await context.open(path.replace('[id]', vehicles[0].id), recipient);
  };
}

function createRequestScene(path: string, outcome: 'stallRequests' | 'failRequests'): Scene {
  return async (context) => {
    await context[outcome]('/vehicles');
    await createScene(path, 'free', [GARAGE[0]])(context);
  };
}

function createFormScene(
  garage: VehicleCreate[],
  nickname: string,
  ...keys: TranslationKey[]
): Scene {
  return async (context) => {
    await createScene('/vehicles/new', 'free', garage)(context);
    await context.page.getByRole('textbox').first().fill(nickname);
    for (const key of keys) await pressButton(context, key);
  };
}

const fleet = Array.from({ length: 12 }, (_, index): VehicleCreate => ({
  nickname: `Van ${index + 1}`,
  plate: `KX${60 + index} VAN`,
  colour: (['white', 'black', 'silver'] as const)[index % 3],
}));

export default {
  async home(context) {
    const { account, vehicles } = await createGarage(context, 'premium');
    await context.server.sendAlert(vehicles[0], 'headlights_on');
    await context.server.sendAlert(vehicles[0], 'window_open');
    await context.open('/', account);
  },
  'home-empty': createScene('/', 'free', []),
  'home-loading': createRequestScene('/', 'stallRequests'),
  'home-error': createRequestScene('/', 'failRequests'),
  async 'home-offline'(context) {
    await createScene('/', 'premium', [LONGEST_VEHICLE, ...GARAGE.slice(1)])(context);
    await context.goOffline();
  },
  async 'home-fab'(context) {
    await createScene('/', 'premium', GARAGE)(context);
    await context.page.getByLabel(context.t('vehicles.home.add'), { exact: true }).click();
  },
  async 'home-menu'(context) {
    await createScene('/', 'premium', GARAGE)(context);
    await context.page.getByLabel(context.t('vehicles.menu.open', { nickname: 'Camper' })).click();
  },
  'home-paused': createDowngradeScene('/'),
  'home-shared': createSharedScene('/'),
  'home-fleet': createScene('/', 'business', fleet),
  async 'home-no-results'(context) {
    await createScene('/', 'business', fleet)(context);
    await context.page.getByRole('searchbox').fill('Tractor');
    await context.page.getByText(context.t('vehicles.search.emptyTitle')).waitFor();
  },

  add: createScene('/vehicles/new', 'free', []),
  'add-refused': createFormScene([], 'Call 07700 900123', 'vehicles.form.create'),
  'add-at-limit': createScene('/vehicles/new', 'free', [GARAGE[0]]),
  'add-over-limit': createFormScene([GARAGE[0]], 'Camper', 'vehicles.form.create'),
  'add-discard': createFormScene([], 'Camper', 'common.back'),
  edit: createScene('/vehicles/[id]/edit', 'ultimate', GARAGE),
  'edit-colour': createScene('/vehicles/[id]/edit', 'ultimate', GARAGE, 'vehicles.form.colour'),
  'edit-delete': createScene('/vehicles/[id]/edit', 'ultimate', GARAGE, 'vehicles.delete.action'),

  code: createScene('/vehicles/[id]', 'free', [GARAGE[0]]),
  'code-long-name': createScene('/vehicles/[id]', 'ultimate', [LONGEST_VEHICLE]),
  'code-loading': createRequestScene('/vehicles/[id]', 'stallRequests'),
  'code-paused': createDowngradeScene('/vehicles/[id]'),
  'code-shared': createSharedScene('/vehicles/[id]'),
  'code-missing': createScene('/vehicles/unknown', 'free', []),
  'code-regenerate': createScene('/vehicles/[id]', 'premium', GARAGE, 'vehicles.regenerate.action'),
  'pdf-loading': createRequestScene('/vehicles/[id]/pdf', 'stallRequests'),
  pdf: createScene('/vehicles/[id]/pdf', 'premium', GARAGE),
} satisfies Scenes;
