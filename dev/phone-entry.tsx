import { getApiClient } from '../mobile/lib/api/api-client';
import { postLocationPing } from '../mobile/lib/api/location-ping';
import { phonePorts } from '../mobile/lib/device/phone-ports';
import { defineLocationTask } from '../mobile/tasks/location-task';
import { registerRootComponent } from 'expo';
import { DevApp } from './panel/dev-app';
import { getDevSettings } from './panel/dev-settings';

const settings = getDevSettings();
const client = getApiClient(settings.apiUrl, phonePorts.tokenStore);

defineLocationTask((bookingId, point) => postLocationPing(client, bookingId, point));
registerRootComponent(() => <DevApp {...settings} ports={phonePorts} />);
