import { router } from 'expo-router';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import type { Alert } from '@/api';
import { Badge, CategoryIcon, Row } from '@/components';
import { useTranslation } from '@/locales';
import {
  getExpectedStatus,
  selectIsAlertWaiting,
  selectQueuedActions,
  useAppSelector,
} from '@/store';

import { useNow } from './useNow';

const TIME_REFRESH_INTERVAL_MS = 30_000;
const RELATIVE_TIME_DURATION_MS = 3_600_000;

interface AlertRowProps {
  alert: Alert;
  /** Follows the vehicle's name, such as the driver. */
  detail?: string;
  /** `time` leaves out the date, for rows under a day heading. */
  timeFormat?: 'time' | 'dateTime';
}

function AlertRowContent({ alert, detail, timeFormat = 'dateTime' }: AlertRowProps): ReactElement {
  const { t, format } = useTranslation();
  const status = useAppSelector((state) => getExpectedStatus(alert, selectQueuedActions(state)));
  const isWaiting = useAppSelector((state) => selectIsAlertWaiting(state, alert.id));
  const relativeUntil = Date.parse(alert.createdAt) + RELATIVE_TIME_DURATION_MS;
  const now = useNow(TIME_REFRESH_INTERVAL_MS, relativeUntil);

  const time =
    timeFormat === 'time' && now >= relativeUntil
      ? format.time(alert.createdAt)
      : format.relative(alert.createdAt, now);
  const label = t(`common.category.${alert.category}`);
  const facts = [alert.vehicleNickname, detail, time].filter(Boolean);
  const statusLabel = t(`alerts.status.${status}`);
  const badges: ComponentProps<typeof Badge>[] = [];
  if (alert.repeatedFlag) {
    badges.push({ icon: 'repeat', tone: 'warning', label: t('alerts.badge.repeated') });
  }
  if (alert.isTest) badges.push({ icon: 'flask-outline', label: t('alerts.badge.test') });
  if (isWaiting) badges.push({ icon: 'cloud-upload-outline', label: t('alerts.badge.waiting') });

  return (
    <Row
      label={label}
      description={facts.join(' · ')}
      aria-label={[label, ...facts, statusLabel, ...badges.map((badge) => badge.label)].join(', ')}
      emphasis={status === 'new' ? 'bold' : 'medium'}
      keepsLeading
      leading={<CategoryIcon category={alert.category} />}
      accessory={<Badge label={statusLabel} tone={status === 'new' ? 'primary' : 'neutral'} />}
      onPress={() => router.push(`/alerts/${alert.id}`)}
    >
      {badges.length > 0 && badges.map((badge) => <Badge key={badge.icon} {...badge} />)}
    </Row>
  );
}

// A refetch that shifts the list replaces every object, so alerts are compared by value.
export const AlertRow = memo(
  AlertRowContent,
  ({ alert: previousAlert, ...previousProps }, { alert, ...props }) =>
    shallowEqual(previousAlert, alert) && shallowEqual(previousProps, props),
);
