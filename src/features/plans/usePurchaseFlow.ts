import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type BillingStatus, getErrorCode, getErrorMessage, useAccount } from '@/api';
import { showToast } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import type { PlanId, PurchaseResult } from '@/services/billing/types';
import { useIsOnline } from '@/store';

import { useReceiptVerification } from './useReceiptVerification';

export interface PurchaseNotice {
  tone: 'info' | 'warning' | 'error';
  title?: string;
  message: string;
  /** The store has been paid, and the server does not have the purchase yet. */
  isUnverified?: boolean;
  /** The store is waiting for the payment, so the plan is not offered again. */
  isPending?: boolean;
}

type Operation = 'purchase' | 'restore';

export interface PurchaseFlow {
  operation: Operation | undefined;
  notice: PurchaseNotice | undefined;
  purchasePlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** Verifies the store's purchases again, without a prompt. */
  retryVerification: () => Promise<void>;
  clearNotice: () => void;
}

type Outcome = PurchaseNotice | void;

/** `status` is the account's current one: a notice lapses when the plan changes. */
export function usePurchaseFlow(status: BillingStatus | undefined): PurchaseFlow {
  const { t } = useTranslation();
  const { billing } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const verifyReceipts = useReceiptVerification();
  const [operation, setOperation] = useState<Operation>();
  const [result, setResult] = useState<{ notice: Outcome; planKey: string }>();
  const planKey = `${status?.tier} ${status?.subscription?.renewalTier}`;

  // The user may be returning from the store's subscription page, where the plan can change.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void billing.getReceipts().then(verifyReceipts);
    });
    return () => subscription.remove();
  }, [billing, verifyReceipts]);

  async function runOperation(name: Operation, run: () => Promise<Outcome>): Promise<void> {
    if (operation) return;
    if (!isOnline) {
      return setResult({ notice: { tone: 'error', message: t('plans.needsConnection') }, planKey });
    }
    setResult(undefined);
    setOperation(name);
    setResult({ notice: await run(), planKey });
    setOperation(undefined);
  }

  function describeIncomplete(storeStatus: PurchaseResult['status']): PurchaseNotice {
    if (storeStatus === 'pending') {
      return {
        tone: 'info',
        title: t('plans.pending.title'),
        message: t('plans.pending.message'),
        isPending: true,
      };
    }
    return storeStatus === 'cancelled'
      ? { tone: 'info', message: t('plans.cancelled') }
      : { tone: 'error', message: t('plans.unavailable.failed') };
  }

  function describeUnverified(error: unknown): PurchaseNotice {
    const code = getErrorCode(error);
    if (code === 'subscription_in_use' || code === 'receipt_invalid') {
      return { tone: 'error', message: getErrorMessage(error) };
    }
    const title = t('plans.unverified.title');
    return { tone: 'warning', title, message: t('plans.unverified.message'), isUnverified: true };
  }

  async function purchasePlan(planId: PlanId): Promise<Outcome> {
    // A purchase replaces the store's current subscription, which may be another account's plan.
    const { error } = await verifyReceipts(await billing.getReceipts());
    if (!account || (error && getErrorCode(error) !== 'receipt_invalid')) {
      return { tone: 'error', message: getErrorMessage(error) };
    }
    const purchase = await billing.purchase(planId, account.id);
    if (purchase.status !== 'purchased') return describeIncomplete(purchase.status);
    const verification = await verifyReceipts(purchase.receipts);
    if (!verification.status) return describeUnverified(verification.error);
    const tier = t(`common.tier.${planId}`);
    if (verification.status.tier === planId) return showToast(t('plans.started', { tier }));
    if (verification.status.subscription?.renewalTier === planId) {
      return showToast(t('plans.scheduled', { tier }));
    }
    return describeIncomplete('pending');
  }

  async function restorePurchases(): Promise<Outcome> {
    const restoration = await billing.restore();
    if (restoration.status === 'cancelled') return;
    if (restoration.status !== 'purchased') return describeIncomplete(restoration.status);
    const { status: restored, error } = await verifyReceipts(restoration.receipts);
    if (restored?.subscription) return showToast(t('plans.restore.done'));
    return error
      ? { tone: 'error', message: getErrorMessage(error) }
      : { tone: 'info', message: t('plans.restore.nothing') };
  }

  async function retryVerification(): Promise<Outcome> {
    const { error } = await verifyReceipts(await billing.getReceipts());
    if (error) return describeUnverified(error);
  }

  return {
    operation,
    notice: (result?.planKey === planKey && result.notice) || undefined,
    purchasePlan: (planId) => runOperation('purchase', () => purchasePlan(planId)),
    restorePurchases: () => runOperation('restore', restorePurchases),
    retryVerification: () => runOperation('purchase', retryVerification),
    clearNotice: () => setResult(undefined),
  };
}
