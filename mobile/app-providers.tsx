import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { fontFamilies } from './constants/theme';
import { ApiClientContext } from './hooks/use-api-client';
import { i18n } from './i18n/i18n';
import { getApiClient } from './lib/api/api-client';
import { DeviceProvider } from './lib/device/device-context';
import type { DevicePorts } from './lib/device/ports';
import { useAppSelector } from './store/hooks';
import { createAppStore } from './store/store';
import { startSync } from './store/sync/start-sync';

export interface AppConfig {
  apiUrl: string;
  ports: DevicePorts;
}

const FONT_SOURCES = {
  [fontFamilies.regular]: Urbanist_500Medium,
  [fontFamilies.bold]: Urbanist_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Defers the router until the role is known, so that a guard never discards a deep link. */
function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isRestored = useAppSelector((state) => state.session.isRestored);
  return isRestored && (areFontsLoaded || fontError) ? children : null;
}

/** Everything above the router. Screen tests pass it to `renderRouter` as the wrapper. */
export function AppProviders({ apiUrl, ports, children }: PropsWithChildren<AppConfig>): ReactNode {
  const [client] = useState(() => getApiClient(apiUrl, ports.tokenStore));
  const [store] = useState(() => createAppStore(client, ports));

  useEffect(() => store.dispatch(startSync()), [store]);

  return (
    <DeviceProvider ports={ports}>
      <ApiClientContext value={client}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <StartupGate>{children}</StartupGate>
          </I18nextProvider>
        </StoreProvider>
      </ApiClientContext>
    </DeviceProvider>
  );
}
