import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFile } from '../../hooks/use-share-file';
import { ListRow } from '../common/list-row';
import { Spinner } from '../common/spinner';

/** A row for a `RowGroup`. */
export function AddToCalendarRow({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');
  const { shareFile, isSharing } = useShareFile();
  return (
    <ListRow
      icon="calendar-plus"
      title={t('addToCalendar')}
      trailing={isSharing && <Spinner />}
      onPress={() =>
        shareFile({
          url: `/bookings/${booking.id}/calendar.ics`,
          name: `hearthcut-${booking.ref}.ics`,
          mimeType: 'text/calendar',
        })
      }
      isDisabled={isSharing}
      requiresNetwork
    />
  );
}
