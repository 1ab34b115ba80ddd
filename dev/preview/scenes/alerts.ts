import type { AlertCategory, AlertDetail, Tier } from '@/api/generated';
import type { TranslationKey } from '@/locales';

import type { DevAccount } from '../../tools/devClient';
import type { Scene, SceneContext, Scenes } from '../screenshots/scene';

type Fixture = { account: DevAccount; path: string };

async function pressButtons({ page, t }: SceneContext, ...keys: TranslationKey[]): Promise<void> {
  for (const key of keys) {
    await page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  }
}

async function openSeededInbox({ open, server }: SceneContext): Promise<void> {
  await open('/alerts', await server.signIn('ultimate@example.com', 'kerbnote-dev'));
}

async function createAlert(
  { server }: SceneContext,
  category: AlertCategory,
  { tier, nickname = 'Blue hatch' }: { tier?: Tier; nickname?: string } = {},
): Promise<Fixture> {
  const account = await server.createAccount({ tier });
  for (const deviceId of [`${account.user.id}-1`, `${account.user.id}-2`]) {
    await account.request('POST', '/devices', { deviceId, platform: 'ios', pushToken: deviceId });
  }
  await server.sendAlert(await account.addVehicle({ nickname }), category);
  const [alert] = await account.listAlerts();
  return { account, path: `/alerts/${alert.id}` };
}

/** Shows states that would otherwise need the clock, which every scene shares, to be moved. */
function createDetailScene(category: AlertCategory, fields: Partial<AlertDetail>): Scene {
  return async (context) => {
    const { account, path } = await createAlert(context, category);
    await context.page.route(context.server.url + path, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
    await context.open(path, account);
  };
}

function createActionScene(category: AlertCategory, ...keys: TranslationKey[]): Scene {
  return async (context) => {
    const { account, path } = await createAlert(context, category);
    await context.open(path, account);
    await pressButtons(context, ...keys);
  };
}

function createUnloadedScene(
  breakRequests: 'stallRequests' | 'failRequests',
  screen: 'inbox' | 'detail',
): Scene {
  return async (context) => {
    const { account, path } = await createAlert(context, 'flat_tyre');
    await context[breakRequests]('/alerts');
    await context.open(screen === 'inbox' ? '/alerts' : path, account);
  };
}

const NOT_SENT = { deviceCount: 0, sentAt: null };
const BLOCK_KEYS = ['common.moreActions', 'alerts.block.action'] as const;

export default {
  inbox: openSeededInbox,
  async 'inbox-empty'({ open, server }) {
    await open('/alerts', await server.createAccount());
  },
  async 'inbox-empty-with-vehicle'({ open, server }) {
    const account = await server.createAccount();
    await account.addVehicle();
    await open('/alerts', account);
  },
  async 'inbox-vehicle-filter'(context) {
    await openSeededInbox(context);
    await pressButtons(context, 'alerts.inbox.allVehicles');
  },
  async 'inbox-no-match'(context) {
    await context.open('/alerts', (await createAlert(context, 'flat_tyre')).account);
    await context.page.getByRole('radio', { name: context.t('alerts.status.resolved') }).click();
  },
  async 'inbox-offline'(context) {
    await openSeededInbox(context);
    await context.goOffline();
    await pressButtons(context, 'common.category.emergency');
    await pressButtons(context, 'alerts.detail.acknowledge', 'common.back');
  },
  'inbox-loading': createUnloadedScene('stallRequests', 'inbox'),
  'inbox-error': createUnloadedScene('failRequests', 'inbox'),

  detail: createDetailScene('emergency', { reminderCount: 1 }),
  'detail-replied': createActionScene('headlights_on', 'common.replyPreset.on_my_way'),
  'detail-resolved': createActionScene(
    'window_open',
    'alerts.detail.acknowledge',
    'common.replyPreset.thank_you',
    'alerts.detail.resolve',
  ),
  'detail-repeated': createDetailScene('bad_parking', {
    repeatedFlag: true,
    autoReplied: true,
    autoReplyText: 'Thanks, I’ll check soon',
    delivery: { state: 'quiet_hours', ...NOT_SENT },
  }),
  'detail-expired': createDetailScene('flat_tyre', {
    status: 'expired',
    delivery: { state: 'failed', ...NOT_SENT },
  }),
  async 'detail-longest-text'(context) {
    const nickname = 'Grandmother’s wonderful Morris';
    const options = { tier: 'ultimate', nickname } as const;
    const { account, path } = await createAlert(context, 'vehicle_damage', options);
    const text =
      'Thank you so much. I am in a meeting on the fourth floor and will come down in about twenty minutes.';
    await account.request('POST', '/quick-replies', { text });
    await context.open(path, account);
  },
  async 'detail-offline'(context) {
    await createActionScene('emergency')(context);
    await context.goOffline();
    await pressButtons(context, 'alerts.detail.acknowledge');
  },
  'detail-menu': createActionScene('bad_parking', 'common.moreActions'),
  'detail-block-dialog': createActionScene('bad_parking', ...BLOCK_KEYS),
  'detail-blocked': createActionScene('alarm_sounding', ...BLOCK_KEYS, 'alerts.block.confirm'),
  async 'detail-missing'(context) {
    const { path } = await createAlert(context, 'door_open');
    await context.open(path, await context.server.createAccount());
  },
  'detail-loading': createUnloadedScene('stallRequests', 'detail'),
  'detail-error': createUnloadedScene('failRequests', 'detail'),
} satisfies Scenes;
