import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Analytics } from '@/api';
import { CategoryIcon, Panel, PanelRow, Row, Text } from '@/components';
import { useTranslation } from '@/locales';
import { radii, spacing, useTheme } from '@/theme';

export function CategoryBreakdown({ analytics }: { analytics: Analytics }): ReactElement {
  const { t, format } = useTranslation();
  const { colors } = useTheme();
  return (
    <Panel>
      {analytics.categories.length === 0 && (
        <Row icon="check-circle-outline" label={t('analytics.categories.empty')} />
      )}
      {analytics.categories.map(({ category, alertCount: count }) => {
        const name = t(`common.category.${category}`);
        const total = format.number(count);
        const width = `${(100 * count) / analytics.alertCount}%` as const;
        return (
          <PanelRow
            key={category}
            accessible
            aria-label={`${name}, ${t('analytics.alerts.count', { count, total })}`}
          >
            <CategoryIcon category={category} size={36} />
            <View style={styles.body}>
              <View style={styles.labels}>
                <Text style={styles.name}>{name}</Text>
                <Text variant="bodyMedium">{total}</Text>
              </View>
              <View style={[styles.track, { backgroundColor: colors.fill }]}>
                <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
              </View>
            </View>
          </PanelRow>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1 },
  track: { borderRadius: radii.pill },
  bar: { height: 6, minWidth: 6, borderRadius: radii.pill },
});
