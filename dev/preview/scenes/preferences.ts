import type { Tier } from '@/api/generated';

import type { SceneContext, Scenes } from '../screenshots/scene';

const QUIET_WEEKNIGHTS = { quietStart: '22:00', quietEnd: '07:00', quietDays: [1, 2, 3, 4, 5] };

async function openPreferences({ open, server }: SceneContext, tier: Tier): Promise<void> {
  const account = await server.createAccount({ tier });
  await account.addVehicle();
  if (tier !== 'free') await account.request('PATCH', '/preferences', QUIET_WEEKNIGHTS);
  await open('/preferences', account);
}

async function openAutoReplySheet(context: SceneContext, tier: Tier): Promise<void> {
  await openPreferences(context, tier);
  await context.page.getByText(context.t('common.autoReplyPreset.will_check_soon')).click();
}

export default {
  free: (context) => openPreferences(context, 'free'),
  premium: (context) => openPreferences(context, 'premium'),
  async categories(context) {
    await openPreferences(context, 'ultimate');
    await context.page.getByLabel(context.t('common.category.bad_parking')).click();
    await context.page.getByText(context.t('preferences.categories.footer')).hover();
  },
  async timePicker(context) {
    await openPreferences(context, 'premium');
    await context.page.getByText('22:00').click();
  },
  autoReplyPresets: (context) => openAutoReplySheet(context, 'premium'),
  async autoReplyRefused(context) {
    const { page, t } = context;
    await openAutoReplySheet(context, 'ultimate');
    await page.getByText(t('preferences.autoReply.custom')).click();
    await page.getByRole('textbox').fill('Ring me on 07700 900123');
    await page.getByRole('button', { name: t('common.save') }).click();
  },
  async sirenSilenced(context) {
    await context.page.addInitScript(() =>
      localStorage.setItem('pushPermission', '{"sirenRestriction":"doNotDisturb"}'),
    );
    await openPreferences(context, 'free');
  },
  async offline(context) {
    await openPreferences(context, 'premium');
    await context.goOffline();
    await context.page.getByRole('switch').first().click();
  },
  async loading(context) {
    await context.stallRequests('/preferences');
    await openPreferences(context, 'free');
  },
  async error(context) {
    await context.failRequests('/preferences');
    await openPreferences(context, 'free');
  },
} satisfies Scenes;
