import { SECOND_MS } from '@hearthcut/core/durations';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePayments } from '../../hooks/use-payments';
import { useSnackbar } from '../../hooks/use-snackbar';
import { isRefusal, toApiError } from '../../lib/api/api-error';

const CHECK_INTERVAL_MS = 3 * SECOND_MS;

/** `unanswered` lasts from a failed request until the booking has been read again. */
type ChargePhase = 'idle' | 'sending' | 'unanswered';

interface Charge {
  submitCharge: (tipCents: number, paymentMethodId: string) => Promise<void>;
  isSending: boolean;
  /** True while the money may or may not have been taken. */
  isChecking: boolean;
  /** True when the last request failed and the server has no record of it. */
  wasNotReceived: boolean;
}

/** Sends a charge, and follows one whose outcome is unknown. Only `submitCharge` starts one. */
export function useCharge(
  bookingId: string,
  { attempt, isPending }: NonNullable<Booking['payment']>,
): Charge {
  const { charge, checkCharge } = usePayments();
  const { showError } = useSnackbar();
  const [phase, setPhase] = useState<ChargePhase>('idle');
  const [unansweredAttempt, setUnansweredAttempt] = useState<number | null>(null);
  const isChecking = isPending || phase === 'unanswered';

  const checkOutcome = useEffectEvent(async () => {
    if (await checkCharge(bookingId)) setPhase('idle');
  });

  useEffect(() => {
    if (!isChecking) return undefined;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout>;
    async function pollOutcome(): Promise<void> {
      await checkOutcome();
      if (isActive) timer = setTimeout(pollOutcome, CHECK_INTERVAL_MS);
    }
    void pollOutcome();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [isChecking]);

  async function submitCharge(tipCents: number, paymentMethodId: string): Promise<void> {
    setPhase('sending');
    setUnansweredAttempt(null);
    try {
      await charge(bookingId, tipCents, attempt, paymentMethodId);
      setPhase('idle');
    } catch (error) {
      if (isRefusal(toApiError(error))) {
        showError(error);
        setPhase('idle');
      } else {
        setUnansweredAttempt(attempt);
        setPhase('unanswered');
      }
    }
  }

  return {
    submitCharge,
    isSending: phase === 'sending',
    isChecking,
    wasNotReceived: !isChecking && unansweredAttempt === attempt,
  };
}
