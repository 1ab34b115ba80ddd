import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Analytics, Vehicle } from '@/api';
import { GradientCard, Icon, Text } from '@/components';
import { useTranslation } from '@/locales';
import { getVehicleGradient, spacing } from '@/theme';

interface TotalsCardProps {
  analytics: Analytics;
  colour: Vehicle['colour'];
}

export function TotalsCard({ analytics, colour }: TotalsCardProps): ReactElement {
  const { t, format } = useTranslation();
  const totals = [
    { series: 'scans', icon: 'qrcode-scan', count: analytics.scanCount },
    { series: 'alerts', icon: 'bell-outline', count: analytics.alertCount },
  ] as const;
  return (
    <GradientCard gradient={getVehicleGradient(colour)}>
      <Text variant="label" role="heading">
        {t('analytics.period', { count: analytics.days.length })}
      </Text>
      <View style={styles.totals}>
        {totals.map(({ series, icon, count }) => (
          <View
            key={series}
            accessible
            aria-label={t(`analytics.${series}.count`, { count, total: format.number(count) })}
            style={styles.total}
          >
            <Text variant="title">{format.number(count)}</Text>
            <View style={styles.caption}>
              <Icon name={icon} size={16} />
              <Text variant="secondary">{t(`analytics.${series}.label`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  total: { flexGrow: 1, minWidth: '40%' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
