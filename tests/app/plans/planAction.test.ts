import { getPlanAction } from '@/features/plans/planAction';

const plans = ['free', 'premium', 'ultimate', 'business'].map((tier) => ({ tier }));

function listActions(tier, subscription) {
  const status = { tier, subscription: { billingProvider: 'app_store', ...subscription } };
  return plans.map((_, selectedIndex) =>
    getPlanAction({ plans, selectedIndex, status, deviceProvider: 'app_store' }),
  );
}

test('a renewing subscription can be cancelled, downgraded or upgraded', () => {
  const actions = listActions('ultimate', { status: 'active', renewalTier: 'ultimate' });

  expect(actions).toEqual(['cancel', 'downgrade', 'current', 'upgrade']);
});

test('a scheduled downgrade is undone in the store', () => {
  const actions = listActions('ultimate', { status: 'active', renewalTier: 'premium' });

  expect(actions).toEqual(['cancel', 'scheduled', 'manage', 'upgrade']);
});

test('a cancelled subscription has the free plan scheduled', () => {
  const actions = listActions('ultimate', { status: 'active', renewalTier: null });

  expect(actions).toEqual(['scheduled', 'downgrade', 'manage', 'upgrade']);
});

test('a subscription on hold offers no second purchase', () => {
  const actions = listActions('free', { status: 'on_hold', renewalTier: 'premium' });

  expect(actions).toEqual(['current', 'manage', 'manage', 'manage']);
});
