import './global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders, type AppConfig } from './app-providers';

const routeContext = require.context('./app');

// The root layout hides the splash screen once the fonts and the session have loaded.
void preventAutoHideAsync();

export function AppRoot({ apiUrl, ports }: AppConfig): ReactNode {
  return (
    <AppProviders apiUrl={apiUrl} ports={ports}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
