import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useAccount, useRole } from '../../hooks/use-account';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { useGetStylistQuery } from '../../store/api/stylists-api';
import { BackButton } from '../common/back-button';
import { Banner } from '../common/banner';
import { ErrorState } from '../common/error-state';
import { OfflineBanner } from '../common/offline-banner';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { StaleDataBanner } from '../common/stale-data-banner';
import { Tag } from '../common/tag';
import { Text } from '../common/text';
import { FavouriteButton } from '../favourites/favourite-button';
import { LatestReviews } from '../reviews/latest-reviews';
import { HERO_HEIGHT, ProfileHero } from './profile-hero';
import { ProfileServices } from './profile-services';
import { UnavailableBanner } from './unavailable-banner';

/** The scroll offset at which the name in the hero passes under the top bar. */
const TITLE_SCROLL_OFFSET = HERO_HEIGHT - 124;

const styles = StyleSheet.create({ topBar: { pointerEvents: 'box-none' } });

function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-80" />
      <View className="gap-3 px-4">
        <SkeletonBlock className="h-8 w-4/5" />
        <SkeletonBlock className="h-10" />
        <SkeletonBlock className="h-6 w-1/3" />
        <SkeletonBlock className="h-14" />
        <SkeletonBlock className="h-14" />
      </View>
    </Skeleton>
  );
}

/** Floats over the hero, and turns solid with the name once the hero has scrolled away. */
function TopBar({ profile, isSolid }: { profile?: StylistProfile; isSolid: boolean }): ReactNode {
  const { top } = useSafeAreaInsets();
  const isClient = useRole() === 'client';
  return (
    <View
      className="absolute inset-x-0 top-0 flex-row items-center gap-3 px-4 pb-2"
      style={[styles.topBar, { paddingTop: top + spacing.small }]}
    >
      {isSolid && <View className="absolute inset-0 border-b border-hairline bg-ground" />}
      <BackButton variant="floating" />
      {isSolid && (
        <Text variant="header" numberOfLines={1} className="flex-1">
          {profile?.name}
        </Text>
      )}
      {isClient && profile && (profile.isBookable || profile.isFavourite) && (
        <View className="ml-auto">
          <FavouriteButton
            stylistId={profile.id}
            name={profile.name}
            isFavourite={profile.isFavourite}
            variant="floating"
          />
        </View>
      )}
    </View>
  );
}

function ProfileDetails({ profile }: { profile: StylistProfile }): ReactNode {
  const { t } = useTranslation('stylist-profile');
  const isClient = useRole() === 'client';
  const isOwnProfile = useAccount()?.id === profile.id;
  return (
    <View className="gap-3 px-4">
      <OfflineBanner />
      {isOwnProfile && <Banner tone="info" icon="eye-outline" message={t('preview')} />}
      {!profile.isBookable && !isOwnProfile && <UnavailableBanner stylistName={profile.name} />}
      <View className="flex-row flex-wrap gap-2">
        {profile.isLicenceVerified && (
          <Tag icon="check-decagram" iconColor="go">
            {t('licenceVerified')}
          </Tag>
        )}
        {profile.ownEquipment && <Tag icon="bag-suitcase-outline">{t('ownEquipment')}</Tag>}
      </View>
      {profile.bio ? <Text color="secondary">{profile.bio}</Text> : null}
      <ProfileServices profile={profile} canBook={isClient && profile.isBookable} />
      <LatestReviews stylist={profile} />
    </View>
  );
}

export function StylistProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetStylistQuery(id);
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(query.refetch);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const profile = query.currentData;
  // `QueryState` would put its stale-data banner above the hero, under the status bar.
  const placeholder =
    query.error && !query.isFetching ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <ProfileSkeleton />
    );

  return (
    <View className="flex-1 bg-ground">
      {profile ? (
        <ScrollView
          refreshControl={<RefreshControl {...refreshProps} />}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsHeroHidden(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
          }
          contentContainerStyle={{ paddingBottom: bottomInset + spacing.large }}
        >
          <ProfileHero profile={profile} />
          <StaleDataBanner query={query} />
          <ProfileDetails profile={profile} />
        </ScrollView>
      ) : (
        placeholder
      )}
      <TopBar profile={profile} isSolid={isHeroHidden} />
    </View>
  );
}
