import { isSameDay } from 'date-fns/isSameDay';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type ListRenderItemInfo, View } from 'react-native';

import { type Alert, type AlertFilter, getErrorMessage } from '@/api';
import {
  Banner,
  ListScreen,
  PanelSlice,
  SectionTitle,
  Skeleton,
  SkeletonRows,
  StatusMessage,
} from '@/components';
import { PushPermissionBanner } from '@/features/notifications';
import { useTranslation } from '@/locales';

import { EmptyInbox } from './EmptyInbox';
import { InboxFilters } from './InboxFilters';
import { useInbox } from './useInbox';
import { AlertRow } from '../common/AlertRow';
import { useNow } from '../common/useNow';

const DAY_TITLE_REFRESH_INTERVAL_MS = 60_000;

function isOnSameDay(alert: Alert, neighbour: Alert | undefined): boolean {
  return neighbour !== undefined && isSameDay(alert.createdAt, neighbour.createdAt);
}

export function InboxScreen(): ReactElement {
  const { t, format } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const [filter, setFilter] = useState<AlertFilter>({ vehicleId });
  const { query, alerts, isLoadingMore, pageError, loadMore } = useInbox(filter);
  const isFiltered = Boolean(filter.vehicleId ?? filter.status);
  const isInboxEmpty = !isFiltered && query.data !== undefined && alerts.length === 0;
  const now = useNow(DAY_TITLE_REFRESH_INTERVAL_MS);

  function renderAlert({ item: alert, index }: ListRenderItemInfo<Alert>): ReactElement {
    const startsDay = !isOnSameDay(alert, alerts[index - 1]);
    return (
      <View>
        {startsDay && (
          <SectionTitle title={format.day(alert.createdAt, now)} isFirst={index === 0} />
        )}
        <PanelSlice isFirst={startsDay} isLast={!isOnSameDay(alert, alerts[index + 1])}>
          <AlertRow alert={alert} timeFormat="time" />
        </PanelSlice>
      </View>
    );
  }

  return (
    <ListScreen
      title={t('alerts.inbox.title')}
      toolbar={!isInboxEmpty && <InboxFilters filter={filter} onChange={setFilter} />}
      query={query}
      data={alerts}
      keyExtractor={(alert) => alert.id}
      renderItem={renderAlert}
      onEndReached={loadMore}
      isLoadingMore={isLoadingMore}
      listHeader={<PushPermissionBanner />}
      listFooter={
        pageError !== undefined && (
          <Banner
            tone="error"
            message={getErrorMessage(pageError)}
            action={{ label: t('common.retry'), onPress: loadMore }}
          />
        )
      }
      skeleton={
        <>
          <Skeleton width={72} height={14} />
          <SkeletonRows count={5} />
        </>
      }
      empty={
        isFiltered ? (
          <StatusMessage
            icon="filter-variant-remove"
            title={t('alerts.inbox.noMatch.title')}
            message={t('alerts.inbox.noMatch.message')}
            action={{
              label: t('alerts.inbox.noMatch.action'),
              variant: 'secondary',
              onPress: () => setFilter({}),
            }}
          />
        ) : (
          <EmptyInbox />
        )
      }
    />
  );
}
