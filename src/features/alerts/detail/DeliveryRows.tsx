import type { ReactElement } from 'react';

import type { Delivery } from '@/api';
import { TimelineRow } from '@/components';
import { useTranslation } from '@/locales';

import type { ShownAlert } from './useAlert';
import { useNow } from '../common/useNow';

const UNSENT_APPEARANCES = {
  sending: { icon: 'cellphone-arrow-down', state: 'pending' },
  failed: { icon: 'cellphone-remove', state: 'failed' },
  quiet_hours: { icon: 'weather-night', state: 'done' },
  no_devices: { icon: 'cellphone-off', state: 'done' },
} as const;

export function DeliveryRow({ state, deviceCount, sentAt }: Delivery): ReactElement {
  const { t, format } = useTranslation();
  if (state === 'sent') {
    return (
      <TimelineRow
        icon="cellphone-check"
        label={t('alerts.timeline.sent', { count: deviceCount })}
        time={sentAt ? format.time(sentAt) : undefined}
      />
    );
  }
  return (
    <TimelineRow
      {...UNSENT_APPEARANCES[state]}
      label={t(state === 'sending' ? 'alerts.timeline.sending' : 'alerts.timeline.notSent')}
      description={state === 'sending' ? undefined : t(`alerts.timeline.notSentReason.${state}`)}
    />
  );
}

function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

interface ReminderRowProps {
  alert: ShownAlert;
  nextReminderTime: number | undefined;
}

export function ReminderRow({ alert, nextReminderTime }: ReminderRowProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow(1000, nextReminderTime ?? 0);
  const { reminderCount: count, maxReminderCount: total } = alert;

  if (count === 0 && nextReminderTime === undefined) {
    if (alert.status !== 'new') return null;
    return <TimelineRow icon="alarm-off" label={t('alerts.timeline.remindersOff')} />;
  }

  const progress = total
    ? t('alerts.timeline.reminderProgress', { count, total })
    : t('alerts.timeline.reminderCount', { count });
  if (nextReminderTime === undefined) {
    return <TimelineRow icon="alarm-check" label={progress} />;
  }

  const remainingSeconds = Math.ceil((nextReminderTime - now) / 1000);
  const countdown = t(count === 0 ? 'alerts.timeline.firstIn' : 'alerts.timeline.nextIn', {
    time: formatCountdown(remainingSeconds),
  });
  return (
    <TimelineRow
      icon="alarm"
      label={count === 0 ? t('alerts.timeline.firstReminder') : progress}
      time={remainingSeconds > 0 ? countdown : t('alerts.timeline.due')}
    />
  );
}
