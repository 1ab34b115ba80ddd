import { cloneElement, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { QuickReply } from '@/api';
import {
  haptics,
  Icon,
  Panel,
  PanelRow,
  Row,
  SectionTitle,
  Skeleton,
  Text,
  useContentPadding,
  useRefreshControl,
} from '@/components';
import { useTranslation } from '@/locales';
import { spacing } from '@/theme';

import { MAX_REPLY_COUNT } from './useQuickReplies';

const LONG_PRESS_DELAY_MS = 200;

function ReplyCard({ text, onPress }: { text: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  return (
    <View style={styles.card}>
      <Panel>
        <Row
          icon="drag-horizontal-variant"
          label={text}
          aria-label={text}
          accessibilityHint={t('quickReplies.rowHint')}
          trailing={<Icon name="dots-vertical" />}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onLongPress={() => {
            haptics.impact();
            startDrag();
          }}
          onPress={onPress}
        />
      </Panel>
    </View>
  );
}

export function ReplyListSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={96} height={14} />
      <View>
        {[60, 45, 70, 50].map((percentage) => (
          <View key={percentage} style={styles.card}>
            <Panel>
              <PanelRow>
                <Skeleton width={22} height={10} />
                <Skeleton width={`${percentage}%`} height={14} />
              </PanelRow>
            </Panel>
          </View>
        ))}
      </View>
    </>
  );
}

interface ReplyListProps {
  replies: QuickReply[];
  onMove: (fromIndex: number, toIndex: number) => void;
  onSelect: (reply: QuickReply) => void;
  onRefresh: () => unknown;
}

export function ReplyList({ replies, onMove, onSelect, onRefresh }: ReplyListProps): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding({ footer: true });
  const refreshControl = useRefreshControl(onRefresh);
  // On Android, a drag and pull to refresh would otherwise claim each other's gesture.
  const [isDragging, setIsDragging] = useState(false);
  const panGesture = useMemo(
    () => Gesture.Pan().activateAfterLongPress(LONG_PRESS_DELAY_MS + 20),
    [],
  );
  const isFull = replies.length >= MAX_REPLY_COUNT;

  return (
    <ReorderableList
      data={replies}
      keyExtractor={(reply) => reply.id}
      renderItem={({ item }) => <ReplyCard text={item.text} onPress={() => onSelect(item)} />}
      panGesture={panGesture}
      onDragStart={() => {
        'worklet';
        scheduleOnRN(setIsDragging, true);
      }}
      onDragEnd={() => {
        'worklet';
        scheduleOnRN(setIsDragging, false);
      }}
      onReorder={({ from, to }) => onMove(from, to)}
      refreshControl={refreshControl && cloneElement(refreshControl, { enabled: !isDragging })}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={
        <SectionTitle
          isFirst
          title={t('quickReplies.count', { total: replies.length, limit: MAX_REPLY_COUNT })}
        />
      }
      ListFooterComponent={
        <Text variant="secondary" style={styles.note}>
          {t(isFull ? 'quickReplies.fullNote' : 'quickReplies.note')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
