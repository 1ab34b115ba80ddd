import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGetAnalyticsQuery } from '@/api';
import { EmptyCard, LockedFeature, QueryState, Screen, Section } from '@/components';
import { VehicleScope, type VehicleScreenProps } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { AnalyticsSkeleton } from './AnalyticsSkeleton';
import { CategoryBreakdown } from './CategoryBreakdown';
import { DayChart } from './DayChart';
import { TotalsCard } from './TotalsCard';

function VehicleAnalytics({ vehicle, frame }: VehicleScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetAnalyticsQuery({ vehicleId: vehicle.id });
  return (
    <Screen {...frame} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<AnalyticsSkeleton />}>
        {(analytics) =>
          analytics.scanCount + analytics.alertCount === 0 ? (
            <EmptyCard
              icon="chart-bar"
              title={t('analytics.empty.title')}
              message={t('analytics.empty.message')}
              action={{
                label: t('vehicles.menu.showCode'),
                onPress: () => router.push(`/vehicles/${vehicle.id}`),
              }}
            />
          ) : (
            <>
              <TotalsCard analytics={analytics} colour={vehicle.colour} />
              <DayChart days={analytics.days} />
              <Section title={t('analytics.categories.title')} footer={t('analytics.exclusions')}>
                <CategoryBreakdown analytics={analytics} />
              </Section>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VehicleScope
      title={t('analytics.title')}
      feature="analytics"
      emptyMessage={t('analytics.pitch.message')}
      skeleton={<AnalyticsSkeleton />}
      lockedContent={
        <LockedFeature
          tier="ultimate"
          icon="chart-bar"
          title={t('analytics.pitch.title')}
          message={t('analytics.pitch.message')}
        />
      }
      renderScreen={(props) => <VehicleAnalytics {...props} />}
    />
  );
}
