import type { BillingStatus, Plan } from '@/api';

export type PlanAction =
  | 'current'
  /** The selected plan starts when the paid period ends. */
  | 'scheduled'
  | 'upgrade'
  | 'downgrade'
  /** The free plan is reached by cancelling in the store. */
  | 'cancel'
  /** Only the store's subscription page can make the change. */
  | 'manage';

interface PlanActionOptions {
  /** In ascending order. */
  plans: Plan[];
  selectedIndex: number;
  status: BillingStatus;
  /** The `billingProvider` of this device's store. */
  deviceProvider: string;
}

/** Returns what the main button does for the selected plan. */
export function getPlanAction({
  plans,
  selectedIndex,
  status: { tier, subscription },
  deviceProvider,
}: PlanActionOptions): PlanAction {
  const currentIndex = plans.findIndex((plan) => plan.tier === tier);
  const isCurrent = selectedIndex === currentIndex;
  if (!subscription || subscription.status === 'pending') return isCurrent ? 'current' : 'upgrade';
  // A new purchase beside a suspended subscription could bill the user twice.
  if (subscription.status === 'on_hold') return isCurrent ? 'current' : 'manage';

  const renewalIndex = subscription.renewalTier
    ? plans.findIndex((plan) => plan.tier === subscription.renewalTier)
    : 0;
  if (selectedIndex === renewalIndex) return isCurrent ? 'current' : 'scheduled';
  if (isCurrent || subscription.billingProvider !== deviceProvider) return 'manage';
  if (selectedIndex === 0) return 'cancel';
  return selectedIndex > currentIndex ? 'upgrade' : 'downgrade';
}
