import type { Address } from '@hearthcut/core/schemas/addresses';
import type { Slots } from '@hearthcut/core/schemas/availability';
import type { BookingInput } from '@hearthcut/core/schemas/bookings';
import type { PaymentMethod } from '@hearthcut/core/schemas/payments';
import type { StylistProfile } from '@hearthcut/core/schemas/stylists';
import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useIdempotencyKey } from '../../hooks/use-idempotency-key';
import { isRefusal, toApiError, type ApiError } from '../../lib/api/api-error';
import { useListAddressesQuery } from '../../store/api/addresses-api';
import { useCreateBookingMutation } from '../../store/api/bookings-api';
import { useListPaymentMethodsQuery } from '../../store/api/payments-api';
import { useGetSlotsQuery } from '../../store/api/stylists-api';
import { useBrowseOrigin } from '../addresses/use-browse-origin';
import { getFreeStart } from '../booking-parts/slot-picker';
import type { QueryResult } from '../common/query-state';
import { findCard } from '../payments/cards';
import { hasTypedText, quoteItems, type BookingDraft, type Quote } from './draft';

export type MissingPart = 'services' | 'patchTest' | 'time' | 'freeTime' | 'address' | 'card';

/** The request to send, or else the first thing that it lacks, in the order of the screen. */
type Readiness =
  { input: BookingInput; missingPart?: never } | { input?: never; missingPart: MissingPart };

export interface BookingFormState {
  draft: BookingDraft;
  updateDraft: (changes: Partial<BookingDraft>) => void;
  quote: Quote;
  hasColour: boolean;
  slotsQuery: QueryResult<Slots>;
  startAt: string | null;
  address: Address | undefined;
  card: PaymentMethod | undefined;
  isLoadingCards: boolean;
  missingPart: MissingPart | undefined;
  /** Opens the confirmation on success. Resolves to the error otherwise. */
  submitBooking: () => Promise<ApiError | undefined>;
  isSubmitting: boolean;
  /** The last submit's error, until the draft changes. */
  error: ApiError | undefined;
}

/** Holds the draft, and resolves it against the current prices, free times, addresses and cards. */
export function useBookingForm(
  stylist: StylistProfile,
  initialDraft: BookingDraft,
): BookingFormState {
  const [draft, setDraft] = useState(initialDraft);
  const [createBooking, request] = useCreateBookingMutation();
  const { addIdempotencyKey } = useIdempotencyKey();
  const { allowLeaving } = useDiscardGuard(hasTypedText(draft, initialDraft));
  const error = request.error && toApiError(request.error);

  const quote = quoteItems(draft.items, stylist);
  const hasColour = quote.items.some(({ category }) => category === 'colour');
  const serviceIds = quote.items.map(({ serviceId }) => serviceId);
  const slotsQuery = useGetSlotsQuery(
    serviceIds.length > 0 ? { stylistId: stylist.id, serviceIds } : skipToken,
  );
  // Unless it was refused, the client's own request may be what took the time off the grid.
  const mayHoldSlot = !request.isUninitialized && !(error && isRefusal(error));
  const startAt = mayHoldSlot ? draft.slot.startAt : getFreeStart(slotsQuery.data, draft.slot);

  const { data: addresses } = useListAddressesQuery();
  const origin = useBrowseOrigin();
  const address = draft.addressId
    ? addresses?.find(({ id }) => id === draft.addressId)
    : origin.address;
  const { data: cards, isLoading: isLoadingCards } = useListPaymentMethodsQuery();
  const card = findCard(cards, draft.paymentMethodId);

  function checkReadiness(): Readiness {
    if (serviceIds.length === 0) return { missingPart: 'services' };
    if (hasColour && !draft.patchTest) return { missingPart: 'patchTest' };
    if (!startAt) return { missingPart: draft.slot.startAt ? 'freeTime' : 'time' };
    if (!address) return { missingPart: 'address' };
    if (!card) return { missingPart: 'card' };
    return {
      input: {
        stylistId: stylist.id,
        items: quote.items.map(({ serviceId, forName }) => ({ serviceId, forName })),
        startAt,
        addressId: address.id,
        paymentMethodId: card.id,
        notes: draft.notes,
        patchTest: hasColour ? draft.patchTest : null,
        expectedTotalCents: quote.totalCents,
      },
    };
  }
  const { input, missingPart } = checkReadiness();

  async function submitBooking(): Promise<ApiError | undefined> {
    if (!input) return undefined;
    const result = await createBooking(addIdempotencyKey(input));
    if (!result.data) return toApiError(result.error);
    allowLeaving();
    router.replace(`/client/confirmation/${result.data.id}`);
    return undefined;
  }

  function updateDraft(changes: Partial<BookingDraft>): void {
    if (request.isLoading) return;
    request.reset();
    setDraft((current) => ({ ...current, ...changes }));
  }

  return {
    draft,
    updateDraft,
    quote,
    hasColour,
    // The previous grid stays while a changed list of services loads, so the form does not jump.
    slotsQuery: { ...slotsQuery, currentData: slotsQuery.data },
    startAt,
    address,
    card,
    isLoadingCards,
    missingPart,
    submitBooking,
    isSubmitting: request.isLoading || request.isSuccess,
    error,
  };
}
