import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings-api';
import { BookingCardSkeleton } from '../booking-parts/booking-card-frame';
import { ChipGroup } from '../common/chip-group';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { TabScreen } from '../common/screen';
import { BookingCard } from './booking-card';

const SCOPES = ['upcoming', 'past'] as const;

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  // A route parameter, so that another screen can open either list.
  const params = useLocalSearchParams<{ scope?: string }>();
  const scope = params.scope === 'past' ? 'past' : 'upcoming';
  const query = useListBookingsInfiniteQuery(scope);
  return (
    <TabScreen title={t('common:tabs.bookings')}>
      <View className="px-4 pb-2">
        <ChipGroup
          label={t('list.scope')}
          layout="segmented"
          options={SCOPES.map((value) => ({ value, label: t(`list.${value}.label`) }))}
          value={scope}
          onChange={(value) => router.setParams({ scope: value })}
        />
      </View>
      <PagedList
        query={query}
        getKey={(booking) => booking.id}
        renderItem={(booking) => <BookingCard booking={booking} />}
        estimatedItemHeight={200}
        skeleton={<BookingCardSkeleton />}
        emptyState={
          <EmptyState
            drawing="calendar"
            title={t(`list.${scope}.empty`)}
            message={t(`list.${scope}.emptyAdvice`)}
            action={{ label: t('list.findStylist'), onPress: () => router.navigate('/home') }}
          />
        }
      />
    </TabScreen>
  );
}
