import type { Point } from '@hearthcut/core/geo';
import { PermissionStatus, type PermissionResponse } from 'expo';
import type { LocationObject } from 'expo-location';

export const GRANTED: PermissionResponse = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: 'never',
};

export const DENIED: PermissionResponse = {
  ...GRANTED,
  status: PermissionStatus.DENIED,
  granted: false,
};

export const ISLINGTON = { lat: 51.538, lng: -0.103 };
export const BRIXTON = { lat: 51.462, lng: -0.115 };

export function createFix({ lat, lng }: Point, timestamp = 0) {
  return { coords: { latitude: lat, longitude: lng }, timestamp } as LocationObject;
}
