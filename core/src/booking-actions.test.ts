import { describe, expect, test } from 'vitest';
import { findAction, listBookingActions, type BookingActionState } from './booking-actions';
import { isContactShared } from './booking-windows';
import { addMilliseconds } from './durations';
import type { Role } from './schemas/accounts';
import type { BookingActionType } from './schemas/bookings';

const REQUESTED_AT = new Date('2027-06-14T08:00:00Z');
const START_AT = new Date('2027-06-17T13:00:00Z');
const END_AT = new Date('2027-06-17T14:00:00Z');
const PAID_AT = new Date('2027-06-27T14:00:00Z');

const requested: BookingActionState = {
  status: 'requested',
  startAt: START_AT,
  endAt: END_AT,
  expiresAt: new Date('2027-06-14T10:00:00Z'),
  acceptedAt: null,
  closedAt: null,
  paidAt: null,
  isNoShow: false,
  subtotalCents: 4000,
  dueCents: 0,
  moveProposedBy: null,
  reviewRating: null,
};
const confirmed = { ...requested, status: 'confirmed', acceptedAt: REQUESTED_AT } as const;
const waived = { ...confirmed, status: 'completed', closedAt: END_AT } as const;
const cancelled = { ...confirmed, status: 'cancelled', closedAt: START_AT } as const;

const BOOKINGS = {
  requested,
  confirmed,
  waived,
  cancelled,
  declined: { ...requested, status: 'declined', closedAt: REQUESTED_AT },
  proposed: { ...confirmed, moveProposedBy: 'client' },
  onTheWay: { ...confirmed, status: 'on_the_way' },
  arrived: { ...confirmed, status: 'arrived' },
  unpaid: { ...waived, dueCents: 4900 },
  paid: { ...waived, paidAt: PAID_AT },
  reviewed: { ...waived, paidAt: PAID_AT, reviewRating: 5 },
  feeDue: { ...cancelled, dueCents: 2000 },
  feePaid: { ...cancelled, paidAt: START_AT },
} satisfies Record<string, BookingActionState>;

type BookingName = keyof typeof BOOKINGS;
const BOOKING_NAMES = Object.keys(BOOKINGS) as BookingName[];

function getAction(name: BookingName, role: Role, type: BookingActionType, now: Date) {
  return findAction({ actions: listBookingActions(BOOKINGS[name], role, now) }, type);
}

test.for([
  ['client', 'pay', ['unpaid', 'feeDue']],
  ['stylist', 'pay', []],
  ['client', 'review', ['paid']],
  ['stylist', 'review', []],
  ['client', 'cancel', ['confirmed', 'proposed', 'onTheWay']],
  ['client', 'report_no_show', ['confirmed', 'proposed', 'onTheWay']],
  ['stylist', 'report_no_show', []],
  ['stylist', 'propose_move', ['confirmed', 'proposed']],
  ['stylist', 'accept_move', ['proposed']],
  ['client', 'accept_move', []],
  ['client', 'withdraw_move', ['proposed']],
  ['client', 'report_safety', ['confirmed', 'proposed', 'onTheWay', 'arrived']],
  ['admin', 'message', []],
] as const)('after the start, the %s is offered %s on %j only', ([role, type, expected]) => {
  expect(BOOKING_NAMES.filter((name) => getAction(name, role, type, PAID_AT))).toEqual(expected);
});

test('a request past its deadline offers nothing', () => {
  expect(listBookingActions(requested, 'stylist', requested.expiresAt)).toEqual([]);
});

test('a gated step says when it opens, until it does', () => {
  const opensAt = '2027-06-17T10:00:00.000Z';
  expect(getAction('confirmed', 'stylist', 'depart', REQUESTED_AT)?.opensAt).toBe(opensAt);
  expect(getAction('confirmed', 'stylist', 'depart', new Date(opensAt))).toEqual({
    type: 'depart',
    status: 'on_the_way',
  });
});

test('cancel quotes the fee for its reader as of now', () => {
  expect(getAction('confirmed', 'client', 'cancel', REQUESTED_AT)?.feeCents).toBe(0);
  expect(getAction('confirmed', 'client', 'cancel', START_AT)?.feeCents).toBe(2000);
  expect(getAction('confirmed', 'stylist', 'cancel', START_AT)?.feeCents).toBe(0);
});

test('a safety report is not offered days before the visit', () => {
  expect(getAction('confirmed', 'client', 'report_safety', REQUESTED_AT)).toBeUndefined();
});

describe('windows', () => {
  test.for([
    ['message', 'paid', '2027-06-18T13:59:59.999Z'],
    ['message', 'declined', '2027-06-15T07:59:59.999Z'],
    ['review', 'paid', '2027-07-27T14:00:00.000Z'],
    ['report_problem', 'paid', '2027-07-27T14:00:00.000Z'],
    ['report_problem', 'waived', '2027-07-17T14:00:00.000Z'],
    ['report_problem', 'cancelled', '2027-07-17T13:00:00.000Z'],
  ] as const)('%s on a %s booking is last offered at %s', ([type, name, instant]) => {
    const lastOpenAt = new Date(instant);
    expect(getAction(name, 'client', type, lastOpenAt)).toBeDefined();
    expect(getAction(name, 'client', type, addMilliseconds(lastOpenAt, 1))).toBeUndefined();
  });

  test.for(['pay', 'report_problem'] as const)('%s never closes while money is due', (type) => {
    expect(getAction('unpaid', 'client', type, new Date('2030-01-01'))).toBeDefined();
  });

  test.for(['requested', 'declined'] as const)('a %s booking cannot be reported', (name) => {
    expect(getAction(name, 'client', 'report_problem', REQUESTED_AT)).toBeUndefined();
  });

  test.for([
    ['requested', '2027-06-14T08:00:00.000Z', false],
    ['confirmed', '2027-06-14T08:00:00.000Z', true],
    ['cancelled', '2027-06-17T13:00:00.000Z', false],
    ['paid', '2027-06-18T13:59:59.999Z', true],
    ['paid', '2027-06-18T14:00:00.000Z', false],
    ['arrived', '2027-06-18T14:00:00.000Z', false],
  ] as const)('contact sharing on a %s booking at %s is %s', ([name, now, expected]) => {
    expect(isContactShared(BOOKINGS[name], new Date(now))).toBe(expected);
  });
});
