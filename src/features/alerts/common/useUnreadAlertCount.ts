import { useGetUnreadCountQuery } from '@/api';
import { selectQueuedAnswerCount, useAppSelector } from '@/store';

/** Counts the new alerts, less those answered on this phone. Undefined until it first loads. */
export function useUnreadAlertCount(): number | undefined {
  const { data } = useGetUnreadCountQuery();
  const answerCount = useAppSelector(selectQueuedAnswerCount);
  return data && Math.max(data.count - answerCount, 0);
}
