import type { PaymentMethod, PayResult } from '@hearthcut/core/schemas/payments';
import { useDevice } from '../lib/device/device-context';
import { bookingsApi } from '../store/api/bookings-api';
import { paymentsApi } from '../store/api/payments-api';
import { useAppDispatch } from '../store/hooks';

/** `savePaymentMethod` and `charge` reject with an `ApiError`, or resolve once the cache is current. */
interface Payments {
  /** Opens the processor's card page. Resolves to null if it is closed with no card saved. */
  savePaymentMethod: () => Promise<PaymentMethod | null>;
  /** `bookingId` and `attempt` form the idempotency key, so repeating a call never charges twice. */
  charge: (
    bookingId: string,
    tipCents: number,
    attempt: number,
    paymentMethodId?: string,
  ) => Promise<PayResult>;
  /**
   * Reloads the booking, and has the server ask the processor about its pending charge, if any.
   * It never starts a charge. Resolves to whether the booking could be read.
   */
  checkCharge: (bookingId: string) => Promise<boolean>;
}

const REFETCH_ONCE = { forceRefetch: true, subscribe: false };

const { beginCardSetup, finishCardSetup, listPaymentMethods, payBooking } = paymentsApi.endpoints;
const { getBooking } = bookingsApi.endpoints;

export function usePayments(): Payments {
  const dispatch = useAppDispatch();
  const { cardPage } = useDevice();
  return {
    async savePaymentMethod() {
      const { setupId, url } = await dispatch(beginCardSetup.initiate()).unwrap();
      const pageResult = await cardPage.openCardPage(url);
      // Android can report a dismissal although the card was saved, so the server decides.
      const { data: paymentMethod, error } = await dispatch(finishCardSetup.initiate(setupId));
      if (!paymentMethod) {
        if (pageResult === 'dismissed') return null;
        throw error;
      }
      await dispatch(listPaymentMethods.initiate(undefined, REFETCH_ONCE));
      return paymentMethod;
    },
    async charge(bookingId, tipCents, attempt, paymentMethodId) {
      const input = { bookingId, tipCents, attempt, paymentMethodId };
      const result = await dispatch(payBooking.initiate(input)).unwrap();
      await dispatch(getBooking.initiate(bookingId, REFETCH_ONCE));
      return result;
    },
    async checkCharge(bookingId) {
      const { data, isSuccess } = await dispatch(getBooking.initiate(bookingId, REFETCH_ONCE));
      if (isSuccess && data.payment?.isPending) {
        // The server ignores the tip of an attempt that it already holds.
        const { attempt } = data.payment;
        await dispatch(payBooking.initiate({ bookingId, attempt, tipCents: 0 }));
      }
      return isSuccess;
    },
  };
}
