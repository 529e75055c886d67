import * as Location from 'expo-location';
import { BRIXTON, createFix, DENIED, GRANTED, ISLINGTON } from '../../../test/jest/device-fixtures';
import { position } from './position';

jest.mock('expo-location');
jest.useFakeTimers();

const location = jest.mocked(Location);
const subscription = { remove: jest.fn() };
const onResult = jest.fn();

beforeEach(() => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.watchPositionAsync.mockResolvedValue(subscription);
});

describe('getCurrentPosition', () => {
  test('returns the point of the fix', async () => {
    location.getCurrentPositionAsync.mockResolvedValue(createFix(ISLINGTON));

    expect(await position.getCurrentPosition()).toEqual({ status: 'located', point: ISLINGTON });
  });

  test('reports a denied permission', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await position.getCurrentPosition()).toEqual({ status: 'denied' });
  });

  test('reports unavailable when location services are off', async () => {
    location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await position.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });

  test('reports unavailable within 10 s when location is allowed but never answers', async () => {
    location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    void position.getCurrentPosition().then(onResult);
    await jest.advanceTimersByTimeAsync(9999);

    expect(onResult).toHaveBeenCalledWith({ status: 'unavailable' });
  });
});

describe('watchPosition', () => {
  function emitFix(fix: Location.LocationObject) {
    location.watchPositionAsync.mock.lastCall![1](fix);
  }

  test('reports at most one fix every 10 s', async () => {
    position.watchPosition(onResult);
    await jest.runAllTimersAsync();

    emitFix(createFix(BRIXTON, 0));
    emitFix(createFix(BRIXTON, 9999));
    emitFix(createFix(ISLINGTON, 10_000));

    expect(onResult.mock.calls.map(([result]) => result.point)).toEqual([BRIXTON, ISLINGTON]);
  });

  test('reports a denied permission', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    position.watchPosition(onResult);
    await jest.runAllTimersAsync();

    expect(onResult.mock.calls).toEqual([[{ status: 'denied' }]]);
  });

  test('removes a watch that was unsubscribed before it started', async () => {
    const unsubscribe = position.watchPosition(onResult);

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
