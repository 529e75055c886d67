import { getFirstName } from '@hearthcut/core/names';
import type { AdminStylist, BookingSummary } from '@hearthcut/core/schemas/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import {
  useChangeStylistStatusMutation,
  useGetSuspensionPreviewQuery,
} from '../../store/api/admin-api';
import { Card } from '../common/card';
import { IconLine } from '../common/icon-line';
import { QueryState } from '../common/query-state';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { Text } from '../common/text';
import { TextEntrySheet } from '../common/text-entry-sheet';
import { ValueRow } from '../common/value-row';

function AffectedBookings({
  title,
  bookings,
}: {
  title: string;
  bookings: BookingSummary[];
}): ReactNode {
  const { formatDayAndTime } = useVisitTime();
  if (bookings.length === 0) return null;
  return (
    <Card variant="raised">
      <Text isBold>{title}</Text>
      {bookings.map((booking) => (
        <ValueRow
          key={booking.id}
          label={booking.clientName}
          value={formatDayAndTime(booking.startAt, booking.timeZone)}
        />
      ))}
    </Card>
  );
}

export function SuspensionSheet({
  stylist,
  onClose,
}: {
  stylist: AdminStylist;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('admin');
  const previewQuery = useGetSuspensionPreviewQuery(stylist.id);
  const [changeStylistStatus] = useChangeStylistStatusMutation();
  const name = getFirstName(stylist.name);

  return (
    <TextEntrySheet
      title={t('suspension.title', { name })}
      message={t('suspension.message', { name })}
      confirmLabel={t('suspension.confirm')}
      variant="danger"
      onSubmit={(reason) =>
        changeStylistStatus({ stylistId: stylist.id, status: 'suspended', reason }).unwrap()
      }
      onClose={onClose}
    >
      <QueryState
        query={previewQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-16" />
          </Skeleton>
        }
      >
        {({ toCancel, toEscalate }) => (
          <>
            {toCancel.length + toEscalate.length === 0 && (
              <IconLine icon="check">{t('suspension.noBookings')}</IconLine>
            )}
            <AffectedBookings
              title={t('suspension.toCancel', { count: toCancel.length })}
              bookings={toCancel}
            />
            <AffectedBookings
              title={t('suspension.toEscalate', { count: toEscalate.length })}
              bookings={toEscalate}
            />
          </>
        )}
      </QueryState>
    </TextEntrySheet>
  );
}
