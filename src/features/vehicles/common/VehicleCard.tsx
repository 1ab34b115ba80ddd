import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/api';
import { Badge, Decoration, GradientCard, Icon, IconDisc, QrTile, Text } from '@/components';
import { type Translate, useTranslation } from '@/locales';
import { fixedColors, getVehicleGradient, type Gradient, radii, spacing } from '@/theme';

export const VEHICLE_CARD_HEIGHT = 200;
export const QR_TILE_SIZE = 72;
/** The server stops counting here. */
const MAX_UNREAD_COUNT = 100;

/** A saved vehicle, or the values of a form before it has a code. */
export type VehicleSummary = Pick<Vehicle, 'nickname' | 'plate' | 'colour'> & Partial<Vehicle>;

export function getCardGradient({ active, colour }: VehicleSummary): Gradient {
  return getVehicleGradient(active === false ? 'grey' : colour);
}

export function getCodeStatus(t: Translate, { qrUrl, active }: VehicleSummary): string {
  if (!qrUrl) return t('vehicles.card.pending');
  return t(active ? 'vehicles.card.active' : 'vehicles.card.paused');
}

export function getSharingLabel(
  t: Translate,
  { role, ownerName }: VehicleSummary,
): string | undefined {
  return role && role !== 'owner'
    ? t(`vehicles.card.role.${role}`, { name: ownerName })
    : undefined;
}

export function getUnreadLabel(
  t: Translate,
  { unreadCount = 0 }: VehicleSummary,
): string | undefined {
  if (unreadCount === 0) return undefined;
  const total = unreadCount >= MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT - 1}+` : unreadCount;
  return t('vehicles.card.unread', { count: unreadCount, total });
}

interface VehicleCardFrameProps {
  vehicle: VehicleSummary;
  /** At the end of the nickname's row, or below it when it does not fit. */
  accessory?: ReactNode;
  /** Leaves the top corner free for a menu button drawn over the card. */
  hasMenu?: boolean;
  children: ReactNode;
}

export function VehicleCardFrame({
  vehicle,
  accessory,
  hasMenu,
  children,
}: VehicleCardFrameProps): ReactElement {
  const { t } = useTranslation();
  const sharingLabel = getSharingLabel(t, vehicle);
  const gradient = getCardGradient(vehicle);
  const isPaused = vehicle.active === false;
  return (
    <GradientCard gradient={gradient} style={styles.card}>
      <View style={styles.header}>
        <Decoration>
          <IconDisc
            icon={isPaused ? 'pause' : 'car-side'}
            size={40}
            color={gradient.stops[0]}
            background={gradient.foreground}
          />
        </Decoration>
        <View style={styles.titles}>
          <View style={styles.grow}>
            <Text variant="heading">{vehicle.nickname}</Text>
            {sharingLabel && <Text variant="secondary">{sharingLabel}</Text>}
          </View>
          {accessory}
        </View>
        {hasMenu && <View style={styles.menuSpace} />}
      </View>
      {children}
    </GradientCard>
  );
}

type VehicleCardProps = Pick<VehicleCardFrameProps, 'vehicle' | 'hasMenu'>;

export function VehicleCard({ vehicle, hasMenu }: VehicleCardProps): ReactElement {
  const { t } = useTranslation();
  const { plate, qrUrl, active } = vehicle;
  const unreadLabel = getUnreadLabel(t, vehicle);
  return (
    <VehicleCardFrame
      vehicle={vehicle}
      hasMenu={hasMenu}
      accessory={unreadLabel && <Badge tone="onCardAlert" icon="bell" label={unreadLabel} />}
    >
      <View style={styles.footer}>
        <View style={[styles.grow, styles.details]}>
          {plate ? <Text variant="code">{plate}</Text> : null}
          <View style={styles.status}>
            <Icon
              name={!qrUrl ? 'clock-outline' : active ? 'check-circle' : 'bell-off'}
              size={16}
            />
            <Text variant="secondary" style={styles.grow}>
              {getCodeStatus(t, vehicle)}
            </Text>
          </View>
        </View>
        {qrUrl && active ? (
          <QrTile value={qrUrl} size={QR_TILE_SIZE} />
        ) : (
          <View style={styles.emptyTile}>
            <Icon name="qrcode" size={44} />
          </View>
        )}
      </View>
    </VehicleCardFrame>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: VEHICLE_CARD_HEIGHT, justifyContent: 'space-between' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
  },
  menuSpace: { width: spacing.xl },
  grow: { flexGrow: 1, flexShrink: 1 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  details: { gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  emptyTile: {
    width: QR_TILE_SIZE,
    height: QR_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: fixedColors.cardShade,
    opacity: 0.7,
  },
});
