import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { preferencesSchema } from '../preferences-slice';
import { redactSavedData } from './redaction';
import { savedDataSchema } from './saved-data-slice';

const INSTALL_MARKER_KEY = 'hearthcut/installed';

/** Followed by the user's id. */
const SNAPSHOT_KEY_PREFIX = 'hearthcut/snapshot/';

const snapshotSchema = z.object({
  savedData: savedDataSchema,
  preferences: preferencesSchema,
  clockOffsetMs: z.number(),
});
/** What is stored on the device for one user. */
type Snapshot = z.infer<typeof snapshotSchema>;

function redactSnapshot(userId: string, snapshot: Snapshot): Snapshot {
  const now = new Date(Date.now() + snapshot.clockOffsetMs);
  return { ...snapshot, savedData: redactSavedData(snapshot.savedData, userId, now) };
}

/** Resolves to null if the snapshot is missing, unreadable or from an incompatible app version. */
export async function readSnapshot(userId: string): Promise<Snapshot | null> {
  try {
    const json = await AsyncStorage.getItem(SNAPSHOT_KEY_PREFIX + userId);
    return json ? redactSnapshot(userId, snapshotSchema.parse(JSON.parse(json))) : null;
  } catch {
    return null;
  }
}

export function writeSnapshot(userId: string, snapshot: Snapshot): Promise<void> {
  const json = JSON.stringify(redactSnapshot(userId, snapshot));
  return AsyncStorage.setItem(SNAPSHOT_KEY_PREFIX + userId, json);
}

export function deleteSnapshot(userId: string): Promise<void> {
  return AsyncStorage.removeItem(SNAPSHOT_KEY_PREFIX + userId);
}

/** Uninstalling clears AsyncStorage but not the iOS keychain, so the marker detects a reinstall. */
export async function hasInstallMarker(): Promise<boolean> {
  return (await AsyncStorage.getItem(INSTALL_MARKER_KEY)) !== null;
}

/** Deletes every user's snapshot and writes the install marker. */
export async function resetStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const snapshotKeys = keys.filter((key) => key.startsWith(SNAPSHOT_KEY_PREFIX));
  await Promise.all(snapshotKeys.map((key) => AsyncStorage.removeItem(key)));
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
}
