import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FleetSummary } from '@/api';
import {
  GradientCard,
  Icon,
  type IconName,
  ScalePressable,
  SkeletonTile,
  Text,
  useHasLargeText,
} from '@/components';
import { useTranslation } from '@/locales';
import { type GradientName, gradients, motion, spacing } from '@/theme';

import type { ConsoleNavigation } from '../common/filters';

/** The server stops counting here. */
const MAX_OPEN_ALERT_COUNT = 1000;
const CARD_HEIGHT = 112;

interface CountCardProps {
  count: string;
  label: string;
  detail: string;
  icon: IconName;
  colour: GradientName;
  onPress: () => void;
}

function CountCard({ count, label, detail, icon, colour, onPress }: CountCardProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ScalePressable
      aria-label={`${count} ${label}, ${detail}`}
      pressScale={motion.cardPressScale}
      style={hasLargeText ? styles.wideCell : styles.cell}
      onPress={onPress}
    >
      <GradientCard gradient={gradients[colour]} style={styles.card}>
        <View style={styles.countRow}>
          <Text variant="title">{count}</Text>
          <Icon name={icon} size={26} />
        </View>
        <Text variant="bodyMedium">{label}</Text>
        <Text variant="secondary">{detail}</Text>
      </GradientCard>
    </ScalePressable>
  );
}

export function SummarySkeleton(): ReactElement {
  return (
    <View style={styles.cards}>
      <View style={styles.cell}>
        <SkeletonTile height={CARD_HEIGHT} />
      </View>
      <View style={styles.cell}>
        <SkeletonTile height={CARD_HEIGHT} />
      </View>
    </View>
  );
}

export function SummaryCards({
  summary: { openAlertCount, openEmergencyCount, unassignedVehicleCount, vehicleCount },
  onShowAlerts,
  onShowVehicles,
}: { summary: FleetSummary } & ConsoleNavigation): ReactElement {
  const { t, format } = useTranslation();
  const calmColour = openAlertCount > 0 ? 'orange' : 'green';
  return (
    <View style={styles.cards}>
      <CountCard
        count={
          openAlertCount < MAX_OPEN_ALERT_COUNT
            ? format.number(openAlertCount)
            : `${MAX_OPEN_ALERT_COUNT - 1}+`
        }
        label={t('fleet.summary.openAlerts', { count: openAlertCount })}
        detail={
          openEmergencyCount > 0
            ? t('fleet.summary.emergencies', { count: openEmergencyCount })
            : t('fleet.summary.noEmergencies')
        }
        icon={openEmergencyCount > 0 ? 'alarm-light' : 'bell-outline'}
        colour={openEmergencyCount > 0 ? 'red' : calmColour}
        onPress={() => onShowAlerts({ status: 'open' })}
      />
      <CountCard
        count={format.number(unassignedVehicleCount)}
        label={t('fleet.summary.unassigned')}
        detail={t('fleet.summary.ofVehicles', {
          count: vehicleCount,
          total: format.number(vehicleCount),
        })}
        icon="steering"
        colour="blue"
        onPress={() => onShowVehicles({ unassigned: unassignedVehicleCount > 0 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flex: 1 },
  wideCell: { width: '100%' },
  card: { flexGrow: 1, minHeight: CARD_HEIGHT, padding: spacing.lg, gap: 0 },
  countRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
