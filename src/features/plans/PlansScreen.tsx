import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type BillingStatus, type Plan, useGetBillingStatusQuery, useListPlansQuery } from '@/api';
import { Banner, QueryState, Screen, SkeletonRows } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import { useIsOnline } from '@/store';

import { CurrentPlan } from './CurrentPlan';
import { getPlanAction } from './planAction';
import { PlanBenefits } from './PlanBenefits';
import { PlanFooter } from './PlanFooter';
import { PlanTiles, PlanTilesSkeleton } from './PlanTiles';
import { SubscriptionLinks } from './SubscriptionLinks';
import { usePurchaseFlow } from './usePurchaseFlow';
import { useStorePrices } from './useStorePrices';

export function PlansScreen(): ReactElement {
  const { t } = useTranslation();
  const plansQuery = useListPlansQuery();
  const statusQuery = useGetBillingStatusQuery();
  const refetch = () => Promise.all([plansQuery.refetch(), statusQuery.refetch()]);

  if (plansQuery.data && statusQuery.data) {
    return <Plans plans={plansQuery.data.items} status={statusQuery.data} onRefresh={refetch} />;
  }
  const query = {
    error: plansQuery.error ?? statusQuery.error,
    isFetching: plansQuery.isFetching || statusQuery.isFetching,
    refetch,
  };
  const skeleton = (
    <>
      <SkeletonRows count={1} />
      <PlanTilesSkeleton />
      <SkeletonRows leadingSize={40} />
    </>
  );
  return (
    <Screen title={t('plans.title')}>
      <QueryState query={query} skeleton={skeleton}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

interface PlansProps {
  plans: Plan[];
  status: BillingStatus;
  onRefresh: () => Promise<unknown>;
}

function Plans({ plans, status, onRefresh }: PlansProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const { storePlans, reloadPrices } = useStorePrices();
  const flow = usePurchaseFlow(status);
  const { tier: linkedTier } = useLocalSearchParams<{ tier?: string }>();
  // A locked feature links to the plan that includes it. Otherwise the next plan up is selected.
  const [selectedIndex, setSelectedIndex] = useState(() => {
    const tiers: string[] = plans.map(({ tier }) => tier);
    const nextIndex = Math.min(tiers.indexOf(status.tier) + 1, tiers.length - 1);
    return Math.max(tiers.indexOf(linkedTier ?? ''), nextIndex);
  });
  const plan = plans[selectedIndex];
  const subscriptionProvider = status.subscription?.billingProvider;

  function manageSubscription(): void {
    void billing.openSubscriptionManagement(subscriptionProvider ?? billing.provider);
  }

  return (
    <Screen
      title={t('plans.title')}
      onRefresh={() => Promise.all([onRefresh(), reloadPrices()])}
      footer={
        <PlanFooter
          plan={plan}
          storePlan={storePlans?.find(({ planId }) => planId === plan.tier)}
          action={getPlanAction({ plans, selectedIndex, status, deviceProvider: billing.provider })}
          status={status}
          flow={flow}
          onManage={manageSubscription}
        />
      }
    >
      <CurrentPlan status={status} onManage={manageSubscription} />
      {subscriptionProvider && subscriptionProvider !== billing.provider && (
        <Banner icon="store-outline" message={t('plans.otherStore')} />
      )}
      {isOnline && storePlans?.length === 0 && (
        <Banner
          tone="warning"
          icon="store-off-outline"
          title={t('plans.unavailable.title')}
          message={t('plans.unavailable.message')}
          action={{ label: t('common.retry'), onPress: reloadPrices }}
        />
      )}
      <PlanTiles
        plans={plans}
        storePlans={storePlans}
        currentTier={status.tier}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <PlanBenefits plan={plan} previousPlan={plans[selectedIndex - 1]} />
      <SubscriptionLinks
        flow={flow}
        onManage={status.subscription ? manageSubscription : undefined}
      />
    </Screen>
  );
}
