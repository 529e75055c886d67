import { registerRootComponent } from 'expo';
import { AppRoot } from './app-root';
import { getApiClient } from './lib/api/api-client';
import { postLocationPing } from './lib/api/location-ping';
import { phonePorts } from './lib/device/phone-ports';
import { defineLocationTask } from './tasks/location-task';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the API address at build time.');

const client = getApiClient(apiUrl, phonePorts.tokenStore);
defineLocationTask((bookingId, point) => postLocationPing(client, bookingId, point));
registerRootComponent(() => <AppRoot apiUrl={apiUrl} ports={phonePorts} />);
