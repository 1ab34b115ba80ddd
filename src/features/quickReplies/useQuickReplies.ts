import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import { type QuickReply, useListQuickRepliesQuery, useReorderQuickRepliesMutation } from '@/api';
import { type QueryResult, useOptimisticData } from '@/components';
import { useTranslation } from '@/locales';

export const MAX_REPLY_COUNT = 10;

interface QuickRepliesState {
  query: QueryResult;
  replies: QuickReply[];
  moveReply: (fromIndex: number, toIndex: number) => void;
}

export function useQuickReplies(): QuickRepliesState {
  const { t } = useTranslation();
  const { query, saveChange } = useOptimisticData(useListQuickRepliesQuery());
  const [reorderReplies] = useReorderQuickRepliesMutation();
  const replies = query.data?.items ?? [];

  function moveReply(fromIndex: number, toIndex: number): void {
    const items = reorderItems(replies, fromIndex, toIndex);
    saveChange(
      (page) => ({ ...page, items }),
      () => reorderReplies({ quickReplyOrder: { ids: items.map(({ id }) => id) } }).unwrap(),
    );
    AccessibilityInfo.announceForAccessibility(
      t('quickReplies.moved', { position: toIndex + 1, total: items.length }),
    );
  }

  return { query, replies, moveReply };
}
