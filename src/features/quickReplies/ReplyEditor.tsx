import { type ReactElement, useState } from 'react';

import {
  type QuickReply,
  useCreateQuickReplyMutation,
  useDeleteQuickReplyMutation,
  useUpdateQuickReplyMutation,
} from '@/api';
import {
  ActionSheet,
  Button,
  ConfirmDialog,
  EmptyCard,
  QueryState,
  Screen,
  ScreenFrame,
  showResultToast,
} from '@/components';
import { useTranslation } from '@/locales';

import { ILLUSTRATION } from './illustration';
import { ReplyList, ReplyListSkeleton } from './ReplyList';
import { ReplyTextSheet } from './ReplyTextSheet';
import { MAX_REPLY_COUNT, useQuickReplies } from './useQuickReplies';

type OpenOverlay = { type: 'add' } | { type: 'actions' | 'edit' | 'delete'; reply: QuickReply };

export function ReplyEditor(): ReactElement {
  const { t } = useTranslation();
  const { query, replies, moveReply } = useQuickReplies();
  const [createReply] = useCreateQuickReplyMutation();
  const [updateReply] = useUpdateQuickReplyMutation();
  const [deleteReply, { isLoading: isDeleting }] = useDeleteQuickReplyMutation();
  const [overlay, setOverlay] = useState<OpenOverlay>();
  const closeOverlay = (): void => setOverlay(undefined);
  const addButton = {
    label: t('quickReplies.add'),
    icon: 'plus',
    onPress: () => setOverlay({ type: 'add' }),
  } as const;

  async function confirmDeletion(reply: QuickReply): Promise<void> {
    const { error } = await deleteReply({ replyId: reply.id });
    closeOverlay();
    showResultToast(error, t('quickReplies.deleted'));
  }

  function renderActions(reply: QuickReply): ReactElement {
    const index = replies.findIndex(({ id }) => id === reply.id);
    return (
      <ActionSheet
        visible
        title={t('quickReplies.actions')}
        description={reply.text}
        onClose={closeOverlay}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('common.edit'),
            onPress: () => setOverlay({ type: 'edit', reply }),
          },
          index > 0 && {
            icon: 'arrow-up',
            label: t('quickReplies.moveUp'),
            onPress: () => moveReply(index, index - 1),
          },
          index >= 0 &&
            index < replies.length - 1 && {
              icon: 'arrow-down',
              label: t('quickReplies.moveDown'),
              onPress: () => moveReply(index, index + 1),
            },
          {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            destructive: true,
            onPress: () => setOverlay({ type: 'delete', reply }),
          },
        ]}
      />
    );
  }

  return (
    <>
      {replies.length > 0 ? (
        <ScreenFrame
          title={t('quickReplies.title')}
          footer={<Button {...addButton} disabled={replies.length >= MAX_REPLY_COUNT} />}
        >
          <ReplyList
            replies={replies}
            onMove={moveReply}
            onSelect={(reply) => setOverlay({ type: 'actions', reply })}
            onRefresh={query.refetch}
          />
        </ScreenFrame>
      ) : (
        <Screen title={t('quickReplies.title')} onRefresh={query.refetch}>
          <QueryState query={query} skeleton={<ReplyListSkeleton />}>
            {() => (
              <EmptyCard
                {...ILLUSTRATION}
                title={t('quickReplies.pitch.title')}
                message={t('quickReplies.pitch.message', { limit: MAX_REPLY_COUNT })}
                action={addButton}
              />
            )}
          </QueryState>
        </Screen>
      )}
      {overlay?.type === 'actions' && renderActions(overlay.reply)}
      {overlay?.type === 'add' && (
        <ReplyTextSheet
          title={t('quickReplies.form.addTitle')}
          initialText=""
          onSave={(text) => createReply({ quickReplyInput: { text } }).unwrap()}
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'edit' && (
        <ReplyTextSheet
          title={t('quickReplies.form.editTitle')}
          initialText={overlay.reply.text}
          onSave={(text) =>
            updateReply({ replyId: overlay.reply.id, quickReplyInput: { text } }).unwrap()
          }
          onClose={closeOverlay}
        />
      )}
      {overlay?.type === 'delete' && (
        <ConfirmDialog
          visible
          destructive
          icon="trash-can-outline"
          title={t('quickReplies.deleteTitle')}
          message={t('quickReplies.deleteMessage', { text: overlay.reply.text })}
          confirmLabel={t('common.delete')}
          loading={isDeleting}
          onConfirm={() => confirmDeletion(overlay.reply)}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
