import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListFavouritesInfiniteQuery } from '../../store/api/favourites-api';
import { Card } from '../common/card';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { TabScreen } from '../common/screen';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../common/skeleton';
import { FavouriteCard } from './favourite-card';

function FavouritesSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={3}>
      <Card>
        <SkeletonRow />
        <SkeletonBlock className="h-10 w-3/5" />
        <SkeletonBlock className="h-11" />
      </Card>
    </Skeleton>
  );
}

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation('favourites');
  const query = useListFavouritesInfiniteQuery();
  return (
    <TabScreen title={t('title')}>
      <PagedList
        query={query}
        getKey={(favourite) => favourite.id}
        renderItem={(favourite) => <FavouriteCard favourite={favourite} />}
        estimatedItemHeight={198}
        skeleton={<FavouritesSkeleton />}
        emptyState={
          <EmptyState
            drawing="heart"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => router.navigate('/home') }}
          />
        }
      />
    </TabScreen>
  );
}
