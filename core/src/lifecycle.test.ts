import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMilliseconds, DAY_MS } from './durations';
import type { DomainError } from './errors';
import {
  assertTransitionAllowed,
  BOOKING_STATUSES,
  getRequestExpiry,
  quoteCancelFee,
  TRANSITION_NAMES,
  TRANSITIONS,
  type Actor,
  type BookingStatus,
  type LifecycleState,
  type TransitionName,
} from './lifecycle';

const START_AT = new Date('2027-06-17T13:00:00Z');
const EXPIRES_AT = new Date('2027-06-14T10:00:00Z');
const BEFORE_EXPIRY = addMilliseconds(EXPIRES_AT, -1);

function buildState(status: BookingStatus, overrides?: Partial<LifecycleState>): LifecycleState {
  const times = { startAt: START_AT, expiresAt: EXPIRES_AT };
  return { status, ...times, paidAt: null, isNoShow: false, ...overrides };
}

function getOutcome(name: TransitionName, state: LifecycleState, actor: Actor, now: Date) {
  try {
    assertTransitionAllowed(name, state, actor, now);
    return 'allowed';
  } catch (error) {
    return (error as DomainError).code;
  }
}

function listNextStatuses(state: LifecycleState, actor: Actor) {
  const now = state.status === 'requested' ? BEFORE_EXPIRY : addMilliseconds(START_AT, DAY_MS);
  const names = TRANSITION_NAMES.filter(
    (name) => getOutcome(name, state, actor, now) === 'allowed',
  );
  return [...new Set(names.map((name) => TRANSITIONS[name].to))];
}

test.for([
  { status: 'requested', client: ['cancelled'], stylist: ['confirmed', 'declined', 'cancelled'] },
  { status: 'confirmed', client: ['cancelled'], stylist: ['on_the_way', 'cancelled'] },
  { status: 'on_the_way', client: ['cancelled'], stylist: ['arrived', 'cancelled'] },
  { status: 'arrived', client: [], stylist: ['in_progress'] },
  { status: 'in_progress', client: [], stylist: ['completed'] },
  { status: 'completed', client: [], stylist: [] },
  { status: 'cancelled', client: [], stylist: [] },
  { status: 'declined', client: [], stylist: [] },
  { status: 'expired', client: [], stylist: [] },
] as const)('from $status the client reaches $client and the stylist $stylist', (row) => {
  expect(listNextStatuses(buildState(row.status), 'client')).toEqual(row.client);
  expect(listNextStatuses(buildState(row.status), 'stylist')).toEqual(row.stylist);
});

test.for([
  ['a stuck visit either way', buildState('in_progress'), ['cancelled', 'completed']],
  ['a no-show as completed', buildState('cancelled', { isNoShow: true }), ['completed']],
  ['no other cancellation', buildState('cancelled'), []],
  ['no paid visit', buildState('completed', { paidAt: START_AT }), []],
] as const)('the operator settles %s', ([, state, expected]) => {
  expect(listNextStatuses(state, 'admin')).toEqual(expected);
});

test.for([
  ['depart', '2027-06-17T10:00:00Z', 'confirmed', 'stylist'],
  ['arrive', '2027-06-17T12:00:00Z', 'on_the_way', 'stylist'],
  ['report_no_show', '2027-06-17T13:30:00Z', 'on_the_way', 'client'],
] as const)('for a 13:00Z visit, %s opens at exactly %s', ([name, instant, status, actor]) => {
  const state = buildState(status);
  const opensAt = new Date(instant);
  expect(getOutcome(name, state, actor, addMilliseconds(opensAt, -1))).toBe('action_not_open_yet');
  expect(getOutcome(name, state, actor, opensAt)).toBe('allowed');
});

test.for([
  ['start', 'arrived'],
  ['complete', 'in_progress'],
] as const)('%s has no time gate', ([name, status]) => {
  expect(getOutcome(name, buildState(status), 'stylist', EXPIRES_AT)).toBe('allowed');
});

test('a request can be accepted until just before its deadline', () => {
  const request = buildState('requested');
  expect(getOutcome('accept', request, 'stylist', BEFORE_EXPIRY)).toBe('allowed');
  expect(getOutcome('accept', request, 'stylist', EXPIRES_AT)).toBe('request_expired');
});

test.for([
  ['2 h after it is made', '2027-06-14T08:00:00Z', '2027-06-14T10:00:00Z'],
  ['1 h before the start if that is sooner', '2027-06-17T10:30:00Z', '2027-06-17T12:00:00Z'],
] as const)('a request expires %s', ([, createdAt, expected]) => {
  expect(getRequestExpiry(new Date(createdAt), START_AT)).toEqual(new Date(expected));
});

test.for([
  ['client', '2027-06-17T01:00:00.000Z', 0],
  ['client', '2027-06-17T01:00:00.001Z', 2000],
  ['client', '2027-06-17T13:10:00.000Z', 2000],
  ['stylist', '2027-06-17T12:00:00.000Z', 0],
  ['admin', '2027-06-17T12:00:00.000Z', 0],
  ['system', '2027-06-17T12:00:00.000Z', 0],
] as const)('cancelling a 13:00Z visit as %s at %s costs %i', ([actor, now, feeCents]) => {
  const booking = { startAt: START_AT, subtotalCents: 4000 };
  expect(quoteCancelFee(booking, actor, new Date(now))).toBe(feeCents);
});

test('no series of attempts by the parties or the system skips a step or goes back', () => {
  const attempt = fc.record({
    name: fc.constantFrom(...TRANSITION_NAMES),
    actor: fc.constantFrom<Actor>('client', 'stylist', 'stylist', 'system'),
    now: fc.constantFrom(BEFORE_EXPIRY, START_AT, addMilliseconds(START_AT, DAY_MS)),
  });
  const steps = ['requested', 'confirmed', 'on_the_way', 'arrived', 'in_progress', 'completed'];
  const exits: Partial<Record<BookingStatus, string[]>> = {
    requested: ['cancelled', 'declined', 'expired'],
    confirmed: ['cancelled'],
    on_the_way: ['cancelled'],
  };
  const reachedStatuses = new Set<BookingStatus>(['requested']);

  const property = fc.property(fc.array(attempt, { minLength: 80 }), (attempts) => {
    let status: BookingStatus = 'requested';
    for (const { name, actor, now } of attempts) {
      if (getOutcome(name, buildState(status), actor, now) !== 'allowed') continue;
      const nextStep = steps.includes(status) ? steps[steps.indexOf(status) + 1] : undefined;
      expect([nextStep, ...(exits[status] ?? [])]).toContain(TRANSITIONS[name].to);
      status = TRANSITIONS[name].to;
      reachedStatuses.add(status);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
  expect(reachedStatuses).toEqual(new Set(BOOKING_STATUSES));
});
