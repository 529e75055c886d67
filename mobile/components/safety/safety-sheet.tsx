import { findAction } from '@hearthcut/core/booking-actions';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { formatZonedDate } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOtherParty } from '../../hooks/use-other-party';
import { usePhoneCall } from '../../hooks/use-phone-call';
import { useSnackbar } from '../../hooks/use-snackbar';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useDevice } from '../../lib/device/device-context';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { Sheet } from '../common/sheet';
import { hasOpenDispute } from './open-dispute';

const EMERGENCY_PHONE = '999';

interface SafetySheetProps {
  booking: Booking;
  onReport: () => void;
  onClose: () => void;
}

/** Calling and sharing use only the phone and the saved booking, so both work offline. */
export function SafetySheet({ booking, onReport, onClose }: SafetySheetProps): ReactNode {
  const { t } = useTranslation('safety');
  const { sharing } = useDevice();
  const { formatTimeRange } = useVisitTime();
  const { showError } = useSnackbar();
  const { name, firstName } = useOtherParty(booking);
  const callPhone = usePhoneCall();
  const isReported = hasOpenDispute(booking, 'safety');

  function shareDetails(): void {
    const text = t('share.text', {
      name,
      // Never "Today": the friend may read it on another day.
      date: formatZonedDate(booking.startAt, booking.timeZone, 'long'),
      timeRange: formatTimeRange(booking),
      address: booking.addressSnapshot?.line ?? booking.area,
      ref: booking.ref,
    });
    sharing.shareText(text).catch(showError);
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="phone-alert-outline"
          iconColor="danger"
          title={t('emergency.title', { phone: EMERGENCY_PHONE })}
          titleColor="danger"
          subtitle={t('emergency.subtitle')}
          onPress={() => callPhone(EMERGENCY_PHONE)}
        />
        <ListRow
          icon="share-variant-outline"
          title={t('share.title')}
          subtitle={t('share.subtitle')}
          onPress={shareDetails}
        />
        {findAction(booking, 'report_safety') && (
          <ListRow
            icon="exit-run"
            title={t('leave.title')}
            subtitle={isReported ? t('leave.sent') : t('leave.subtitle', { name: firstName })}
            onPress={onReport}
            isDisabled={isReported}
            requiresNetwork
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
