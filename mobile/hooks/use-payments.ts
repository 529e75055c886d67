import type { PaymentMethod, PayResult } from '@hearthcut/core/schemas/payments';
import { useDevice } from '../lib/device/device-context';
import { bookingsApi } from '../store/api/bookings-api';
import { paymentsApi } from '../store/api/payments-api';
import { useAppDispatch } from '../store/hooks';

/** Both methods reject with an `ApiError`, and resolve once the cache shows their outcome. */
interface Payments {
  /** Opens the processor's card page. Resolves to null if the user closes it. */
  savePaymentMethod: () => Promise<PaymentMethod | null>;
  /** `bookingId` and `attempt` form the idempotency key, so repeating a call never charges twice. */
  charge: (
    bookingId: string,
    tipCents: number,
    attempt: number,
    paymentMethodId?: string,
  ) => Promise<PayResult>;
}

const REFETCH_ONCE = { forceRefetch: true, subscribe: false };

const { beginCardSetup, finishCardSetup, listPaymentMethods, payBooking } = paymentsApi.endpoints;

export function usePayments(): Payments {
  const dispatch = useAppDispatch();
  const { cardPage } = useDevice();
  return {
    async savePaymentMethod() {
      const { setupId, url } = await dispatch(beginCardSetup.initiate()).unwrap();
      if ((await cardPage.openCardPage(url)) === 'dismissed') return null;
      const paymentMethod = await dispatch(finishCardSetup.initiate(setupId)).unwrap();
      await dispatch(listPaymentMethods.initiate(undefined, REFETCH_ONCE));
      return paymentMethod;
    },
    async charge(bookingId, tipCents, attempt, paymentMethodId) {
      const input = { bookingId, tipCents, attempt, paymentMethodId };
      const result = await dispatch(payBooking.initiate(input)).unwrap();
      await dispatch(bookingsApi.endpoints.getBooking.initiate(bookingId, REFETCH_ONCE));
      return result;
    },
  };
}
