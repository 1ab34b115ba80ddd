import { type Billing, PLAN_IDS, type PlanId, type PurchaseResult } from './types';
import type {
  NativePurchase,
  NativePurchaseRequest,
  StoreBillingModule,
} from '../../../modules/store-billing/types';

const MANAGEMENT_URLS: Record<string, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

const PRODUCT_IDS = PLAN_IDS.map(getProductId);
const UNAVAILABLE: PurchaseResult = { status: 'unavailable' };

interface StoreBillingOptions {
  provider: 'app_store' | 'google_play';
  /** Null in a build that does not link the module. */
  nativeModule: StoreBillingModule | null;
  openUrl(url: string): Promise<unknown>;
}

export function createStoreBilling({
  provider,
  nativeModule,
  openUrl,
}: StoreBillingOptions): Billing {
  async function callStore<T>(call: (store: StoreBillingModule) => Promise<T>, fallback: T) {
    return nativeModule ? call(nativeModule).catch(() => fallback) : fallback;
  }

  async function queryReceipts(store: StoreBillingModule) {
    // StoreKit lists a purchase twice while it is both current and unfinished.
    const receipts = new Set((await store.getPurchases()).map(({ receipt }) => receipt));
    return [...receipts].map((receipt) => ({ billingProvider: provider, receipt }));
  }

  return {
    provider,

    getPlans: () =>
      callStore(async (store) => {
        const products = await store.getProducts(PRODUCT_IDS);
        return PLAN_IDS.flatMap((planId) => {
          const product = products.find(({ productId }) => productId === getProductId(planId));
          return product ? [{ planId, price: product.price }] : [];
        });
      }, []),

    purchase: (planId, accountId) =>
      callStore<PurchaseResult>(async (store) => {
        const productId = getProductId(planId);
        const purchases = provider === 'google_play' ? await store.getPurchases() : [];
        // A second purchase beside an unpaid one would bill the user for two subscriptions.
        if (purchases.some(({ isPending }) => isPending)) {
          return { status: 'pending' };
        }
        const replacement = findReplacement(purchases, productId);
        const result = await store.purchase({ productId, accountId, replacement });
        if (result.status !== 'purchased') {
          return result;
        }
        return {
          status: 'purchased',
          receipts: [{ billingProvider: provider, receipt: result.receipt }],
        };
      }, UNAVAILABLE),

    restore: () =>
      callStore<PurchaseResult>(async (store) => {
        const isSynced = await store.syncPurchases();
        return isSynced
          ? { status: 'purchased', receipts: await queryReceipts(store) }
          : { status: 'cancelled' };
      }, UNAVAILABLE),

    getReceipts: () => callStore(queryReceipts, []),

    finishPurchase: ({ receipt }) => callStore((store) => store.finishPurchase(receipt), undefined),

    addPurchaseListener(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },

    async openSubscriptionManagement(subscriptionProvider) {
      await openUrl(MANAGEMENT_URLS[subscriptionProvider]).catch(() => undefined);
    },
  };
}

function getProductId(planId: PlanId): string {
  return `kerbnote_${planId}_monthly`;
}

/** An upgrade starts at once; a downgrade waits for the end of the period already paid for. */
function findReplacement(
  purchases: NativePurchase[],
  newProductId: string,
): NativePurchaseRequest['replacement'] {
  const current = purchases.find(({ productId }) => productId !== newProductId);
  if (!current) {
    return undefined;
  }
  const isDeferred = PRODUCT_IDS.indexOf(newProductId) < PRODUCT_IDS.indexOf(current.productId);
  return { receipt: current.receipt, productId: current.productId, isDeferred };
}
