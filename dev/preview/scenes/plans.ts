import type { Subscription, Tier } from '@/api/generated';

import type { FakeBilling } from '../../fakeBilling';
import type { SceneContext, Scenes } from '../screenshots/scene';

interface PlansOptions {
  tier?: Tier;
  outcome?: FakeBilling['outcome'];
  /** A store state that the dev store never produces. */
  subscription?: Partial<Subscription>;
}

async function openPlans(
  { open, page, server }: SceneContext,
  { tier, outcome = 'purchased', subscription }: PlansOptions = {},
): Promise<void> {
  await page.addInitScript((value) => localStorage.setItem('billingOutcome', value), outcome);
  if (subscription) {
    await page.route(`${server.url}/billing`, async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      json.subscription = { billingProvider: 'dev', ...json.subscription, ...subscription };
      await route.fulfill({ response, json });
    });
  }
  await open('/plans', await server.createAccount({ tier }));
}

async function buyPremium({ page, t }: SceneContext): Promise<void> {
  await page.getByRole('button', { name: t('plans.action.upgrade', { tier: 'Premium' }) }).click();
}

async function openAfterDowngrade(
  { open, server }: SceneContext,
  tier: Tier,
  path = '/plans/active-vehicles',
): Promise<void> {
  const account = await server.createAccount({ tier: 'ultimate' });
  await account.addVehicle({ nickname: 'Blue hatch', colour: 'blue', plate: 'AB12 CDE' });
  await account.addVehicle({ nickname: 'Camper', colour: 'green' });
  await account.addVehicle({ nickname: 'Work van', colour: 'orange', plate: 'KX70 VAN' });
  await account.addVehicle({ nickname: 'Grandma’s very old convertible', colour: 'yellow' });
  await server.setTier(account, tier);
  await open(path, account);
}

export default {
  free: (context) => openPlans(context),
  premium: (context) => openPlans(context, { tier: 'premium' }),
  business: (context) => openPlans(context, { tier: 'business' }),
  async links(context) {
    await openPlans(context, { tier: 'premium' });
    await context.page.getByText(context.t('plans.renewalTerms')).scrollIntoViewIfNeeded();
  },
  async loading(context) {
    await context.stallRequests('/billing');
    await openPlans(context);
  },
  async error(context) {
    await context.failRequests('/billing');
    await openPlans(context);
  },
  unavailable: (context) => openPlans(context, { outcome: 'unavailable' }),
  async purchased(context) {
    await openPlans(context);
    await buyPremium(context);
  },
  async pending(context) {
    await openPlans(context, { outcome: 'pending' });
    await buyPremium(context);
  },
  async cancelled(context) {
    await openPlans(context, { outcome: 'cancelled' });
    await buyPremium(context);
  },
  async unverified(context) {
    await context.failRequests('/billing/verify');
    await openPlans(context);
    await buyPremium(context);
  },
  async offline(context) {
    await openPlans(context);
    await context.goOffline();
    await buyPremium(context);
  },
  async downgradeDialog(context) {
    const { page, t } = context;
    await openPlans(context, { tier: 'ultimate' });
    await page.getByRole('radio', { name: 'Premium' }).click();
    await page
      .getByRole('button', { name: t('plans.action.downgrade', { tier: 'Premium' }) })
      .click();
  },
  downgradeScheduled: (context) =>
    openPlans(context, { tier: 'ultimate', subscription: { renewalTier: 'premium' } }),
  gracePeriod: (context) =>
    openPlans(context, { tier: 'premium', subscription: { status: 'grace_period' } }),
  onHold: (context) => openPlans(context, { subscription: { status: 'on_hold', tier: 'premium' } }),
  otherStore: (context) =>
    openPlans(context, { tier: 'premium', subscription: { billingProvider: 'app_store' } }),
  downgraded: (context) => openAfterDowngrade(context, 'free', '/plans'),
  activeVehiclesFree: (context) => openAfterDowngrade(context, 'free'),
  activeVehiclesPremium: (context) => openAfterDowngrade(context, 'premium'),
  activeVehiclesNonePaused: (context) => openAfterDowngrade(context, 'ultimate'),
} satisfies Scenes;
