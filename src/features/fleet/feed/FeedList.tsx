import type { ReactElement } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';

import { type FleetAlert, useGetFleetSummaryQuery } from '@/api';
import {
  Banner,
  PanelSlice,
  QueryList,
  SectionTitle,
  SkeletonRows,
  StatusMessage,
} from '@/components';
import { AlertRow } from '@/features/alerts';
import { useTranslation } from '@/locales';

import { SummaryCards, SummarySkeleton } from './SummaryCards';
import type { ConsoleNavigation, FeedFilter } from '../common/filters';
import { useFleetAlerts } from '../common/fleetLists';
import { type FleetProps, openFleetPage } from '../common/FleetScope';
import { NoMatches } from '../common/NoMatches';
import { SetupCard } from '../common/SetupCard';

interface FeedListProps extends FleetProps, ConsoleNavigation {
  filter: FeedFilter;
}

export function FeedList({ fleet, filter, ...navigation }: FeedListProps): ReactElement {
  const { t, format } = useTranslation();
  const summaryQuery = useGetFleetSummaryQuery({ fleetId: fleet.id });
  const summary = summaryQuery.data;
  const list = useFleetAlerts({
    fleetId: fleet.id,
    status: filter.status,
    category: filter.category,
    vehicleId: filter.vehicle?.id,
    driverId: filter.driver?.id,
  });

  function getSectionTitle(alert: FleetAlert | undefined): string | undefined {
    if (!alert) return undefined;
    return alert.isOpenEmergency ? t('fleet.feed.emergencies') : format.day(alert.createdAt);
  }

  function renderAlert({ item: alert, index }: ListRenderItemInfo<FleetAlert>): ReactElement {
    const title = getSectionTitle(alert);
    const isFirst = title !== getSectionTitle(list.data[index - 1]);
    return (
      <View>
        {isFirst && title && <SectionTitle title={title} isFirst={index === 0} />}
        <PanelSlice isFirst={isFirst} isLast={title !== getSectionTitle(list.data[index + 1])}>
          <AlertRow
            alert={alert}
            detail={alert.driverName ?? undefined}
            timeFormat={alert.isOpenEmergency ? 'dateTime' : 'time'}
          />
        </PanelSlice>
      </View>
    );
  }

  function renderEmptyState(): ReactElement {
    if (Object.values(filter).some(Boolean)) {
      return <NoMatches onClear={() => navigation.onShowAlerts({})} />;
    }
    if (summary?.vehicleCount === 0) return <SetupCard fleet={fleet} />;
    return (
      <StatusMessage
        icon="bell-check-outline"
        iconColor="success"
        title={t('alerts.inbox.empty.title')}
        message={t('fleet.feed.empty')}
        action={{
          label: t('fleet.files.print'),
          icon: 'printer-outline',
          variant: 'secondary',
          onPress: () => openFleetPage('files', fleet),
        }}
      />
    );
  }

  return (
    <QueryList
      {...list}
      renderItem={renderAlert}
      onRefresh={() => Promise.all([list.query.refetch(), summaryQuery.refetch()])}
      listHeader={
        summary &&
        summary.vehicleCount > 0 && (
          <>
            {!fleet.isNamed && (
              <Banner
                icon="pencil-outline"
                message={t('fleet.feed.unnamed')}
                action={{
                  label: t('fleet.feed.nameFleet'),
                  onPress: () => openFleetPage('settings', fleet),
                }}
              />
            )}
            <SummaryCards summary={summary} {...navigation} />
          </>
        )
      }
      skeleton={
        <>
          {!summary && <SummarySkeleton />}
          <SkeletonRows count={5} />
        </>
      }
      empty={renderEmptyState()}
    />
  );
}
