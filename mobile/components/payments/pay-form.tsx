import type { Booking } from '@hearthcut/core/schemas/bookings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../hooks/use-confirm';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useListPaymentMethodsQuery } from '../../store/api/payments-api';
import { BookingCardFrame } from '../booking-parts/booking-card-frame';
import { PartyRow } from '../booking-parts/party-row';
import { formatServiceNames } from '../booking-parts/service-names';
import { StatusLabel } from '../booking-parts/status-label';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { Card } from '../common/card';
import { EmptyState } from '../common/empty-state';
import { PinnedFooter } from '../common/pinned-footer';
import { RowGroup } from '../common/row-group';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { CardSheet } from './card-sheet';
import { findCard } from './cards';
import { ChargeBreakdown } from './charge-breakdown';
import { ChosenCardRow } from './chosen-card-row';
import { TipPicker } from './tip-picker';
import { useCharge } from './use-charge';
import { useTip } from './use-tip';

interface PayFormProps {
  booking: Booking;
  payment: NonNullable<Booking['payment']>;
}

function VisitCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('payments');
  const { formatVisitTime } = useVisitTime();
  return (
    <BookingCardFrame
      status={<StatusLabel status={booking.status} />}
      time={formatVisitTime(booking)}
    >
      <PartyRow
        party={booking.stylist}
        subtitle={t('pay.visit', { services: formatServiceNames(booking.items), ref: booking.ref })}
      />
    </BookingCardFrame>
  );
}

export function PayForm({ booking, payment }: PayFormProps): ReactNode {
  const { t } = useTranslation('payments');
  const confirm = useConfirm();
  const { formatMoney } = useMoney(booking.currency);
  const { data: cards, isLoading: isLoadingCards } = useListPaymentMethodsQuery();
  const [cardId, setCardId] = useState(payment.paymentMethodId);
  const [isCardSheetOpen, setIsCardSheetOpen] = useState(false);
  const tip = useTip(booking.subtotalCents);
  const { submitCharge, isSending, isChecking, wasNotReceived } = useCharge(booking.id, payment);

  const card = findCard(cards, cardId);
  const { tipCents } = tip;
  const totalCents = booking.dueCents + tipCents;
  const total = formatMoney(totalCents);

  function confirmLargeTip(): Promise<boolean> {
    return confirm({
      title: t('tip.largeTitle', { tip: formatMoney(tipCents) }),
      message: t('tip.largeMessage', { subtotal: formatMoney(booking.subtotalCents), total }),
      confirmLabel: t('tip.largeConfirm', { total }),
      cancelLabel: t('tip.largeCancel'),
      variant: 'go',
    });
  }

  async function submitPayment(): Promise<void> {
    if (!card) return setIsCardSheetOpen(true);
    if (tipCents > booking.subtotalCents && !(await confirmLargeTip())) return;
    await submitCharge(tipCents, card.id);
  }

  function describeFailure(): { title: string; message: string } | null {
    if (wasNotReceived) return { title: t('pay.notReceived'), message: t('pay.notReceivedAdvice') };
    if (!payment.declineReason) return null;
    return { title: payment.declineReason, message: t('pay.declinedAdvice') };
  }

  if (isChecking) {
    return (
      <View role="status" aria-live="polite" className="grow">
        <EmptyState drawing="wallet" title={t('checking.title')} message={t('checking.message')} />
      </View>
    );
  }

  const failure = describeFailure();
  const footer = (
    <PinnedFooter note={failure ? undefined : t('pay.note')}>
      {failure && !isSending && (
        <Banner tone="danger" {...failure}>
          {!wasNotReceived && (
            <Button
              label={t('pay.changeCard')}
              variant="muted"
              onPress={() => setIsCardSheetOpen(true)}
            />
          )}
        </Banner>
      )}
      <Button
        label={t(failure ? 'pay.retry' : 'pay.submit', { total })}
        variant="go"
        size="large"
        onPress={() => tip.submitTip(submitPayment)}
        isLoading={isSending || isLoadingCards}
        requiresNetwork
      />
    </PinnedFooter>
  );
  return (
    <ScreenBody footer={footer}>
      <VisitCard booking={booking} />
      {booking.status === 'completed' && <TipPicker booking={booking} tip={tip} />}
      <SectionHeader title={t('pay.summary')} />
      <Card variant="raised">
        <ChargeBreakdown
          booking={booking}
          tipCents={tipCents}
          totalCents={totalCents}
          totalLabel={t('pay.total')}
        />
      </Card>
      <RowGroup variant="form">
        <ChosenCardRow
          card={card}
          isLoading={isLoadingCards}
          onPress={() => setIsCardSheetOpen(true)}
        />
      </RowGroup>
      {isCardSheetOpen && (
        <CardSheet
          selectedId={card?.id}
          onSelect={({ id }) => setCardId(id)}
          onClose={() => setIsCardSheetOpen(false)}
        />
      )}
    </ScreenBody>
  );
}
