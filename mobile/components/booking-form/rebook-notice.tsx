import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { formatDuration } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useListAddressesQuery } from '../../store/api/addresses-api';
import { Banner } from '../common/banner';
import { listRebookChanges, type RebookChange } from './rebook-changes';

interface RebookNoticeProps {
  previous: Booking;
  stylist: StylistProfile;
}

/** Lists what differs from the booking being repeated. Renders nothing if all is the same. */
export function RebookNotice({ previous, stylist }: RebookNoticeProps): ReactNode {
  const { t } = useTranslation('booking-form');
  const { formatShortMoney } = useMoney();
  const { data: addresses } = useListAddressesQuery();
  const changes = addresses ? listRebookChanges(previous, stylist, addresses) : [];
  if (changes.length === 0) return null;

  function describeChange(change: RebookChange): string {
    if (!('current' in change)) return t(`rebook.${change.type}`, { ...change });
    const formatValue = change.type === 'duration' ? formatDuration : formatShortMoney;
    return t(`rebook.${change.type}`, {
      ...change,
      previous: formatValue(change.previous),
      current: formatValue(change.current),
    });
  }

  return (
    <Banner
      tone="info"
      title={t('rebook.changed')}
      message={changes.map(describeChange).join('\n')}
    />
  );
}
