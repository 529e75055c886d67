import { formatPhone } from '@hearthcut/core/phone';
import type { AdminStylist } from '@hearthcut/core/schemas/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { PartyRow } from '../booking-parts/party-row';
import { Banner } from '../common/banner';
import { Card } from '../common/card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../common/skeleton';
import { ValueRow } from '../common/value-row';
import { LicenceDecisionButtons } from './licence-decision-buttons';
import { LicencePhoto } from './licence-photo';
import { StylistStatusLabel } from './stylist-status-label';

function DuplicateWarning({ holders }: { holders: AdminStylist['licenceDuplicates'] }): ReactNode {
  const { t } = useTranslation('admin');
  if (holders.length === 0) return null;
  const names = holders.map((holder) => holder.name).join(', ');
  return (
    <Banner
      tone="warning"
      title={t('licence.duplicateTitle')}
      message={t('licence.duplicateMessage', { names })}
    />
  );
}

export function LicenceCard({ stylist }: { stylist: AdminStylist }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatDayAndTime } = useVisitTime();
  const { licence, phone, status } = stylist;
  return (
    <BookingCardFrame
      status={<StylistStatusLabel status={status} />}
      time={licence ? t('licence.sentAt', { time: formatDayAndTime(licence.submittedAt) }) : ''}
      actions={status === 'pending' && <LicenceDecisionButtons stylist={stylist} />}
    >
      <PartyRow party={stylist} subtitle={phone && formatPhone(phone)} />
      {licence && (
        <>
          <LicencePhoto photo={licence.photo} />
          <ValueRow label={t('licence.number')} value={licence.number} />
          <ValueRow label={t('licence.region')} value={licence.region} />
          {stylist.ownEquipment && (
            <ValueRow
              label={t('licence.equipment')}
              value={t('licence.confirmed')}
              valueColor="go"
            />
          )}
          <DuplicateWarning holders={stylist.licenceDuplicates} />
        </>
      )}
    </BookingCardFrame>
  );
}

export function LicenceCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock className="h-4 w-32" />
        <SkeletonRow />
        <SkeletonBlock className="aspect-video" />
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-11" />
      </Card>
    </Skeleton>
  );
}
