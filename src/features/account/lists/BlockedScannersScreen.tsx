import type { ReactElement } from 'react';

import { type Block, useDeleteBlockMutation } from '@/api';
import {
  Button,
  CategoryIcon,
  EmptyCard,
  ListScreen,
  PanelSlice,
  Row,
  showResultToast,
  usePagedList,
} from '@/components';
import { useTranslation } from '@/locales';

import { useListBlockPagesInfiniteQuery } from './listQueries';

export function BlockedScannersScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(useListBlockPagesInfiniteQuery());
  const blocks = list.data;

  return (
    <ListScreen
      title={t('account.blocked.title')}
      {...list}
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === blocks.length - 1}>
          <BlockRow block={item} />
        </PanelSlice>
      )}
      note={t('account.blocked.note')}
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

  const category = t(`common.category.${block.category}`);
  const description = `${block.vehicleNickname} · ${format.shortDate(block.createdAt)}`;

  async function unblockScanner(): Promise<void> {
    const { error } = await deleteBlock({ blockId: block.id });
    showResultToast(error, t('account.blocked.unblocked'));
  }

  return (
    <Row
      leading={<CategoryIcon category={block.category} />}
      label={category}
      description={description}
      emphasis="medium"
      accessory={
        <Button
          label={t('account.blocked.unblock')}
          accessibilityLabel={`${t('account.blocked.unblock')}: ${category}, ${description}`}
          variant="secondary"
          compact
          loading={isLoading}
          onPress={unblockScanner}
        />
      }
    />
  );
}
