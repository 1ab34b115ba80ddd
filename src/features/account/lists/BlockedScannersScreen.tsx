import type { ReactElement } from 'react';

import { type Block, getErrorMessage, getPageItems, useDeleteBlockMutation } from '@/api';
import {
  Button,
  CategoryIcon,
  EmptyCard,
  ListScreen,
  PanelSlice,
  Row,
  showToast,
  Text,
} from '@/components';
import { useTranslation } from '@/locales';

import { useListBlockPagesInfiniteQuery } from './listQueries';

export function BlockedScannersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListBlockPagesInfiniteQuery();
  const blocks = query.data ? getPageItems(query.data) : [];

  return (
    <ListScreen
      title={t('account.blocked.title')}
      query={query}
      data={blocks}
      keyExtractor={(block) => block.id}
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === blocks.length - 1}>
          <BlockRow block={item} />
        </PanelSlice>
      )}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      isLoadingMore={query.isFetchingNextPage}
      listFooter={blocks.length > 0 && <Text variant="secondary">{t('account.blocked.note')}</Text>}
      empty={
        <EmptyCard
          icon="shield-check-outline"
          colour="green"
          title={t('account.blocked.emptyTitle')}
          message={t('account.blocked.emptyMessage')}
        />
      }
    />
  );
}

function BlockRow({ block }: { block: Block }): ReactElement {
  const { t, format } = useTranslation();
  const [deleteBlock, { isLoading }] = useDeleteBlockMutation();

  async function unblockScanner(): Promise<void> {
    const { error } = await deleteBlock({ blockId: block.id });
    if (error) showToast(getErrorMessage(error), 'error');
    else showToast(t('account.blocked.unblocked'), 'success');
  }

  return (
    <Row
      leading={<CategoryIcon category={block.category} />}
      label={t(`common.category.${block.category}`)}
      description={`${block.vehicleNickname} · ${format.shortDate(block.createdAt)}`}
      emphasis="medium"
      accessory={
        <Button
          label={t('account.blocked.unblock')}
          variant="secondary"
          compact
          loading={isLoading}
          onPress={unblockScanner}
        />
      }
    />
  );
}
