import { backgroundLocation } from './background-location';
import { cardPage } from './card-page';
import { MapView } from './map-view';
import { photoPicker } from './photo-picker';
import { DatePicker, TimePicker } from './pickers';
import type { DevicePorts } from './ports';
import { position } from './position';
import { push } from './push';
import { sharing } from './sharing';
import { tokenStore } from './token-store';

export const phonePorts: DevicePorts = {
  tokenStore,
  MapView,
  DatePicker,
  TimePicker,
  push,
  backgroundLocation,
  position,
  photoPicker,
  cardPage,
  sharing,
};
