import type { PropsWithChildren } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import type { ApiClient } from '../../mobile/lib/api/api-client';
import { DeviceProvider } from '../../mobile/lib/device/device-context';
import type { DevicePorts } from '../../mobile/lib/device/ports';
import { signedIn, type SessionUser } from '../../mobile/store/session-slice';
import { createAppStore } from '../../mobile/store/store';

/** A `renderHook` wrapper with the real store, the given ports and a mock in place of HTTP. */
export function createSignedInWrapper(user: SessionUser, ports: Partial<DevicePorts>) {
  const sendRequest = jest.fn().mockResolvedValue({});
  const client = {
    apiUrl: 'http://127.0.0.1',
    session: { getCredentials: () => ({}) },
    sendRequest,
  };
  const store = createAppStore(client as unknown as ApiClient, ports as DevicePorts);
  store.dispatch(signedIn(user));

  const wrapper = ({ children }: PropsWithChildren) => (
    <DeviceProvider ports={ports as DevicePorts}>
      <StoreProvider store={store}>{children}</StoreProvider>
    </DeviceProvider>
  );
  return { wrapper, store, sendRequest };
}
