import { AppState } from 'react-native';
import type { Credentials, Session } from '../../lib/api/session';
import type { Unsubscribe } from '../../lib/device/ports';
import { baseApi } from '../api/base-api';
import { fillMissingCacheEntries } from '../offline/cache-entries';
import { savedDataRestored } from '../offline/saved-data-slice';
import {
  deleteSnapshot,
  hasInstallMarker,
  readSnapshot,
  resetStorage,
} from '../offline/snapshot-storage';
import { preferencesChanged } from '../preferences-slice';
import { signedIn, signedOut } from '../session-slice';
import type { AppThunk } from '../store';

/** Resolves to false after a reinstall, and when the stored tokens are unreadable. */
async function tryRestoreTokens(session: Session): Promise<boolean> {
  try {
    if (!(await hasInstallMarker())) return false;
    await session.restoreTokens();
    return true;
  } catch {
    return false;
  }
}

function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

function restoreFromDevice(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { client: { session, transport } }) => {
    // iOS can launch the app in the background before the first unlock, when storage is unreadable.
    if (AppState.currentState === 'background') await waitUntilActive();
    if (!(await tryRestoreTokens(session))) {
      await Promise.allSettled([session.clearTokens(), resetStorage()]);
    }
    const userId = session.getCredentials()?.claims.sub;
    const snapshot = userId ? await readSnapshot(userId) : null;
    if (!snapshot) return;
    transport.clockOffsetMs.setValue(snapshot.clockOffsetMs);
    dispatch(preferencesChanged(snapshot.preferences));
    dispatch(savedDataRestored(snapshot.savedData));
    dispatch(fillMissingCacheEntries());
  };
}

function applyCredentials(credentials: Credentials | null): AppThunk {
  return (dispatch, getState, { ports }) => {
    const { isRestored, user: previousUser } = getState().session;
    const user = credentials && { id: credentials.claims.sub, role: credentials.claims.role };
    if (isRestored && user?.id === previousUser?.id && user?.role === previousUser?.role) return;

    const hasUserLeft = previousUser !== null && previousUser.id !== user?.id;
    if (hasUserLeft || !user) dispatch(signedOut());
    if (hasUserLeft) {
      dispatch(baseApi.util.resetApiState());
      void deleteSnapshot(previousUser.id);
      void ports.push.unregisterDevice();
      void ports.backgroundLocation.stopSharing();
      ports.sharing.clearSharedFiles();
    }
    if (user) dispatch(signedIn(user));
  };
}

/** Mirrors the session in the store, and removes a user's data from the device when they leave. */
export function syncSession(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { client: { session } }) => {
    let isStopped = false;
    const unsubscribe = session.subscribe((credentials) => {
      if (getState().session.isRestored) dispatch(applyCredentials(credentials));
    });
    void dispatch(restoreFromDevice()).then(() => {
      if (!isStopped) dispatch(applyCredentials(session.getCredentials()));
    });
    return () => {
      isStopped = true;
      unsubscribe();
    };
  };
}
