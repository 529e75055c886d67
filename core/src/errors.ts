/** Every error code of the API, with its HTTP status and the default message shown to users. */
export const ERROR_CATALOG = {
  invalid_input: [400, 'Please check what you entered.'],
  invalid_code: [400, 'That code isn’t right, or it has expired.'],
  invalid_photo: [400, 'That file isn’t a picture we can read. Use a JPEG, PNG or WebP.'],
  unauthenticated: [401, 'Please sign in again.'],
  forbidden: [403, 'Not allowed'],
  not_found: [404, 'We couldn’t find that.'],
  role_already_chosen: [409, 'This account has already been set up.'],
  account_has_active_bookings: [409, 'You still have a booking that is active or unsettled.'],
  limit_reached: [409, 'You’ve reached the limit. Remove one first.'],
  idempotency_key_reused: [409, 'That was already sent with different details.'],
  slot_taken: [409, 'That time was just booked — pick another.'],
  price_changed: [409, 'The price has changed. Check the new total before you confirm.'],
  fee_changed: [409, 'The cancellation fee has changed. Check it before you cancel.'],
  stylist_unavailable: [409, 'This stylist isn’t taking bookings at the moment.'],
  service_unavailable: [409, 'One of those services is no longer offered.'],
  outside_radius: [409, 'This stylist doesn’t travel to that address.'],
  too_many_open_requests: [409, 'You have 5 requests waiting. Wait for a reply, or cancel one.'],
  too_many_unpaid_bookings: [409, 'Please pay for an earlier booking before you make another.'],
  request_expired: [409, 'This request has expired.'],
  action_unavailable: [409, 'This booking has changed, so that’s no longer possible.'],
  action_not_open_yet: [409, 'It’s too early for that.'],
  nothing_due: [409, 'There is nothing to pay on this booking.'],
  payment_pending: [409, 'A payment is still being checked. Try again in a minute.'],
  card_required: [409, 'Add a card first.'],
  card_setup_incomplete: [409, 'The card wasn’t saved. Please try again.'],
  last_card_in_use: [409, 'Add another card first: a booking is still active or unpaid.'],
  already_reviewed: [409, 'You’ve already reviewed this visit.'],
  dispute_already_open: [409, 'You’ve already reported this booking. We’re looking into it.'],
  dispute_already_closed: [409, 'This dispute is already closed.'],
  refund_exceeds_charge: [409, 'That is more than is left to refund.'],
  refund_failed: [409, 'The card processor refused the refund.'],
  payout_exceeds_balance: [409, 'That is more than this stylist is owed.'],
  stylist_status_conflict: [409, 'This stylist’s details have changed. Please look again.'],
  stylist_suspended: [409, 'Your account is suspended, so the licence can’t be changed.'],
  too_large: [413, 'That is too large to send.'],
  rate_limited: [429, 'Too many tries. Please wait a little and try again.'],
  internal_error: [500, 'Something went wrong on our side. Please try again.'],
  temporarily_unavailable: [503, 'Hearthcut is busy just now. Please try again in a moment.'],
  sms_unavailable: [503, 'We couldn’t text you a code. Please try again in a moment.'],
  processor_unavailable: [503, 'We can’t reach the card processor. Please try again in a moment.'],
} as const satisfies Record<string, readonly [httpStatus: number, message: string]>;

export type ErrorCode = keyof typeof ERROR_CATALOG;

/** Maps a field's dotted path, such as `items.0.serviceId`, to the message shown under it. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
}

/** An expected refusal. Its message is user-facing text. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly httpStatus: number;
  readonly fields?: FieldErrors;

  constructor(code: ErrorCode, details: { message?: string; fields?: FieldErrors } = {}) {
    const [httpStatus, defaultMessage] = ERROR_CATALOG[code];
    super(details.message ?? defaultMessage);
    this.code = code;
    this.httpStatus = httpStatus;
    this.fields = details.fields;
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export function createFieldError(
  field: string,
  code: ErrorCode,
  message: string = ERROR_CATALOG[code][1],
): DomainError {
  return new DomainError(code, { message, fields: { [field]: message } });
}
