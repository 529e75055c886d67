import { hasStatus } from '@hearthcut/core/lifecycle';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useRole } from '../../hooks/use-account';
import { useRouteBooking } from '../booking-parts/booking-query-state';
import { JobScreen } from '../jobs/job-screen';
import { TrackingScreen } from '../tracking/tracking-screen';
import { BookingDetailScreen } from './booking-detail-screen';
import { ProblemActions } from './problem-actions';
import { TRACKED_STATUSES } from './tracked-statuses';

/** Chooses the screen for a booking from the reader's role and the booking's status. */
export function BookingScreen(): ReactNode {
  const role = useRole();
  const query = useRouteBooking();
  const booking = query.currentData;
  if (booking && role === 'admin') return <Redirect href={`/admin/booking/${booking.id}`} />;
  if (booking && role === 'stylist') return <JobScreen booking={booking} />;
  if (booking && hasStatus(booking, TRACKED_STATUSES)) {
    return <TrackingScreen booking={booking} actions={<ProblemActions booking={booking} />} />;
  }
  return <BookingDetailScreen query={query} />;
}
