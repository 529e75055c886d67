import type { Booking } from '@hearthcut/core/schemas/bookings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useGetBookingQuery } from '../../store/api/bookings-api';
import { QueryState, type QueryResult } from '../common/query-state';
import { ScreenBody } from '../common/screen-body';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { BookingCardSkeleton } from './booking-card-frame';

interface BookingQueryStateProps {
  query: QueryResult<Booking>;
  children: (booking: Booking) => ReactNode;
}

/** Queries the booking that the route's `id` names. */
export function useRouteBooking(): QueryResult<Booking> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useGetBookingQuery(id);
}

/** A `QueryState` whose skeleton is a booking's card above its price. */
export function BookingQueryState({ query, children }: BookingQueryStateProps): ReactNode {
  const skeleton = (
    <ScreenBody>
      <BookingCardSkeleton cardCount={1} />
      <Skeleton>
        <SkeletonBlock className="h-40" />
        <SkeletonBlock className="h-14" />
      </Skeleton>
    </ScreenBody>
  );
  return (
    <QueryState query={query} skeleton={skeleton}>
      {children}
    </QueryState>
  );
}
