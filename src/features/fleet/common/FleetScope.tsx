import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { type Fleet, useListFleetsQuery } from '@/api';
import { LockedFeature, QueryState, Screen } from '@/components';
import { useTranslation } from '@/locales';

export interface FleetProps {
  fleet: Fleet;
}

export function openFleetPage(
  page: 'files' | 'import' | 'new-vehicle' | 'settings',
  fleet: Fleet,
): void {
  router.push(`/fleet/${page}?fleetId=${fleet.id}`);
}

export function LockedFleet(): ReactElement {
  const { t } = useTranslation();
  return (
    <LockedFeature
      tier="business"
      icon="van-utility"
      tileIcons={['steering', 'bell-ring-outline', 'table-arrow-up', 'printer-outline']}
      title={t('fleet.locked.title')}
      message={t('fleet.locked.message')}
    />
  );
}

interface FleetScopeProps {
  title: string;
  component: ComponentType<FleetProps>;
  /** Replaces the locked screen for a user who manages no fleet. */
  fallback?: ReactNode;
}

/** Renders `component` for the route's `fleetId`, or else the first fleet that the user manages. */
export function FleetScope({ title, component: Content, fallback }: FleetScopeProps): ReactNode {
  const { fleetId } = useLocalSearchParams<{ fleetId?: string }>();
  const query = useListFleetsQuery();
  const fleets = query.data?.items;
  const fleet = fleetId ? fleets?.find(({ id }) => id === fleetId) : fleets?.[0];

  if (fleet) return <Content key={fleet.id} fleet={fleet} />;
  if (fleets && fallback) return fallback;
  return (
    <Screen title={title} onRefresh={query.refetch}>
      <QueryState query={query}>{() => <LockedFleet />}</QueryState>
    </Screen>
  );
}
