import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsOnline } from '../../shared/redux/hooks';
import { spacing } from '../../styles/tokens';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { ErrorState } from './ErrorState';
import { layoutStyles } from './layoutStyles';
import { Skeleton } from './Skeleton';

/** The part of an infinite query's result that the list reads. */
interface PagedQuery {
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): PromiseLike<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery;
  /** Null until the first page has arrived. */
  items: readonly Item[] | null;
  /** Cells are recycled, so what this returns must hold no state of its item. */
  renderItem(item: Item): ReactElement;
  /** Replaces `query.refetch` on a pull, for a screen with further queries. */
  onRefresh?(): PromiseLike<unknown>;
  /** Full-width content above the column, such as a `BandOverlap`. */
  top?: ReactNode;
  header?: ReactNode;
  emptyState: ReactElement;
  /** Shown after the last page. */
  footer?: ReactNode;
}

/** The body of a screen that lists cards, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  onRefresh = query.refetch,
  top,
  header,
  emptyState,
  footer,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasItems = items !== null && items.length > 0;
  const loadingState = query.isError ? (
    <ErrorState error={query.error} onRetry={onRefresh} />
  ) : (
    <Skeleton cardCount={3} />
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) => <Cell>{renderItem(item)}</Cell>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // An item that arrives at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) {
          query.fetchNextPage();
        }
      }}
      ListHeaderComponent={
        <>
          {top}
          <View style={styles.topGap} />
          {Boolean(header) && <Cell>{header}</Cell>}
          {items !== null && query.isError && isOnline && (
            <Cell>
              <ErrorNotice error={query.error} />
            </Cell>
          )}
        </>
      }
      ListEmptyComponent={<Cell>{items ? emptyState : loadingState}</Cell>}
      ListFooterComponent={
        hasItems ? (
          <Cell>
            {query.hasNextPage ? (
              <Button
                variant="text"
                label={t('showMore')}
                isLoading={query.isFetchingNextPage}
                isDisabled={!isOnline}
                onPress={() => query.fetchNextPage()}
              />
            ) : (
              footer
            )}
          </Cell>
        ) : null
      }
    />
  );
}

function Cell({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layoutStyles.column, styles.cell]}>{children}</View>;
}

const styles = StyleSheet.create({
  topGap: { height: spacing.lg },
  cell: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
