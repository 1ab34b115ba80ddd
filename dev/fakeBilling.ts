import type { Billing, PurchaseResult, StorePlan, StoreReceipt } from '@/services/billing/types';

const PROVIDER = 'dev';
const FAILED_OUTCOMES = ['pending', 'cancelled', 'unavailable'] as const;
const PLANS: StorePlan[] = [
  { planId: 'premium', price: '£3.99' },
  { planId: 'ultimate', price: '£6.99' },
  { planId: 'business', price: '£29.99' },
];

export interface FakeBilling extends Billing {
  /** The answer to the next purchase. "unavailable" also empties the price list. */
  outcome: PurchaseResult['status'];
  /** Completes a purchase outside the app, as an approved pending payment does. */
  deliverPurchase(tier: string): void;
}

/** A store whose receipt is a tier name, which only the dev server accepts. */
export function createFakeBilling(outcomeName?: string): FakeBilling {
  const listeners = new Set<() => void>();
  let receipts: StoreReceipt[] = [];
  // Only unfinished receipts are listed at launch, so another test login keeps its own tier.
  let isFinished = true;

  function recordPurchase(tier: string) {
    receipts = [{ billingProvider: PROVIDER, receipt: tier }];
    isFinished = false;
  }

  const billing: FakeBilling = {
    provider: PROVIDER,
    outcome: FAILED_OUTCOMES.find((outcome) => outcome === outcomeName) ?? 'purchased',
    getPlans: async () => (billing.outcome === 'unavailable' ? [] : PLANS),
    async purchase(planId) {
      if (billing.outcome !== 'purchased') {
        return { status: billing.outcome };
      }
      recordPurchase(planId);
      return { status: 'purchased', receipts };
    },
    restore: async () =>
      billing.outcome === 'purchased'
        ? { status: 'purchased', receipts }
        : { status: billing.outcome },
    getReceipts: async () => (isFinished ? [] : receipts),
    async finishPurchase() {
      isFinished = true;
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    // There is no store page to open, so managing a subscription cancels it.
    openSubscriptionManagement: async () => billing.deliverPurchase('free'),
    deliverPurchase(tier) {
      recordPurchase(tier);
      listeners.forEach((listener) => listener());
    },
  };
  return billing;
}
