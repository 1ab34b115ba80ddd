/** The paid plans, from the lowest to the highest. */
export const PLAN_IDS = ['premium', 'ultimate', 'business'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

export interface StorePlan {
  planId: PlanId;
  /** The monthly price, formatted by the store. */
  price: string;
}

/** The body of `POST /billing/verify`. */
export interface StoreReceipt {
  billingProvider: string;
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipts: StoreReceipt[] }
  | { status: 'pending' | 'cancelled' | 'unavailable' };

/** The device's app store. No method rejects: a store error is "unavailable" or an empty list. */
export interface Billing {
  /** The `billingProvider` of this store's receipts. */
  provider: string;
  /** The plans on sale. Empty when the store is unavailable. */
  getPlans(): Promise<StorePlan[]>;
  /** Buys `planId` for `accountId`, replacing the store account's current plan. */
  purchase(planId: PlanId, accountId: string): Promise<PurchaseResult>;
  /** Like `getReceipts`, but refreshes the store's list first, which can prompt for a sign-in. */
  restore(): Promise<PurchaseResult>;
  /** The store account's current, pending and unfinished purchases. Never prompts. */
  getReceipts(): Promise<StoreReceipt[]>;
  /** Tells the store that the server has recorded `receipt`. */
  finishPurchase(receipt: StoreReceipt): Promise<void>;
  /** Reports purchases made outside `purchase`. Returns the function that unsubscribes. */
  addPurchaseListener(listener: () => void): () => void;
  /** Opens the page on which a subscription bought from `provider` is changed or cancelled. */
  openSubscriptionManagement(provider: string): Promise<void>;
}
