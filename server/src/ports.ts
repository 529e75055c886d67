import type { Device, PushMessage } from '@hearthcut/core/schemas/notifications';
import type { CardSetup } from '@hearthcut/core/schemas/payments';
import type { Geocoder } from './gazetteer/geocoder';

export interface Clock {
  now(): Date;
}

export interface SmsSender {
  /** `phone` is in E.164 form. */
  sendSms(phone: string, text: string): Promise<void>;
}

export interface Notifier {
  /** Called on each registration, for vendors that must be told of a token before they send to it. */
  registerDevice(userId: string, device: Device): Promise<void>;
  /** Must deliver to `devices` only: they are where the user is signed in now, and may be none. */
  send(userId: string, message: PushMessage, devices: Device[]): Promise<void>;
}

export interface SavedCard {
  token: string;
  brand: string;
  last4: string;
}

/** A definite outcome. An adapter that does not know the outcome must throw instead. */
export type TransferResult =
  { status: 'settled'; transactionId: string } | { status: 'failed'; reason: string };

interface TransferRequest {
  /** A repeated key must return the first result and move no money. */
  key: string;
  amountCents: number;
  currency: string;
}

export interface ChargeRequest extends TransferRequest {
  bookingId: string;
  customerId: string;
  cardToken: string;
}

export interface RefundRequest extends TransferRequest {
  chargeTransactionId: string;
}

export interface PaymentProcessor {
  /** Returns the processor's card page, which must redirect to `returnUrl` when it is done. */
  beginCardSetup(request: { customerId: string; returnUrl: string }): Promise<CardSetup>;
  /** Returns null while the card page has not been completed. */
  finishCardSetup(setupId: string): Promise<SavedCard | null>;
  /** Must succeed for a card that is already removed. */
  removeCard(cardToken: string): Promise<void>;
  charge(request: ChargeRequest): Promise<TransferResult>;
  /** Returns null for a key that the processor has never received. */
  findCharge(key: string): Promise<TransferResult | null>;
  refund(request: RefundRequest): Promise<TransferResult>;
}

/** What the operator's adapters module exports. */
export interface VendorAdapters {
  smsSender: SmsSender;
  paymentProcessor: PaymentProcessor;
  notifier: Notifier;
}

export interface Ports extends VendorAdapters {
  clock: Clock;
  /** Defaults to the bundled gazetteer. */
  geocoder?: Geocoder;
}
