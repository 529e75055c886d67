import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import lottieWasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';
import type { DevicePorts } from '../../mobile/lib/device/ports';
import { cardPage } from './card-page';
import { SchematicMap } from './map/schematic-map';
import { photoPicker } from './photo-picker';
import { DatePicker } from './pickers/date-picker';
import { TimePicker } from './pickers/time-picker';
import { position } from './position';
import { sharing } from './sharing';
import { tokenStore } from './token-store';

// By default, Lottie's web player downloads its renderer from a CDN.
setWasmUrl(lottieWasmUrl);

export const browserPorts: DevicePorts = {
  tokenStore,
  MapView: SchematicMap,
  DatePicker,
  TimePicker,
  // A browser has no APNs or FCM token. The inbox and the dev console show every push.
  push: {
    registerDevice: async () => null,
    unregisterDevice: async () => {},
    subscribeToTaps: () => () => {},
  },
  // A tab cannot run in the background. While it is open, `position` supplies the pings.
  backgroundLocation: {
    startSharing: async () => 'started',
    stopSharing: async () => {},
  },
  position,
  photoPicker,
  cardPage,
  sharing,
};
