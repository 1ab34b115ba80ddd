import { shallowEqual } from 'react-redux';

import type { AlertStatus } from '@/api';
import { haptics } from '@/components';
import {
  type AlertAction,
  getExpectedStatus,
  queueAlertAction,
  type QueuedAction,
  selectIsAlertWaiting,
  selectQueuedActions,
  useAppDispatch,
  useAppSelector,
} from '@/store';

import type { ShownAlert } from './useAlert';

/** The alert as it will be once the server has accepted the queued actions. */
export interface AlertActions {
  status: AlertStatus;
  replyText: string | null;
  isBlocked: boolean;
  queuedActions: QueuedAction[];
  isWaiting: boolean;
  perform: (action: AlertAction) => void;
}

export function useAlertActions(alert: ShownAlert): AlertActions {
  const dispatch = useAppDispatch();
  const queuedActions = useAppSelector(
    (state) => selectQueuedActions(state).filter(({ alertId }) => alertId === alert.id),
    shallowEqual,
  );
  const lastReply = queuedActions.findLast((action) => action.type === 'reply');
  const lastBlockChange = queuedActions.findLast(
    ({ type }) => type === 'block' || type === 'unblock',
  );

  return {
    status: getExpectedStatus(alert, queuedActions),
    replyText: lastReply?.text ?? alert.replyText,
    isBlocked: lastBlockChange ? lastBlockChange.type === 'block' : (alert.isBlocked ?? false),
    queuedActions,
    isWaiting: useAppSelector((state) => selectIsAlertWaiting(state, alert.id)),
    perform(action) {
      haptics.success();
      dispatch(queueAlertAction(action));
    },
  };
}
