import type { BookingActionState } from '@hearthcut/core/booking-actions';
import { DomainError } from '@hearthcut/core/errors';
import type { Point } from '@hearthcut/core/geo';
import type { PriceBreakdown } from '@hearthcut/core/pricing';
import type { PartyRole, Role } from '@hearthcut/core/schemas/accounts';
import type { Address } from '@hearthcut/core/schemas/addresses';
import type { Availability } from '@hearthcut/core/schemas/availability';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Message } from '@hearthcut/core/schemas/messages';
import type { Device } from '@hearthcut/core/schemas/notifications';
import type { PaymentMethod, PayResult } from '@hearthcut/core/schemas/payments';
import type { Photo } from '@hearthcut/core/schemas/photos';
import type { Review } from '@hearthcut/core/schemas/reviews';
import type { Service } from '@hearthcut/core/schemas/services';
import type { ServerEventPayloads } from '@hearthcut/core/schemas/socket-events';
import type { StylistSettings } from '@hearthcut/core/schemas/stylist-settings';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

export const CURRENCY = 'GBP';

export interface Card extends PaymentMethod {
  isDeclining: boolean;
}

/** Every user has the fields of every role; those of other roles stay empty. */
export interface User {
  id: string;
  phone: string;
  role: Role | null;
  name: string;
  addresses: Address[];
  cards: Card[];
  settings: Omit<StylistSettings, 'missingSteps'>;
  services: Service[];
  availability: Availability;
  portfolio: Photo[];
}

export interface Session {
  id: string;
  user: User;
  refreshToken: string;
  device?: Device;
}

type StoredReplyField =
  | 'id'
  | 'ref'
  | 'timeZone'
  | 'createdAt'
  | 'items'
  | 'notes'
  | 'patchTest'
  | 'paymentState'
  | 'receipt'
  | 'cancelledBy'
  | 'cancelReason'
  | 'cancelFeeCents'
  | 'disputes';

export interface BookingRecord
  extends
    BookingActionState,
    PriceBreakdown,
    Pick<Booking, StoredReplyField>,
    Record<PartyRole, User> {
  address: Address;
  paymentMethodId: string;
  moveStartAt: Date | null;
  ping: (Point & { at: Date }) | null;
  charges: { attempt: number; result: PayResult }[];
  /** The stylist's share of the charge, net of refunds. */
  earnedCents: number;
  messages: Message[];
}

export function createState() {
  return {
    users: [] as User[],
    sessions: [] as Session[],
    bookings: [] as BookingRecord[],
    reviews: [] as (Review & { stylistId: string })[],
    codesByPhone: new Map<string, string>(),
    cardNumbersBySetupId: new Map<string, string>(),
    /** Emits `(name, payload)` under the id of each recipient. */
    socketEvents: new EventEmitter(),
  };
}
export type State = ReturnType<typeof createState>;

export function addUser(state: State, phone: string): User {
  const user: User = {
    id: randomUUID(),
    phone,
    role: null,
    name: '',
    addresses: [],
    cards: [],
    services: [],
    portfolio: [],
    availability: { rules: [], blackouts: [], timeOff: [] },
    settings: {
      status: 'unsubmitted',
      rejectReason: null,
      licence: null,
      bio: '',
      baseLat: null,
      baseLng: null,
      baseLine: '',
      radiusKm: 10,
      travelFeeCents: 0,
      timeZone: 'Europe/London',
      autoAcceptRegulars: false,
    },
  };
  state.users.push(user);
  return user;
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new DomainError('not_found');
  return item;
}

export function listOwnBookings(state: State, user: User) {
  return state.bookings.filter(({ client, stylist }) => user === client || user === stylist);
}

export function publishEvent<Name extends keyof ServerEventPayloads>(
  state: State,
  recipients: User[],
  name: Name,
  payload: ServerEventPayloads[Name],
) {
  recipients.forEach(({ id }) => state.socketEvents.emit(id, name, payload));
}
