import type { Role } from '@hearthcut/core/schemas/accounts';
import type { NotificationKind, PushData } from '@hearthcut/core/schemas/notifications';
import { renderHook, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSignedInWrapper } from '../../../test/jest/signed-in-wrapper';
import { usePushNotifications } from './use-push-notifications';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn(), canDismiss: () => false },
}));
jest.useFakeTimers();

const DEVICE = { token: 'device-token', platform: 'ios' } as const;

/** Mounts the hook for user `u1`, as launched by `launchTap`, and waits for the registration. */
async function launchApp(role: Role, launchTap?: PushData) {
  const { wrapper, sendRequest } = createSignedInWrapper(
    { id: 'u1', role },
    {
      push: {
        registerDevice: async () => DEVICE,
        unregisterDevice: async () => {},
        subscribeToTaps(onTap) {
          if (launchTap) onTap(launchTap);
          return () => {};
        },
      },
    },
  );
  renderHook(usePushNotifications, { wrapper });
  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  return { sendRequest };
}

test('registers the device with the API', async () => {
  const { sendRequest } = await launchApp('client');

  expect(sendRequest.mock.calls).toMatchObject([[{ url: '/me/devices', data: DEVICE }]]);
});

test.each<[NotificationKind, Role, string]>([
  ['new_request', 'stylist', '/booking/b1'],
  ['on_the_way', 'client', '/booking/b1'],
  ['message', 'client', '/booking/b1/chat'],
  ['payment_reminder', 'client', '/client/pay/b1'],
  ['refund', 'client', '/client/receipt/b1'],
  ['refund', 'stylist', '/booking/b1'],
  ['new_review', 'stylist', '/stylist/u1/reviews'],
  ['payout', 'stylist', '/business/payouts'],
  ['licence_rejected', 'stylist', '/business/licence'],
  ['dispute_opened', 'admin', '/admin/booking/b1'],
])('a tap on a %s push takes the %s to %s', async (kind, role, expectedPath) => {
  await launchApp(role, { userId: 'u1', kind, bookingId: 'b1' });

  expect(router.push).toHaveBeenCalledWith(expectedPath);
});

test('a tap on a push about a tab switches to that tab', async () => {
  await launchApp('admin', { userId: 'u1', kind: 'licence_submitted' });

  expect(router.navigate).toHaveBeenCalledWith('/licences');
});

test('ignores a tap on another user’s push', async () => {
  await launchApp('client', { userId: 'u2', kind: 'accepted', bookingId: 'b1' });

  expect(router.push).not.toHaveBeenCalled();
});
