import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { DENIED, GRANTED } from '../../../test/jest/device-fixtures';
import { push } from './push';

const PUSH_DATA = { userId: 'user-1', kind: 'accepted', bookingId: 'booking-1' };

const notifications = jest.mocked(Notifications);
const onTap = jest.fn();

function createResponse(data: object) {
  return {
    notification: { request: { identifier: 'notification-1', content: { data } } },
  } as Notifications.NotificationResponse;
}

function emitResponse(response: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](response);
}

beforeEach(() => {
  notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
});

describe('registration', () => {
  test('returns the native token and the platform', async () => {
    expect(await push.registerDevice()).toEqual({ token: 'native-token', platform: Platform.OS });
  });

  test('returns null when notifications are denied', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(DENIED);

    expect(await push.registerDevice()).toBeNull();
  });

  test('returns null when the push service is unreachable', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await push.registerDevice()).toBeNull();
  });

  test('removes delivered notifications even when unregistering fails', async () => {
    notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('Offline'));

    await push.unregisterDevice();

    expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('taps', () => {
  test('reports the data of a tapped push', () => {
    push.subscribeToTaps(onTap);

    emitResponse(createResponse(PUSH_DATA));

    expect(onTap.mock.calls).toEqual([[PUSH_DATA]]);
  });

  test('reports the tap that launched the app to the first subscriber only', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse(PUSH_DATA));

    push.subscribeToTaps(onTap);
    push.subscribeToTaps(onTap);

    expect(onTap.mock.calls).toEqual([[PUSH_DATA]]);
  });

  test('reports the launch tap once when it also arrives as an event', () => {
    notifications.getLastNotificationResponse.mockReturnValue(createResponse(PUSH_DATA));
    push.subscribeToTaps(onTap);

    emitResponse(createResponse(PUSH_DATA));

    expect(onTap).toHaveBeenCalledTimes(1);
  });

  test('ignores a push whose data is not valid', () => {
    push.subscribeToTaps(onTap);

    emitResponse(createResponse({ kind: 'unknown' }));

    expect(onTap).not.toHaveBeenCalled();
  });
});
