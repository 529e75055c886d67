import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/use-is-offline';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { IconLine } from '../common/icon-line';
import { PermissionBanner } from '../common/permission-banner';
import { useLocationSharing } from './location-sharing-provider';

/** Tells a stylist who is on the way what the client can see. */
export function SharingNotice({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('tracking');
  const { bookingId, status, restartSharing } = useLocationSharing();
  const isOffline = useIsOffline();
  const { name } = booking.client;
  const statusOnlyText = t('sharing.statusOnly', { name });

  if (booking.status !== 'on_the_way') return null;
  if (bookingId !== booking.id || isOffline) {
    return (
      <IconLine icon="crosshairs-off" color="secondary">
        {statusOnlyText}
      </IconLine>
    );
  }
  if (status === 'locating' || status === 'located') {
    return (
      <IconLine icon="crosshairs-gps" color={status === 'located' ? 'go' : 'secondary'}>
        {t(`sharing.${status}`, { name })}
      </IconLine>
    );
  }
  return (
    <>
      {status === 'denied' ? (
        <PermissionBanner title={t('sharing.denied')} message={statusOnlyText} />
      ) : (
        <Banner tone="warning" title={t('sharing.unavailable')} message={statusOnlyText} />
      )}
      <Button label={t('sharing.retry')} variant="link" icon="refresh" onPress={restartSharing} />
    </>
  );
}
