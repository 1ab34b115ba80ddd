import { type ReactElement, useState } from 'react';

import type { BillingStatus, Plan } from '@/api';
import { Banner, Button, ConfirmDialog } from '@/components';
import { useTranslation } from '@/locales';
import type { StorePlan } from '@/services/billing/types';
import { useIsOnline } from '@/store';

import type { PlanAction } from './planAction';
import type { PurchaseFlow } from './usePurchaseFlow';

interface PlanFooterProps {
  plan: Plan;
  /** Undefined when the store has no price for the plan. */
  storePlan: StorePlan | undefined;
  action: PlanAction;
  status: BillingStatus;
  flow: PurchaseFlow;
  onManage: () => void;
}

/** The outcome of the last purchase, and the main button for the selected plan. */
export function PlanFooter({
  plan,
  storePlan,
  action,
  status,
  flow,
  onManage,
}: PlanFooterProps): ReactElement {
  const { t, format } = useTranslation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { notice } = flow;
  const tier = t(`common.tier.${plan.tier}`);
  const expiresAt = status.subscription?.expiresAt;
  const date = expiresAt ? format.date(expiresAt) : '';
  const isPurchase = action === 'upgrade' || action === 'downgrade';
  const needsConfirmation = action === 'downgrade' || action === 'cancel';

  function applyAction(): void {
    setIsConfirming(false);
    if (!isPurchase) onManage();
    else if (storePlan) void flow.purchasePlan(storePlan.planId);
  }

  return (
    <>
      {notice && (
        <Banner
          tone={notice.tone}
          title={notice.title}
          message={notice.message}
          onDismiss={flow.clearNotice}
        />
      )}
      {notice?.isUnverified ? (
        <Button label={t('common.retry')} icon="refresh" onPress={flow.retryVerification} />
      ) : (
        <Button
          label={
            isPurchase && !storePlan && !isOnline
              ? t('plans.action.offline')
              : t(`plans.action.${action}`, { tier, date })
          }
          variant={action === 'upgrade' ? 'primary' : 'secondary'}
          loading={flow.operation === 'purchase'}
          disabled={action === 'current' || action === 'scheduled' || (isPurchase && !storePlan)}
          onPress={needsConfirmation ? () => setIsConfirming(true) : applyAction}
        />
      )}
      <ConfirmDialog
        visible={isConfirming}
        icon="swap-vertical"
        title={t('plans.downgrade.title', { tier })}
        message={[
          t('plans.downgrade.timing', { tier: t(`common.tier.${status.tier}`), date }),
          t('plans.downgrade.vehicles', { count: plan.entitlements.vehicleLimit ?? 0 }),
          t('plans.downgrade.kept'),
        ].join(' ')}
        confirmLabel={t(action === 'cancel' ? 'plans.downgrade.openStore' : 'common.continue')}
        cancelLabel={t('plans.downgrade.keep')}
        onConfirm={applyAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
