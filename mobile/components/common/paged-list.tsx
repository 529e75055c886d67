import type { Page } from '@hearthcut/core/schemas/common';
import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { LIST_KEYBOARD_PROPS } from '../../constants/list-keyboard';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { flattenPages } from '../../store/api/base-api';
import { Divider } from './divider';
import { QueryState, type QueryResult } from './query-state';
import { ScreenBody } from './screen-body';
import { Spinner } from './spinner';
import { StaleDataBanner } from './stale-data-banner';

interface InfiniteQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: InfiniteQueryResult<Item>;
  getKey: (item: Item) => string;
  /** `previousItem` lets a row start a new group, such as a day. */
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  estimatedItemHeight: number;
  skeleton: ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the rows, and remounts when they load: keep inputs above the list instead. */
  header?: ReactElement;
  separator?: keyof typeof SEPARATORS;
  /** Extra space after the last row, for a control that floats over the list. */
  bottomClearance?: number;
}

const SEPARATORS = {
  gap: () => <View className="h-3" />,
  rule: () => <Divider />,
};

/** A virtualised list over an infinite query, with every loading state and pull to refresh. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  estimatedItemHeight,
  skeleton,
  emptyState,
  header,
  separator = 'gap',
  bottomClearance = 0,
}: PagedListProps<Item>): ReactNode {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  // A row that moved between two page requests appears in both.
  const items = [
    ...new Map(flattenPages(query.currentData).map((item) => [getKey(item), item])).values(),
  ];

  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // RTK Query ignores `fetchNextPage` during a refetch, and `refetch` joins the one in flight.
    if (query.isFetching) await query.refetch();
    query.fetchNextPage();
  }

  if (items.length === 0) {
    return (
      <ScreenBody onRefresh={query.refetch}>
        {header}
        <QueryState query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      </ScreenBody>
    );
  }

  return (
    <>
      <StaleDataBanner query={query} />
      <LegendList
        // New arguments start a new list, since the old scroll offset may lie beyond its last row.
        key={JSON.stringify(query.originalArgs)}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index, data }) => renderItem(item, data[index - 1])}
        // Rows are memoised by item, but also depend on their neighbour and on `renderItem`.
        extraData={[renderItem, items]}
        estimatedItemSize={estimatedItemHeight}
        recycleItems={false}
        onEndReached={loadNextPage}
        refreshControl={<RefreshControl {...refreshProps} />}
        {...LIST_KEYBOARD_PROPS}
        ItemSeparatorComponent={SEPARATORS[separator]}
        ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <View className="p-4">
              <Spinner />
            </View>
          ) : null
        }
        style={{ flex: 1 }}
        contentContainerStyle={{
          paddingLeft: spacing.large,
          paddingRight: spacing.large,
          paddingBottom: bottomInset + bottomClearance + spacing.large,
        }}
      />
    </>
  );
}
