import type { Point } from '@hearthcut/core/geo';
import type { StylistCard } from '@hearthcut/core/schemas/stylists';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/use-preferences';
import { flattenPages } from '../../store/api/base-api';
import { useBrowseStylistsInfiniteQuery } from '../../store/api/stylists-api';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { Icon } from '../common/icon';
import { PagedList } from '../common/paged-list';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { BrowseToolbar } from './browse-toolbar';
import { CompactCard, CompactCardsSkeleton } from './compact-card';
import { DEFAULT_FILTERS } from './filters';
import { LargeCard, LargeCardsSkeleton } from './large-card';
import { StylistMap } from './stylist-map';

/** Keeps the last card and the lowest pin clear of `ViewToggle`. */
const TOGGLE_CLEARANCE = 56;

export const CARD_LAYOUTS = {
  large: {
    renderCard: (stylist: StylistCard) => <LargeCard stylist={stylist} />,
    skeleton: <LargeCardsSkeleton />,
    estimatedHeight: 350,
  },
  compact: {
    renderCard: (stylist: StylistCard) => <CompactCard stylist={stylist} />,
    skeleton: <CompactCardsSkeleton />,
    estimatedHeight: 144,
  },
};

function ViewToggle({
  isMapShown,
  onPress,
}: {
  isMapShown: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('browse');
  return (
    <Touchable
      onPress={() => onPress()}
      className="absolute bottom-5 right-0 flex-row items-center gap-2 rounded-l-full border border-r-0 border-outline bg-raised pl-4 pr-3.5"
    >
      <Icon name={isMapShown ? 'format-list-bulleted' : 'map-outline'} color="accent" />
      <Text variant="row" isBold>
        {t(isMapShown ? 'map.showList' : 'map.showMap')}
      </Text>
    </Touchable>
  );
}

interface BrowseResultsProps {
  origin: Point;
  onChangeOrigin: () => void;
}

/** The toolbar, and the stylists who cover `origin` as a list or a map. */
export function BrowseResults({ origin, onChangeOrigin }: BrowseResultsProps): ReactNode {
  const { t } = useTranslation('browse');
  const [{ cardSize }] = usePreferences();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [searchText, setSearchText] = useState('');
  const [resetCount, setResetCount] = useState(0);
  const [isMapChosen, setIsMapChosen] = useState(false);

  const query = useBrowseStylistsInfiniteQuery({
    ...filters,
    lat: origin.lat,
    lng: origin.lng,
    search: searchText || undefined,
  });
  const isCovered = query.currentData?.pages[0]?.isCovered;
  // `data` keeps the previous pins, and so the map, on screen while new filters load.
  const stylists = flattenPages(query.isFetching ? query.data : query.currentData);
  const isMapShown = isMapChosen && stylists.length > 0;
  const { renderCard, skeleton, estimatedHeight } = CARD_LAYOUTS[cardSize];

  function resetSearchAndFilters(): void {
    setFilters(DEFAULT_FILTERS);
    setSearchText('');
    setResetCount(resetCount + 1);
  }

  const emptyState = isCovered ? (
    <EmptyState
      drawing="search"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: resetSearchAndFilters }}
    />
  ) : (
    <EmptyState
      drawing="mapPin"
      title={t('uncovered.title')}
      message={t('uncovered.message')}
      action={{ label: t('uncovered.action'), onPress: onChangeOrigin }}
    />
  );

  return (
    <>
      <BrowseToolbar
        key={resetCount}
        filters={filters}
        onFiltersChange={setFilters}
        onSearch={setSearchText}
        hasCardSizeButton={!isMapShown}
      />
      {isMapShown ? (
        <StylistMap origin={origin} stylists={stylists} bottomClearance={TOGGLE_CLEARANCE}>
          {query.hasNextPage && (
            <Button
              label={t('map.loadMore')}
              isLoading={query.isFetching}
              requiresNetwork
              onPress={query.fetchNextPage}
            />
          )}
        </StylistMap>
      ) : (
        <PagedList
          key={cardSize}
          query={query}
          getKey={(stylist) => stylist.id}
          renderItem={renderCard}
          estimatedItemHeight={estimatedHeight}
          skeleton={skeleton}
          emptyState={emptyState}
          bottomClearance={TOGGLE_CLEARANCE}
        />
      )}
      {stylists.length > 0 && (
        <ViewToggle isMapShown={isMapShown} onPress={() => setIsMapChosen(!isMapChosen)} />
      )}
    </>
  );
}
