import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { useTranslation } from '@/locales';
import { spacing, useTheme } from '@/theme';

import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';
import { type QueryResult, QueryState } from '../feedback/QueryState';
import { Footnote } from '../panels/Section';

interface ListProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'onEndReached' | 'extraData' | 'initialNumToRender'
> {
  /** Supplies the loading, error and offline states, and pull to refresh. */
  query: QueryResult;
  skeleton?: ReactNode;
  /** Shown when the query has answered and `data` is empty. */
  empty: ReactNode;
  /** Scrolls with the list, above the items. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Explains the items, below the last one. */
  note?: string;
  /** Puts a gap between cards. Without it, PanelSlice items join. */
  separated?: boolean;
  isLoadingMore?: boolean;
  /** Replaces `query.refetch` for pull to refresh. */
  onRefresh?: () => unknown;
}

/** A virtualized list with every state of its query. */
export function QueryList<Item>({
  query,
  skeleton,
  empty,
  listHeader,
  listFooter,
  note,
  separated,
  isLoadingMore,
  onRefresh = query.refetch,
  footer,
  fab,
  ...list
}: ListProps<Item> & Pick<ScreenFrameProps, 'footer' | 'fab'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const contentPadding = useContentPadding({ footer, fab });
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlatList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      windowSize={9}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.container, contentPadding]}
      ItemSeparatorComponent={separated ? CardSeparator : undefined}
      ListHeaderComponent={
        listHeader ? (
          // The empty view adds the gap below the header only when the header renders something.
          <View style={styles.block}>
            {listHeader}
            <View />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.block}>
          <QueryState query={query} skeleton={skeleton}>
            {() => empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={styles.block}>
          <View>{note && list.data?.length ? <Footnote text={note} /> : null}</View>
          {isLoadingMore && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.icon} />
          )}
          {listFooter}
        </View>
      }
      {...list}
    />
  );
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function ListScreen<Item>({
  title,
  subtitle,
  back,
  actions,
  toolbar,
  children,
  ...list
}: ListProps<Item> & ScreenFrameProps & { children?: ReactNode }): ReactElement {
  const { footer, fab } = list;
  return (
    <ScreenFrame {...{ title, subtitle, back, actions, toolbar, footer, fab }}>
      <QueryList {...list} />
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  block: { gap: spacing.lg },
  separator: { height: spacing.lg },
});
