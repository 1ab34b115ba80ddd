import type { VehicleCreate } from '@/api/generated';
import type { TranslationKey } from '@/locales';

import type { DevAccount, DevClient } from '../../tools/devClient';
import { addFleetMember, assignDriver, createFleetOwner } from '../../tools/fleet';
import type { Scene, SceneContext, Scenes } from '../screenshots/scene';

const VANS: VehicleCreate[] = [
  { nickname: 'Van 1', plate: 'NG11 VAN', colour: 'blue' },
  { nickname: 'Van 2', plate: 'NG12 VAN', colour: 'white' },
  { nickname: 'Luton', plate: 'LU70 TON', colour: 'red' },
  { nickname: 'Van 4', plate: 'NG14 VAN', colour: 'silver' },
  { nickname: 'Refrigerated long-wheelbase 12', plate: 'WM-WM 1234 E', colour: 'yellow' },
  { nickname: 'Pool car', colour: 'green' },
];

const HEADER = 'Nickname;Registration;Color;Driver e-mail;Depot\n';
const GOOD_FILE = `${HEADER}Van 1;NG11 VAN;Grey;;North\nVan 2;NG12 VAN;;;North\nVan 7;NG17 VAN;White;ivo@example.com;East\nTipper;TP19 PER;Orange;;East\n`;
const BAD_FILE = `${HEADER}Van 7;NG17 VAN;Mauve;;\n;NG18 VAN;;;\nVan 9;NG19 VAN;;Ivo Novak;\nVan 10;KX70 VAN;;;\nVan 11;kx70van;;;\n`;

type Role = 'owner' | 'manager' | 'driver';
type Step = (context: SceneContext) => Promise<unknown>;

async function createFleet(server: DevClient): Promise<Record<Role, DevAccount>> {
  const owner = await createFleetOwner(server);
  const manager = await addFleetMember(server, owner, { role: 'manager', name: 'Robin Clarke' });
  const driver = await addFleetMember(server, owner);
  const invite = await owner.request('POST', '/fleet/members', { email: 'mei@example.com' });
  const vans = [];
  for (const fields of VANS) vans.push(await owner.addVehicle(fields));
  await assignDriver(owner, [vans[0], vans[2]], driver.memberId);
  await assignDriver(owner, [vans[1]], invite.id);

  await server.sendAlert(vans[2], 'emergency');
  await server.sendAlert(vans[3], 'flat_tyre');
  await owner.request('POST', `/alerts/${(await owner.listAlerts())[0].id}/resolve`);
  await server.sendAlert(vans[5], 'door_open');
  await server.sendAlert(vans[0], 'bad_parking');
  return { owner, manager, driver };
}

function press(key: TranslationKey, role: 'button' | 'tab' | 'radio' = 'button'): Step {
  return ({ page, t }) =>
    page
      .getByRole(role, { name: t(key) })
      .last()
      .click();
}

function pressText(text: string): Step {
  return ({ page }) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
}

function chooseFile(content: string, encoding: BufferEncoding = 'utf8'): Step {
  return async (context) => {
    const chooser = context.page.waitForEvent('filechooser');
    await press('fleet.import.choose')(context);
    const buffer = Buffer.from(content, encoding);
    await (await chooser).setFiles({ name: 'vans.csv', mimeType: 'text/csv', buffer });
  };
}

function createScene(role: Role, path: string, ...steps: Step[]): Scene {
  return async (context) => {
    await context.open(path, (await createFleet(context.server))[role]);
    for (const step of steps) await step(context);
  };
}

function createNewFleetScene(...steps: Step[]): Scene {
  return async (context) => {
    await context.open('/fleet', await context.server.createAccount({ tier: 'business' }));
    for (const step of steps) await step(context);
  };
}

function createRequestScene(outcome: 'stallRequests' | 'failRequests'): Scene {
  return async (context) => {
    const owner = await createFleetOwner(context.server);
    await context[outcome]('/fleet/');
    await context.open('/fleet', owner);
  };
}

const openVehicles = press('fleet.tab.vehicles', 'tab');
const openPeople = press('fleet.tab.people', 'tab');
const selectVehicles = [
  openVehicles,
  press('fleet.selection.start'),
  pressText('Van 4'),
  pressText('Luton'),
];

export default {
  feed: createScene('owner', '/fleet'),
  feedCategories: createScene('owner', '/fleet', press('fleet.filter.category')),
  feedNoMatches: createScene(
    'owner',
    '/fleet',
    press('fleet.filter.status'),
    press('alerts.status.expired', 'radio'),
  ),
  async feedEmpty({ open, server }) {
    const owner = await server.createAccount({ tier: 'business' });
    await owner.addVehicle(VANS[0]);
    await open('/fleet', owner);
  },
  feedLoading: createRequestScene('stallRequests'),
  feedError: createRequestScene('failRequests'),
  feedOffline: createScene('owner', '/fleet', ({ goOffline }) => goOffline()),
  setup: createNewFleetScene(),
  locked: async ({ open, server }) => open('/fleet', await server.createAccount()),
  vehicles: createScene('owner', '/fleet', openVehicles),
  vehicleActions: createScene('owner', '/fleet', openVehicles, pressText('Luton')),
  addMenu: createScene('owner', '/fleet', openVehicles, press('fleet.add')),
  selection: createScene('owner', '/fleet', ...selectVehicles),
  assignment: createScene(
    'owner',
    '/fleet',
    openVehicles,
    pressText('Luton'),
    press('fleet.assign.change'),
  ),
  assignmentDialog: createScene(
    'owner',
    '/fleet',
    ...selectVehicles,
    press('fleet.assign.title'),
    pressText('Dana Okafor'),
  ),
  people: createScene('owner', '/fleet', openPeople),
  peopleEmpty: createNewFleetScene(openPeople),
  memberActions: createScene('owner', '/fleet', openPeople, pressText('mei@example.com')),
  invite: createNewFleetScene(openPeople, press('recipients.invite')),
  settingsOwner: createScene('owner', '/fleet/settings'),
  settingsManager: createScene('manager', '/fleet/settings'),
  rename: createScene('owner', '/fleet/settings', press('fleet.settings.rename')),
  files: createScene('owner', '/fleet/files'),
  importGuide: createScene('owner', '/fleet/import'),
  importPreview: createScene('owner', '/fleet/import', chooseFile(GOOD_FILE)),
  importProblems: createScene('owner', '/fleet/import', chooseFile(BAD_FILE)),
  importRefused: createScene('owner', '/fleet/import', chooseFile('Nickname\nCafé', 'latin1')),
  importDone: createScene('owner', '/fleet/import', chooseFile(GOOD_FILE), ({ page, t }) =>
    page.getByRole('button', { name: t('fleet.import.confirm'), exact: true }).click(),
  ),
  driver: createScene('driver', '/fleet'),
  async driverWithoutVehicle({ open, server }) {
    await open('/fleet', await addFleetMember(server, await createFleetOwner(server)));
  },
} satisfies Scenes;
