import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Alert, AlertStatus } from '@/api';
import { Badge, CategoryIcon, GradientCard, Text, useHasLargeText } from '@/components';
import { useTranslation } from '@/locales';
import { categoryStyles, spacing } from '@/theme';

interface AlertCardProps {
  alert: Alert;
  status: AlertStatus;
}

export function AlertCard({ alert, status }: AlertCardProps): ReactElement {
  const { t, format } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { category, createdAt } = alert;
  const time = isToday(createdAt) ? format.time(createdAt) : format.dateTime(createdAt);

  return (
    <GradientCard gradient={categoryStyles[category].gradient}>
      <View style={styles.top}>
        {!hasLargeText && <CategoryIcon category={category} size={52} inverted />}
        <View style={styles.summary}>
          <View style={styles.titles}>
            <Text variant="heading" role="heading">
              {t(`common.category.${category}`)}
            </Text>
            <Text>{`${alert.vehicleNickname} · ${time}`}</Text>
          </View>
          <Badge
            label={t(`alerts.status.${status}`)}
            tone={status === 'new' ? 'onCardAlert' : 'onCard'}
          />
        </View>
      </View>
      <Text>
        {t(alert.isTest ? 'alerts.detail.testMessage' : `common.categoryMessage.${category}`)}
      </Text>
      {alert.repeatedFlag && (
        <View style={styles.repeated}>
          <Badge icon="repeat" tone="onCard" label={t('alerts.badge.repeated')} />
          <Text variant="secondary">{t('alerts.detail.repeatedMessage')}</Text>
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  repeated: { alignItems: 'flex-start', gap: spacing.xs },
});
