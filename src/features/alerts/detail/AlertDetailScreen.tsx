import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  Banner,
  Button,
  QueryState,
  Screen,
  SkeletonCard,
  SkeletonRows,
  StatusMessage,
  useIsShortWindow,
} from '@/components';
import { useTranslation } from '@/locales';

import { AlertCard } from './AlertCard';
import { AlertMenu } from './AlertMenu';
import { AlertTimeline } from './AlertTimeline';
import { QuickReplies } from './QuickReplies';
import { type ShownAlert, useAlert } from './useAlert';
import { useAlertActions } from './useAlertActions';

interface LoadedAlertProps {
  alert: ShownAlert;
  nextReminderTime: number | undefined;
  onRefresh: () => unknown;
}

function LoadedAlertScreen({ alert, nextReminderTime, onRefresh }: LoadedAlertProps): ReactElement {
  const { t } = useTranslation();
  const actions = useAlertActions(alert);
  const { status } = actions;
  const alertId = alert.id;
  const isShortWindow = useIsShortWindow();
  const quickReplies = (status === 'new' || status === 'acknowledged') && (
    <QuickReplies alert={alert} actions={actions} />
  );

  function changeStatus(type: 'acknowledge' | 'resolve'): void {
    actions.perform({ type, alertId });
    // The pressed button disappears, so a screen reader has nothing else to report.
    AccessibilityInfo.announceForAccessibility(t(`alerts.timeline.${type}.self`));
  }

  return (
    <Screen
      title={t('alerts.detail.title')}
      actions={<AlertMenu alert={alert} actions={actions} />}
      onRefresh={onRefresh}
      footer={
        status !== 'resolved' && (
          <>
            {status === 'new' && (
              <Button
                label={t('alerts.detail.acknowledge')}
                onPress={() => changeStatus('acknowledge')}
              />
            )}
            <Button
              label={t('alerts.detail.resolve')}
              variant={status === 'new' ? 'secondary' : 'primary'}
              onPress={() => changeStatus('resolve')}
            />
          </>
        )
      }
    >
      <AlertCard alert={alert} status={status} />
      {actions.isWaiting && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title={t('alerts.badge.waiting')}
          message={t(
            alert.nextReminderAt && status !== 'new'
              ? 'alerts.detail.waitingWithReminders'
              : 'alerts.detail.waiting',
          )}
        />
      )}
      {actions.isBlocked && (
        <Banner
          icon="cancel"
          title={t('alerts.block.doneTitle')}
          message={t('alerts.block.doneMessage')}
          action={{
            label: t('alerts.block.undo'),
            onPress: () => actions.perform({ type: 'unblock', alertId }),
          }}
        />
      )}
      {isShortWindow && quickReplies}
      <AlertTimeline alert={alert} actions={actions} nextReminderTime={nextReminderTime} />
      {!isShortWindow && quickReplies}
    </Screen>
  );
}

export function AlertDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAlert(id);

  if (query.data) {
    return (
      <LoadedAlertScreen
        alert={query.data}
        nextReminderTime={query.nextReminderTime}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen title={t('alerts.detail.title')}>
      {query.isMissing ? (
        <StatusMessage
          icon="bell-off-outline"
          title={t('alerts.detail.missing.title')}
          message={t('alerts.detail.missing.message')}
          action={{
            label: t('alerts.detail.missing.action'),
            onPress: () => router.dismissTo('/alerts'),
          }}
        />
      ) : (
        <QueryState
          query={query}
          skeleton={
            <>
              <SkeletonCard height={144} />
              <SkeletonRows count={3} leadingSize={22} />
            </>
          }
        >
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
