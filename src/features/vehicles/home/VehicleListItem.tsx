import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/api';
import { IconButton, ScalePressable } from '@/components';
import { useTranslation } from '@/locales';
import { selectQueuedAnswerCount, useAppSelector } from '@/store';
import { motion } from '@/theme';

import {
  getCardGradient,
  getCodeStatus,
  getSharingLabel,
  getUnreadLabel,
  VehicleCard,
} from '../common/VehicleCard';

interface VehicleListItemProps {
  vehicle: Vehicle;
  onOpenMenu: (vehicle: Vehicle) => void;
}

export const VehicleListItem = memo(function VehicleListItem({
  vehicle: savedVehicle,
  onOpenMenu,
}: VehicleListItemProps): ReactElement {
  const { t } = useTranslation();
  const answeredCount = useAppSelector((state) => selectQueuedAnswerCount(state, savedVehicle.id));
  const unreadCount = Math.max(0, savedVehicle.unreadCount - answeredCount);
  const vehicle = { ...savedVehicle, unreadCount };
  const labelParts = [
    vehicle.nickname,
    vehicle.plate,
    getSharingLabel(t, vehicle),
    getCodeStatus(t, vehicle),
    getUnreadLabel(t, vehicle),
  ];
  return (
    <View>
      <ScalePressable
        aria-label={labelParts.filter(Boolean).join(', ')}
        pressScale={motion.cardPressScale}
        onPress={() => router.push(`/vehicles/${vehicle.id}`)}
        onLongPress={() => onOpenMenu(vehicle)}
      >
        <VehicleCard vehicle={vehicle} hasMenu />
      </ScalePressable>
      {/* A sibling of the card: screen readers cannot reach a button inside a button. */}
      <IconButton
        icon="dots-vertical"
        label={t('vehicles.menu.open', { nickname: vehicle.nickname })}
        variant="plain"
        color={getCardGradient(vehicle).foreground}
        onPress={() => onOpenMenu(vehicle)}
        style={styles.menuButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  menuButton: { position: 'absolute', top: 14, right: 4 },
});
