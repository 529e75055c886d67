import { getFirstName } from '@hearthcut/core/names';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetBookingQuery } from '../../store/api/bookings-api';
import { useGetStylistQuery } from '../../store/api/stylists-api';
import { SlotPickerSkeleton } from '../booking-parts/slot-picker';
import { Avatar } from '../common/avatar';
import { EmptyState } from '../common/empty-state';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { BookingForm } from './booking-form';

type BookParams = { stylistId: string; serviceId?: string; date?: string; fromBookingId?: string };

function BookingFormSkeleton(): ReactNode {
  return (
    <ScreenBody>
      <Skeleton>
        <SkeletonBlock className="h-5 w-20" />
        <SkeletonBlock className="h-16" />
      </Skeleton>
      <SlotPickerSkeleton />
      <Skeleton repeatCount={2}>
        <SkeletonBlock className="h-36" />
      </Skeleton>
    </ScreenBody>
  );
}

export function BookScreen(): ReactNode {
  const { t } = useTranslation('booking-form');
  const { stylistId, serviceId, date, fromBookingId } = useLocalSearchParams<BookParams>();
  const stylistQuery = useGetStylistQuery(stylistId);
  const previousQuery = useGetBookingQuery(fromBookingId || skipToken);
  const profile = stylistQuery.currentData;

  function renderForm(stylist: StylistProfile): ReactNode {
    if (!stylist.isBookable) {
      return (
        <EmptyState
          drawing="scissors"
          title={t('unavailable', { name: getFirstName(stylist.name) })}
          action={{ label: t('findAnother'), onPress: () => router.dismissTo('/home') }}
        />
      );
    }
    if (!fromBookingId) return <BookingForm stylist={stylist} serviceId={serviceId} date={date} />;
    return (
      <QueryState query={previousQuery} skeleton={<BookingFormSkeleton />}>
        {(previous) => <BookingForm stylist={stylist} previous={previous} />}
      </QueryState>
    );
  }

  return (
    <DetailScreen
      title={profile ? t('title', { name: getFirstName(profile.name) }) : t('untitled')}
      right={profile && <Avatar name={profile.name} photoUrl={profile.photoUrl} size={34} />}
    >
      <QueryState query={stylistQuery} skeleton={<BookingFormSkeleton />}>
        {renderForm}
      </QueryState>
    </DetailScreen>
  );
}
