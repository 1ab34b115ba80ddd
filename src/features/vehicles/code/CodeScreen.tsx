import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useEntitlements, type Vehicle } from '@/api';
import { Banner, Button, IconButton, LinkRow, Panel, Screen } from '@/components';
import { LinkedStickers } from '@/features/linkSticker';
import { PushPermissionBanner, TestAlertRow } from '@/features/notifications';
import { useTranslation } from '@/locales';

import { CodeCard, CodeSkeleton } from './CodeCard';
import { RegenerateRow } from './RegenerateRow';
import { useMaximumBrightness } from './useMaximumBrightness';
import { PausedBanner } from '../common/PausedBanner';
import { VehicleLoader } from '../common/VehicleLoader';

function CodeActions({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { id, active, canManage } = vehicle;
  const isOwner = vehicle.role === 'owner';
  const ownEntitlements = useEntitlements();
  // A manager uses the features of the fleet's plan, which has them all.
  const entitlements = isOwner ? ownEntitlements : undefined;
  return (
    <>
      {canManage && (
        <Panel>
          {isOwner && active && (
            <LinkRow
              icon="sticker-outline"
              label={t('orders.design.title')}
              badge={entitlements?.stickerOrders === false ? t('common.tier.premium') : undefined}
              onPress={() => router.push(`/vehicles/${id}/order`)}
            />
          )}
          {active && <TestAlertRow vehicleId={id} />}
          <RegenerateRow vehicleId={id} />
        </Panel>
      )}
      <Panel>
        <LinkRow
          icon="bell-outline"
          label={t('vehicles.menu.showAlerts')}
          onPress={() => router.push(`/alerts?vehicleId=${id}`)}
        />
        {canManage && (
          <>
            <LinkRow
              icon="chart-bar"
              label={t('analytics.title')}
              badge={entitlements?.analytics === false ? t('common.tier.ultimate') : undefined}
              onPress={() => router.push(`/analytics?vehicleId=${id}`)}
            />
            <LinkRow
              icon="palette-outline"
              label={t('pageTheme.title')}
              badge={entitlements?.pageThemes === false ? t('common.tier.ultimate') : undefined}
              onPress={() => router.push(`/page-theme?vehicleId=${id}`)}
            />
          </>
        )}
      </Panel>
      {canManage ? (
        <LinkedStickers vehicleId={id} />
      ) : (
        <Banner message={t('vehicles.code.readOnly')} />
      )}
    </>
  );
}

export function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('vehicles.code.title');
  useMaximumBrightness();
  return (
    <VehicleLoader title={title} skeleton={<CodeSkeleton />}>
      {(vehicle, refetch) => (
        <Screen
          title={title}
          onRefresh={refetch}
          actions={
            vehicle.canManage && (
              <IconButton
                icon="pencil-outline"
                label={t('vehicles.edit')}
                onPress={() => router.push(`/vehicles/${vehicle.id}/edit`)}
              />
            )
          }
        >
          {!vehicle.active && (
            <PausedBanner title={t('vehicles.paused.title')} isOwner={vehicle.role === 'owner'} />
          )}
          <CodeCard vehicle={vehicle} />
          <Button
            icon="file-download-outline"
            label={t('vehicles.code.download')}
            onPress={() => router.push(`/vehicles/${vehicle.id}/pdf`)}
          />
          <PushPermissionBanner />
          <CodeActions vehicle={vehicle} />
        </Screen>
      )}
    </VehicleLoader>
  );
}
