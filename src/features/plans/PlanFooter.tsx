import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BillingStatus, Plan } from '@/api';
import { Banner, Button, ConfirmDialog, Icon, Text } from '@/components';
import { useTranslation } from '@/locales';
import type { StorePlan } from '@/services/billing/types';
import { useIsOnline } from '@/store';
import { sizes, spacing } from '@/theme';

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

  function renderAction(): ReactElement {
    if (notice?.isUnverified) {
      return <Button label={t('common.retry')} icon="refresh" onPress={flow.retryVerification} />;
    }
    const label = t(`plans.action.${action}`, { tier, date });
    if (action === 'current' || action === 'scheduled') {
      return (
        <View style={styles.statement}>
          <Icon name={action === 'current' ? 'check-circle' : 'calendar-clock'} color="success" />
          <Text variant="bodyMedium" style={styles.label}>
            {label}
          </Text>
        </View>
      );
    }
    const hasNoPrice = isPurchase && !storePlan;
    return (
      <Button
        label={hasNoPrice && !isOnline ? t('plans.action.offline') : label}
        variant={action === 'upgrade' ? 'primary' : 'secondary'}
        loading={flow.operation === 'purchase'}
        disabled={hasNoPrice || (isPurchase && notice?.isPending)}
        onPress={needsConfirmation ? () => setIsConfirming(true) : applyAction}
      />
    );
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
      {renderAction()}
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

const styles = StyleSheet.create({
  statement: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
