import { calculateDistanceKm } from '@hearthcut/core/geo';
import { BRIXTON, ISLINGTON } from '../../../test/jest/device-fixtures';
import { calculateMapBounds } from './map-bounds';

test('centres a single point at street level', () => {
  const { north, south } = calculateMapBounds([ISLINGTON]);

  expect(calculateDistanceKm(ISLINGTON, { ...ISLINGTON, lat: north })).toBeCloseTo(0.25);
  expect(calculateDistanceKm(ISLINGTON, { ...ISLINGTON, lat: south })).toBeCloseTo(0.25);
});

test('contains every point', () => {
  const { north, east, south, west } = calculateMapBounds([ISLINGTON, BRIXTON]);

  expect(north).toBeGreaterThan(ISLINGTON.lat);
  expect(east).toBeGreaterThan(ISLINGTON.lng);
  expect(south).toBeLessThan(BRIXTON.lat);
  expect(west).toBeLessThan(BRIXTON.lng);
});

test('extends to the radius of the circle on both axes', () => {
  const { north, east } = calculateMapBounds([], { center: ISLINGTON, radiusKm: 50 });

  expect(calculateDistanceKm(ISLINGTON, { ...ISLINGTON, lat: north })).toBeCloseTo(50);
  expect(calculateDistanceKm(ISLINGTON, { ...ISLINGTON, lng: east })).toBeCloseTo(50);
});
