import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';

import type { Actor } from '@/api';
import { type IconName, Panel, TimelineRow } from '@/components';
import { useTranslation } from '@/locales';
import { selectUserId, useAppSelector } from '@/store';

import { DeliveryRow, ReminderRow } from './DeliveryRows';
import type { ShownAlert } from './useAlert';
import type { AlertActions } from './useAlertActions';

type AnswerType = 'acknowledge' | 'reply' | 'resolve';

const ANSWER_ICONS: Record<AnswerType, IconName> = {
  acknowledge: 'eye-check-outline',
  reply: 'message-reply-text-outline',
  resolve: 'check-circle-outline',
};

interface AlertTimelineProps {
  alert: ShownAlert;
  actions: AlertActions;
  nextReminderTime: number | undefined;
}

export function AlertTimeline({
  alert,
  actions,
  nextReminderTime,
}: AlertTimelineProps): ReactElement {
  const { t, format } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const quote = (text: string | null): string | undefined =>
    text ? t('alerts.timeline.quote', { text }) : undefined;

  function renderAnswer(
    type: AnswerType,
    time: string | null,
    actor?: Actor | null,
  ): ReactElement | null {
    const isQueued = actions.queuedActions.some((action) => action.type === type);
    const row = {
      icon: ANSWER_ICONS[type],
      description: type === 'reply' ? quote(actions.replyText) : undefined,
    };
    // A later reply replaces the earlier one; the other answers happen once.
    if (isQueued && (!time || type === 'reply')) {
      return (
        <TimelineRow
          {...row}
          state="pending"
          label={t(`alerts.timeline.${type}.self`)}
          time={t(actions.isWaiting ? 'alerts.timeline.waiting' : 'alerts.timeline.submitting')}
        />
      );
    }
    if (!time) return null;
    const subject = !actor ? 'unknown' : actor.id === userId ? 'self' : 'other';
    return (
      <TimelineRow
        {...row}
        label={t(`alerts.timeline.${type}.${subject}`, { name: actor?.name ?? '' })}
        time={isSameDay(time, alert.createdAt) ? format.time(time) : format.dateTime(time)}
      />
    );
  }

  // Replying or resolving also acknowledges, which needs no row of its own.
  const isAcknowledgementImplied = [alert.repliedAt, alert.resolvedAt].includes(
    alert.acknowledgedAt ?? '',
  );
  return (
    <Panel>
      {alert.isTest ? (
        <TimelineRow
          icon="flask-outline"
          label={t('alerts.timeline.testStarted')}
          time={format.time(alert.createdAt)}
        />
      ) : (
        <TimelineRow
          icon="qrcode-scan"
          label={t('alerts.timeline.scanned')}
          time={t('alerts.timeline.about', {
            time: format.time(alert.scannedAt ?? alert.createdAt),
          })}
        />
      )}
      {alert.delivery && <DeliveryRow {...alert.delivery} />}
      {alert.autoReplied && (
        <TimelineRow
          icon="message-flash-outline"
          label={t('alerts.timeline.autoReply')}
          description={quote(alert.autoReplyText)}
          time={format.time(alert.createdAt)}
        />
      )}
      {alert.category === 'emergency' && (
        <ReminderRow key={nextReminderTime} alert={alert} nextReminderTime={nextReminderTime} />
      )}
      {alert.status === 'expired' && (
        <TimelineRow icon="timer-sand-complete" label={t('alerts.timeline.expired')} />
      )}
      {!isAcknowledgementImplied &&
        renderAnswer('acknowledge', alert.acknowledgedAt, alert.acknowledgedBy)}
      {renderAnswer('reply', alert.repliedAt, alert.repliedBy)}
      {renderAnswer('resolve', alert.resolvedAt, alert.resolvedBy)}
    </Panel>
  );
}
