import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { ApiClient } from '../lib/api/api-client';
import { createLiveConnection, type LiveConnection } from '../lib/api/live-connection';
import type { DevicePorts } from '../lib/device/ports';
import { baseApi } from './api/base-api';
import { connectionSlice } from './connection-slice';
import { savedDataSlice } from './offline/saved-data-slice';
import { preferencesSlice } from './preferences-slice';
import { sessionSlice } from './session-slice';
import { snackbarSlice } from './snackbar-slice';

const rootReducer = combineSlices(
  baseApi,
  connectionSlice,
  preferencesSlice,
  savedDataSlice,
  sessionSlice,
  snackbarSlice,
);

/** The extra argument of every thunk. */
interface Services {
  client: ApiClient;
  ports: DevicePorts;
  liveConnection: LiveConnection;
  startListening: TypedStartListening<RootState>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(client: ApiClient, ports: DevicePorts): AppStore {
  const { middleware, startListening } = createListenerMiddleware<RootState>();
  const liveConnection = createLiveConnection(client);
  const services: Services = { client, ports, liveConnection, startListening };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(baseApi.middleware),
  });
}
