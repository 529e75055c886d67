import { expect, test } from 'vitest';
import { calculateDistanceKm } from './geo';
import { assessTravelGap, buildTracking, isLocationShared } from './travel';

const HOME = { lat: 51.5, lng: -0.1 };
const KM_PER_DEGREE_LATITUDE = 111.195;
const PING_TIME = new Date('2027-06-17T12:30:00Z');

function getPointNorthOfHome(distanceKm: number) {
  return { ...HOME, lat: HOME.lat + distanceKm / KM_PER_DEGREE_LATITUDE };
}

test.for([
  ['London to Manchester', { lat: 51.5074, lng: -0.1278 }, { lat: 53.4808, lng: -2.2426 }, 262],
  ['across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['to the same point', HOME, HOME, 0],
] as const)('the straight-line distance %s', ([, from, to, expectedKm]) => {
  expect(calculateDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
});

test.for([
  { distanceKm: 0, etaMin: 1 },
  { distanceKm: 2.9, etaMin: 9 },
  { distanceKm: 19.9, etaMin: 60 },
])('$distanceKm km away gives an ETA of $etaMin min', ({ distanceKm, etaMin }) => {
  const ping = { ...getPointNorthOfHome(distanceKm), at: PING_TIME };
  expect(buildTracking(ping, HOME, PING_TIME).etaMin).toBe(etaMin);
});

test.for([
  { now: '2027-06-17T12:32:00.000Z', etaMin: 9 },
  { now: '2027-06-17T12:32:00.001Z', etaMin: null },
])('a position from 12:30 has the ETA $etaMin at $now', ({ now, etaMin }) => {
  const ping = { ...getPointNorthOfHome(2.9), at: PING_TIME };
  expect(buildTracking(ping, HOME, new Date(now)).etaMin).toBe(etaMin);
});

test.for([
  ['on_the_way', '2027-06-17T14:59:59.999Z', true],
  ['on_the_way', '2027-06-17T15:00:00.000Z', false],
  ['confirmed', '2027-06-17T12:30:00.000Z', false],
  ['arrived', '2027-06-17T12:30:00.000Z', false],
] as const)('sharing for a 13:00Z visit that is %s at %s is %s', ([status, now, expected]) => {
  const booking = { status, startAt: new Date('2027-06-17T13:00:00Z') };
  expect(isLocationShared(booking, new Date(now))).toBe(expected);
});

test.for([
  { exactKm: 0.1, gapMin: 30, distanceKm: 1, isTooShort: false },
  { exactKm: 15.2, gapMin: 54, distanceKm: 15, isTooShort: true },
  { exactKm: 15.2, gapMin: 55, distanceKm: 15, isTooShort: false },
])('$gapMin min for $exactKm km is too short: $isTooShort', ({ exactKm, ...expected }) => {
  const gap = assessTravelGap(HOME, getPointNorthOfHome(exactKm), expected.gapMin);
  expect(gap).toMatchObject(expected);
});
