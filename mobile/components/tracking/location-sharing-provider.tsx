import type { Booking } from '@hearthcut/core/schemas/bookings';
import { isLocationShared } from '@hearthcut/core/travel';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useRole } from '../../hooks/use-account';
import { useNow } from '../../hooks/use-now';
import { useDevice } from '../../lib/device/device-context';
import { flattenPages } from '../../store/api/base-api';
import { useListBookingsInfiniteQuery } from '../../store/api/bookings-api';
import { useAppDispatch } from '../../store/hooks';
import { startLocationSharing, type SharingStatus } from '../../store/sync/location-sharing';
import { hasOpenDispute } from '../safety/open-dispute';

interface LocationSharing {
  /** The job whose client is sent the position, if any. */
  bookingId: string | undefined;
  status: SharingStatus;
  restartSharing: () => void;
}

const LocationSharingContext = createContext<LocationSharing | null>(null);

export function useLocationSharing(): LocationSharing {
  const sharing = use(LocationSharingContext);
  if (!sharing) throw new Error('useLocationSharing must be called in LocationSharingProvider.');
  return sharing;
}

function shouldShareLocation(job: Booking, now: Date): boolean {
  // A stylist who had to leave must not be followed on the map.
  if (hasOpenDispute(job, 'safety')) return false;
  return isLocationShared({ status: job.status, startAt: new Date(job.startAt) }, now);
}

/**
 * Shares a stylist's position while one of their jobs is on the way. It follows the job list
 * instead of the status button, so it resumes after a restart and stops whoever ends the journey.
 */
export function LocationSharingProvider({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const { backgroundLocation } = useDevice();
  const now = useNow();
  const isStylist = useRole() === 'stylist';
  const { currentData: jobPages } = useListBookingsInfiniteQuery('today', { skip: !isStylist });
  const [status, setStatus] = useState<SharingStatus>('locating');
  const [restartCount, setRestartCount] = useState(0);

  const bookingId = flattenPages(jobPages).find((job) => shouldShareLocation(job, now))?.id;
  const hasSharingEnded = jobPages !== undefined && bookingId === undefined;

  useEffect(
    () => (bookingId ? dispatch(startLocationSharing(bookingId, setStatus)) : undefined),
    [bookingId, restartCount, dispatch],
  );

  // Not part of the clean-up above: the background task must survive the app being closed.
  useEffect(() => {
    if (hasSharingEnded) void backgroundLocation.stopSharing();
  }, [hasSharingEnded, backgroundLocation]);

  return (
    <LocationSharingContext
      value={{ bookingId, status, restartSharing: () => setRestartCount(restartCount + 1) }}
    >
      {children}
    </LocationSharingContext>
  );
}
