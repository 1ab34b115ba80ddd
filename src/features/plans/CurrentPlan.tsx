import type { ReactElement } from 'react';

import { type BillingStatus, useAccount } from '@/api';
import { Banner, IconDisc, Panel, Row } from '@/components';
import { PausedBanner } from '@/features/vehicles';
import { useTranslation } from '@/locales';
import { fixedColors } from '@/theme';

import { PLAN_STYLES } from './planStyles';

interface CurrentPlanProps {
  status: BillingStatus;
  onManage: () => void;
}

/** The account's plan, its next date, and anything about it that needs attention. */
export function CurrentPlan({
  status: { tier, subscription },
  onManage,
}: CurrentPlanProps): ReactElement {
  const { t, format } = useTranslation();
  const account = useAccount();
  const { icon, gradient } = PLAN_STYLES[tier];
  const date = subscription?.expiresAt ? format.date(subscription.expiresAt) : '';
  const paymentAction = { label: t('plans.action.manage'), onPress: onManage };

  function describeNextStep(): string | undefined {
    if (!subscription) return t('plans.status.free');
    if (subscription.status !== 'active') return undefined;
    const { renewalTier } = subscription;
    if (!renewalTier) return t('plans.status.ends', { date });
    return renewalTier === tier
      ? t('plans.status.renews', { date })
      : t('plans.status.changes', { date, tier: t(`common.tier.${renewalTier}`) });
  }

  return (
    <>
      <Panel>
        <Row
          accessible
          emphasis="bold"
          leading={
            <IconDisc icon={icon} color={fixedColors.white} background={gradient.stops[1]} />
          }
          label={t('plans.status.title', { tier: t(`common.tier.${tier}`) })}
          description={describeNextStep()}
        />
      </Panel>
      {subscription?.status === 'grace_period' && (
        <Banner
          tone="warning"
          icon="credit-card-outline"
          title={t('plans.gracePeriod.title')}
          message={t('plans.gracePeriod.message', { date })}
          action={paymentAction}
        />
      )}
      {subscription?.status === 'on_hold' && (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          title={t('plans.onHold.title', { tier: t(`common.tier.${subscription.tier}`) })}
          message={t('plans.onHold.message')}
          action={paymentAction}
        />
      )}
      {subscription?.status === 'pending' && (
        <Banner
          icon="clock-outline"
          title={t('plans.pending.title')}
          message={t('plans.pending.message')}
        />
      )}
      {account?.vehicleChoicePending && (
        <PausedBanner isOwner title={t('vehicles.paused.someTitle')} />
      )}
    </>
  );
}
