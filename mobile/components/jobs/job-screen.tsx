import { findAction } from '@hearthcut/core/booking-actions';
import { CALLED_OFF_STATUSES, hasStatus } from '@hearthcut/core/lifecycle';
import { formatPhone } from '@hearthcut/core/phone';
import type { AddressSnapshot } from '@hearthcut/core/schemas/addresses';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../lib/device/device-context';
import { useGetClientRecordQuery } from '../../store/api/client-records-api';
import { Banner } from '../common/banner';
import { IconLine } from '../common/icon-line';
import { PinnedFooter } from '../common/pinned-footer';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { RowGroupSkeleton } from '../common/skeleton';
import { ContactButtons } from '../messages/contact-buttons';
import { MoveSection } from '../moves/move-section';
import { DisputeList } from '../safety/dispute-list';
import { ReportProblemButton } from '../safety/report-problem-button';
import { SafetyButton } from '../safety/safety-button';
import { HomePin } from '../tracking/map-pins';
import { SharingNotice } from '../tracking/sharing-notice';
import { ClientRecordCard } from './client-record-card';
import { ClientRow } from './client-row';
import { JobCardFrame } from './job-card-frame';
import { JobFacts } from './job-facts';
import { JobOptions } from './job-options';
import { JobPrice } from './job-price';
import { findNextStep, NextStepButton } from './next-step-button';
import { RequestButtons } from './request-buttons';

function CalledOffBanner({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');

  function describeOutcome(): string {
    const { status, isNoShow, cancelledBy, client } = booking;
    if (status === 'declined' || status === 'expired') return t(`calledOff.${status}`);
    return t(`calledOff.${isNoShow ? 'noShow' : (cancelledBy ?? 'system')}`, { name: client.name });
  }

  const reason = booking.isNoShow ? t('calledOff.noShowAdvice') : booking.cancelReason;
  return <Banner tone="info" title={describeOutcome()} message={reason ?? undefined} />;
}

function JobMap({ address }: { address: AddressSnapshot }): ReactNode {
  const { t } = useTranslation('jobs');
  const { MapView } = useDevice();
  return (
    <View className="h-44 overflow-hidden rounded-card">
      <MapView
        accessibilityLabel={t('detail.map')}
        fitPoints={[address]}
        markers={[
          { id: 'home', point: address, accessibilityLabel: address.line, children: <HomePin /> },
        ]}
      />
    </View>
  );
}

function ClientRecordSection({ clientId }: { clientId: string }): ReactNode {
  const { currentData: record, isLoading } = useGetClientRecordQuery(clientId);
  if (isLoading) return <RowGroupSkeleton rowCount={2} />;
  return record && <ClientRecordCard record={record} />;
}

/** The stylist's view of a booking in any status. */
export function JobScreen({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('jobs');
  const { phone } = booking.client;
  const step = findNextStep(booking);
  const footer = (step || findAction(booking, 'accept')) && (
    <PinnedFooter>
      <RequestButtons booking={booking} size="large" />
      {step && <NextStepButton booking={booking} step={step} size="large" />}
    </PinnedFooter>
  );
  return (
    <DetailScreen
      title={t(booking.status === 'requested' ? 'detail.requestTitle' : 'detail.title')}
      subtitle={t('detail.reference', { ref: booking.ref })}
      right={step && <SafetyButton booking={booking} />}
    >
      <ScreenBody footer={footer}>
        {hasStatus(booking, CALLED_OFF_STATUSES) && <CalledOffBanner booking={booking} />}
        <MoveSection booking={booking} />
        <JobCardFrame booking={booking}>
          <ClientRow booking={booking} controls={<ContactButtons booking={booking} />} />
          {phone !== null && <IconLine icon="phone-outline">{formatPhone(phone)}</IconLine>}
          <JobFacts booking={booking} />
          <SharingNotice booking={booking} />
        </JobCardFrame>
        {booking.addressSnapshot && <JobMap address={booking.addressSnapshot} />}
        <DisputeList booking={booking} />
        <JobPrice booking={booking} />
        <ClientRecordSection clientId={booking.clientId} />
        <JobOptions booking={booking} />
        <ReportProblemButton booking={booking} />
      </ScreenBody>
    </DetailScreen>
  );
}
