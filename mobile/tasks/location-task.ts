import type { Point } from '@hearthcut/core/geo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { colors } from '../constants/theme';
import { toPoint } from '../lib/device/coordinates';
import { createFixThrottle, LOCATION_UPDATE_OPTIONS } from '../lib/device/location-updates';
import type { SharingNotice } from '../lib/device/ports';

const TASK_NAME = 'share-location';

// The system can run the task in a new process, so the booking's id cannot live in memory.
const BOOKING_ID_KEY = 'location-task/booking-id';

/** `refused` means that no later ping can succeed; `failed` is a network or server error. */
export type PingResult = 'sent' | 'refused' | 'failed';

export type SendPing = (bookingId: string, point: Point) => Promise<PingResult>;

interface LocationBatch {
  locations: Location.LocationObject[];
}

/** Call this at module scope in the entry point: a headless launch mounts no components. */
export function defineLocationTask(sendPing: SendPing): void {
  const acceptFix = createFixThrottle();

  TaskManager.defineTask<LocationBatch>(TASK_NAME, async ({ data, error }) => {
    // In the foreground, `startLocationSharing` sends the pings.
    if (error || AppState.currentState === 'active') return;
    const latestFix = data.locations.at(-1);
    if (!latestFix || !acceptFix(latestFix)) return;

    const bookingId = await AsyncStorage.getItem(BOOKING_ID_KEY);
    if (!bookingId) return stopLocationTask();

    const result = await sendPing(bookingId, toPoint(latestFix.coords));
    if (result !== 'refused') return;

    // Sharing may have moved to another booking while the request was in flight.
    const currentBookingId = await AsyncStorage.getItem(BOOKING_ID_KEY);
    if (currentBookingId === bookingId) await stopLocationTask();
  });
}

export async function startLocationTask(bookingId: string, notice: SharingNotice): Promise<void> {
  await AsyncStorage.setItem(BOOKING_ID_KEY, bookingId);
  await Location.startLocationUpdatesAsync(TASK_NAME, {
    ...LOCATION_UPDATE_OPTIONS,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notice.title,
      notificationBody: notice.body,
      notificationColor: colors.accent,
      killServiceOnDestroy: false,
    },
  });
}

export async function stopLocationTask(): Promise<void> {
  await AsyncStorage.removeItem(BOOKING_ID_KEY);
  if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}
