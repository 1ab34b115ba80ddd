import { deviceBilling } from '@/services/billing/device';
import { createStoreBilling } from '@/services/billing/storeBilling';

const ultimatePurchase = {
  receipt: 'token-1',
  productId: 'kerbnote_ultimate_monthly',
  isPending: false,
};

function createBilling(provider, overrides = {}) {
  const nativeModule = {
    getPurchases: async () => [],
    purchase: jest.fn(async () => ({ status: 'purchased', receipt: 'token-2' })),
    syncPurchases: async () => true,
    ...overrides,
  };
  const openUrl = jest.fn(async () => true);
  return {
    billing: createStoreBilling({ provider, nativeModule, openUrl }),
    nativeModule,
    openUrl,
  };
}

test('a build without the native module sells no plans', async () => {
  expect(await deviceBilling.getPlans()).toEqual([]);
});

test('a build without the native module reports a purchase as unavailable', async () => {
  expect(await deviceBilling.purchase('premium', 'account-1')).toEqual({ status: 'unavailable' });
});

test('getPlans returns the products that the store sells, lowest plan first', async () => {
  const { billing } = createBilling('app_store', {
    getProducts: async () => [
      { productId: 'kerbnote_business_monthly', price: '29,99 €' },
      { productId: 'kerbnote_premium_monthly', price: '3,99 €' },
    ],
  });

  expect(await billing.getPlans()).toEqual([
    { planId: 'premium', price: '3,99 €' },
    { planId: 'business', price: '29,99 €' },
  ]);
});

test('purchase names the account and returns the receipt', async () => {
  const { billing, nativeModule } = createBilling('app_store');

  const result = await billing.purchase('premium', 'account-1');

  expect(nativeModule.purchase).toHaveBeenCalledWith({
    productId: 'kerbnote_premium_monthly',
    accountId: 'account-1',
  });
  expect(result).toEqual({
    status: 'purchased',
    receipts: [{ billingProvider: 'app_store', receipt: 'token-2' }],
  });
});

test.each([
  ['business', false],
  ['premium', true],
])('changing from ultimate to %s on Google Play sets isDeferred=%s', async (planId, isDeferred) => {
  const { billing, nativeModule } = createBilling('google_play', {
    getPurchases: async () => [ultimatePurchase],
  });

  await billing.purchase(planId, 'account-1');

  expect(nativeModule.purchase.mock.calls[0][0].replacement).toEqual({
    receipt: 'token-1',
    productId: 'kerbnote_ultimate_monthly',
    isDeferred,
  });
});

test('purchase starts no second subscription while a payment is pending', async () => {
  const { billing, nativeModule } = createBilling('google_play', {
    getPurchases: async () => [{ ...ultimatePurchase, isPending: true }],
  });

  expect(await billing.purchase('premium', 'account-1')).toEqual({ status: 'pending' });
  expect(nativeModule.purchase).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled'])('purchase passes on the status %s', async (status) => {
  const { billing } = createBilling('app_store', { purchase: async () => ({ status }) });

  expect(await billing.purchase('premium', 'account-1')).toEqual({ status });
});

test('a store error makes the purchase unavailable', async () => {
  const { billing } = createBilling('google_play', {
    getPurchases: () => Promise.reject(new Error('responseCode=3')),
  });

  expect(await billing.purchase('premium', 'account-1')).toEqual({ status: 'unavailable' });
});

test('restore returns a current and unfinished purchase once', async () => {
  const { billing } = createBilling('app_store', {
    getPurchases: async () => [ultimatePurchase, ultimatePurchase],
  });

  expect(await billing.restore()).toEqual({
    status: 'purchased',
    receipts: [{ billingProvider: 'app_store', receipt: 'token-1' }],
  });
});

test('restore is cancelled when the user dismisses the store sign-in', async () => {
  const { billing } = createBilling('app_store', { syncPurchases: async () => false });

  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

test('subscription management opens the store that sold the subscription', async () => {
  const { billing, openUrl } = createBilling('google_play');

  await billing.openSubscriptionManagement('app_store');

  expect(openUrl).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});
