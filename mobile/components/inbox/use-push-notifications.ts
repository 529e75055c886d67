import type { Device } from '@hearthcut/core/schemas/notifications';
import { useEffect, useState } from 'react';
import { useIsOffline } from '../../hooks/use-is-offline';
import { useDevice } from '../../lib/device/device-context';
import { useRegisterDeviceMutation } from '../../store/api/notifications-api';
import { useAppSelector } from '../../store/hooks';
import { openNotification } from './open-notification';

/**
 * Registers this device for pushes, and opens the screen for each tap. Call it from the tabs, so
 * that the tap that launched the app opens its screen over them.
 */
export function usePushNotifications(): void {
  const { push } = useDevice();
  const user = useAppSelector((state) => state.session.user);
  const isOffline = useIsOffline();
  const [registerDevice] = useRegisterDeviceMutation();
  const [device, setDevice] = useState<Device | null>(null);

  useEffect(() => {
    void push.registerDevice().then(setDevice);
  }, [push]);

  useEffect(() => {
    if (device && !isOffline) void registerDevice(device);
  }, [device, isOffline, registerDevice]);

  useEffect(
    () =>
      push.subscribeToTaps((data) => {
        // A push can outlive the sign-in that it was sent to.
        if (data.userId === user?.id) openNotification(data, user);
      }),
    [push, user],
  );
}
