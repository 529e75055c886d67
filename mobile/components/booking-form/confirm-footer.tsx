import { getFreeCancelDeadline } from '@hearthcut/core/lifecycle';
import { getFirstName } from '@hearthcut/core/names';
import { calculateLateCancelFee } from '@hearthcut/core/pricing';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { formatZonedDate } from '@hearthcut/core/time-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useNow } from '../../hooks/use-now';
import { useVisitTime } from '../../hooks/use-visit-time';
import { isRefusal } from '../../lib/api/api-error';
import { PriceBreakdown } from '../booking-parts/price-breakdown';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { Card } from '../common/card';
import { PinnedFooter } from '../common/pinned-footer';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import type { BookingFormState, MissingPart } from './use-booking-form';

interface CancelTerms {
  isLate: boolean;
  text: string;
}

function useCancelTerms(
  { startAt, quote }: BookingFormState,
  stylist: StylistProfile,
): CancelTerms | undefined {
  const { t } = useTranslation('booking-form');
  const now = useNow();
  const { formatShortMoney } = useMoney();
  const { formatTime } = useVisitTime();
  if (!startAt) return undefined;

  const fee = formatShortMoney(calculateLateCancelFee(quote.subtotalCents));
  const deadline = getFreeCancelDeadline(new Date(startAt));
  if (now > deadline) {
    return { isLate: true, text: t('terms.late', { fee, name: getFirstName(stylist.name) }) };
  }
  const date = formatZonedDate(deadline, stylist.timeZone, 'short');
  const time = formatTime(deadline, stylist.timeZone);
  return { isLate: false, text: t('terms.free', { date, time, fee }) };
}

interface ConfirmFooterProps {
  form: BookingFormState;
  stylist: StylistProfile;
  /** Called instead of submitting while the form is incomplete. */
  onMissingPart: (part: MissingPart) => void;
}

/** Confirm with the total, under whichever matters now: a refusal, a missing part or the terms. */
export function ConfirmFooter({ form, stylist, onMissingPart }: ConfirmFooterProps): ReactNode {
  const { t } = useTranslation('booking-form');
  const { formatMoney } = useMoney();
  const terms = useCancelTerms(form, stylist);
  const [refusedTotalCents, setRefusedTotalCents] = useState<number | null>(null);
  const { quote, missingPart, error } = form;

  async function confirmBooking(): Promise<void> {
    setRefusedTotalCents(null);
    if (missingPart) return onMissingPart(missingPart);
    const submitError = await form.submitBooking();
    if (submitError?.code === 'price_changed') setRefusedTotalCents(quote.totalCents);
  }

  function getNote(): string | undefined {
    if (error || form.isLoadingCards) return undefined;
    if (missingPart) return t(`missing.${missingPart}`);
    return terms?.isLate ? undefined : terms?.text;
  }

  const confirmButton = (
    <Button
      label={t('confirm')}
      trailingLabel={formatMoney(quote.totalCents)}
      variant="go"
      size="large"
      onPress={confirmBooking}
      isLoading={form.isSubmitting || form.isLoadingCards}
      requiresNetwork
    />
  );
  // The sheet waits for the profile to reload, so that it never shows the refused price.
  const hasNewPrice = refusedTotalCents !== null && refusedTotalCents !== quote.totalCents;
  return (
    <PinnedFooter note={getNote()}>
      {terms?.isLate && <Banner tone="warning" message={terms.text} />}
      {error && (
        <Banner
          tone="danger"
          title={error.message}
          message={isRefusal(error) ? undefined : t('confirmAgain')}
        />
      )}
      {confirmButton}
      {hasNewPrice && (
        <Sheet title={t('priceChanged.title')} onClose={() => setRefusedTotalCents(null)}>
          <Text color="secondary">
            {t('priceChanged.message', { previousTotal: formatMoney(refusedTotalCents) })}
          </Text>
          <Card variant="raised">
            <PriceBreakdown price={quote} />
          </Card>
          {terms && <Text color="secondary">{terms.text}</Text>}
          {confirmButton}
        </Sheet>
      )}
    </PinnedFooter>
  );
}
