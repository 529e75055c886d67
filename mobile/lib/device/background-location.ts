import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { startLocationTask, stopLocationTask } from '../../tasks/location-task';
import type { BackgroundLocationPort, SharingNotice, SharingStartResult } from './ports';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs starts and stops in call order, so that a stop cannot overtake an open permission prompt. */
function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

async function startSharing(bookingId: string, notice: SharingNotice): Promise<SharingStartResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    // "Always" is optional: it only lets iOS relaunch a terminated app. Android's foreground
    // service outlives the app with the foreground permission alone.
    if (Platform.OS === 'ios') await Location.requestBackgroundPermissionsAsync();
    await startLocationTask(bookingId, notice);
    return 'started';
  } catch {
    return 'unavailable';
  }
}

export const backgroundLocation: BackgroundLocationPort = {
  startSharing: (bookingId, notice) => enqueueOperation(() => startSharing(bookingId, notice)),
  stopSharing: () => enqueueOperation(stopLocationTask),
};
