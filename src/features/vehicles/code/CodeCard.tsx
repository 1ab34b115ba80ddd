import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/api';
import {
  Icon,
  QrTile,
  ScalePressable,
  showToast,
  Skeleton,
  SkeletonCard,
  SkeletonRows,
  Text,
} from '@/components';
import { useTranslation } from '@/locales';
import { radii, sizes, spacing } from '@/theme';

import { formatShortCode } from '../common/formatShortCode';
import { VehicleCardFrame } from '../common/VehicleCard';

const CARD_HEIGHT = 336;
const QR_SIZE = 208;

export function CodeSkeleton(): ReactElement {
  return (
    <>
      <SkeletonCard height={CARD_HEIGHT}>
        <View style={styles.skeleton}>
          <Skeleton width={QR_SIZE} height={QR_SIZE} radius={radii.tile} />
          <Skeleton width={140} height={20} />
        </View>
      </SkeletonCard>
      <Skeleton height={sizes.button} radius={radii.pill} />
      <SkeletonRows count={3} leadingSize={22} />
    </>
  );
}

export function CodeCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const shortCode = formatShortCode(vehicle.shortCode);

  async function copyShortCode(): Promise<void> {
    await setStringAsync(shortCode);
    showToast(t('vehicles.code.copied'));
  }

  return (
    <VehicleCardFrame
      vehicle={vehicle}
      accessory={
        vehicle.plate && (
          <Text variant="label" style={styles.plate}>
            {vehicle.plate}
          </Text>
        )
      }
    >
      <View style={styles.code}>
        <QrTile
          value={vehicle.qrUrl}
          size={QR_SIZE}
          label={t('vehicles.code.image', { nickname: vehicle.nickname })}
        />
        <ScalePressable
          aria-label={t('vehicles.code.copy', { shortCode })}
          onPress={copyShortCode}
          style={styles.copyButton}
        >
          <Text variant="code" maxFontSizeMultiplier={1.5} style={styles.shortCode}>
            {shortCode}
          </Text>
          <Icon name="content-copy" size={18} />
        </ScalePressable>
      </View>
    </VehicleCardFrame>
  );
}

const styles = StyleSheet.create({
  plate: { letterSpacing: 1 },
  code: { alignItems: 'center', gap: spacing.xs, marginBottom: -spacing.sm },
  skeleton: { alignItems: 'center', gap: spacing.lg },
  copyButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  shortCode: { fontSize: 20, letterSpacing: 2.5 },
});
