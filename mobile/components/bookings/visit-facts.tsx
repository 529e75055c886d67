import { ACTIVE_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import { getFirstName } from '@hearthcut/core/names';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../common/icon-line';
import { AdultNotice } from './adult-notice';

/** Where the visit is, what the client told the stylist and, until it ends, what to expect. */
export function VisitFacts({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['bookings', 'booking-form']);
  const { addressSnapshot: address, notes, patchTest } = booking;
  const isActive = hasStatus(booking, ACTIVE_STATUSES);
  return (
    <>
      <IconLine icon="map-marker-outline">{address?.line ?? booking.area}</IconLine>
      {isActive && address?.notes ? <IconLine icon="door">{address.notes}</IconLine> : null}
      {notes ? <IconLine icon="note-text-outline">{notes}</IconLine> : null}
      {patchTest && (
        <IconLine icon="flask-outline">
          {t('facts.patchTest', { answer: t(`booking-form:patchTest.${patchTest}`) })}
        </IconLine>
      )}
      {isActive && <AdultNotice items={booking.items} />}
      {isActive && (
        <IconLine icon="bag-suitcase-outline">
          {t('facts.equipment', { name: getFirstName(booking.stylist.name) })}
        </IconLine>
      )}
    </>
  );
}
