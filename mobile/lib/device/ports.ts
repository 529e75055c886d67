import type { Point } from '@hearthcut/core/geo';
import type { Device, PushData } from '@hearthcut/core/schemas/notifications';
import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** Everything that the app needs from the phone. The entry point passes it to the app's root. */
export interface DevicePorts {
  tokenStore: TokenStore;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  push: PushPort;
  backgroundLocation: BackgroundLocationPort;
  position: PositionPort;
  photoPicker: PhotoPickerPort;
  cardPage: CardPagePort;
  sharing: SharingPort;
}

export type Unsubscribe = () => void;

export interface StoredTokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Resolves to null when nothing is stored, and rejects when the store is unreadable. */
  readTokens(): Promise<StoredTokens | null>;
  writeTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface MapMarker {
  id: string;
  point: Point;
  accessibilityLabel: string;
  /** Drawn with its centre on `point`. */
  children: ReactNode;
  onPress?: () => void;
}

export interface MapCircle {
  center: Point;
  radiusKm: number;
}

/** A pin that the user moves by tapping the map or dragging the pin. */
export interface MovablePin {
  /** Null until the user has placed it. */
  point: Point | null;
  accessibilityLabel: string;
  onMove: (point: Point) => void;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /**
   * The viewport fits these points and `circle`, and fits again when their coordinates change.
   * A single point is centred at street level.
   */
  fitPoints: readonly Point[];
  markers?: readonly MapMarker[];
  circle?: MapCircle;
  pin?: MovablePin;
  /** False turns off panning, zooming and presses, as for a preview in a list. Defaults to true. */
  isInteractive?: boolean;
  /** How much of each edge is covered by other content, such as a sheet. */
  edgePadding?: Partial<EdgePadding>;
  /** Must give the map a size. Defaults to `{ flex: 1 }`. */
  style?: StyleProp<ViewStyle>;
}

/** A picker is a modal dialog that is open while it is mounted. Unmount it in both callbacks. */
export interface PickerProps<Value> {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  initialValue: Value;
  onConfirm: (value: Value) => void;
  onCancel: () => void;
}

/** Every date is `YYYY-MM-DD`, so that no time zone can shift it. The bounds are inclusive. */
export interface DatePickerProps extends PickerProps<string> {
  minDate?: string;
  maxDate?: string;
}

export const TIME_PICKER_STEP_MIN = 15;

/** The value is a minute of the day. Midnight is confirmed as 0, and 1440 is shown as midnight. */
export type TimePickerProps = PickerProps<number>;

export interface PushPort {
  /** Asks for permission. Resolves to null when it is denied or the device has no push token. */
  registerDevice(): Promise<Device | null>;
  /** Invalidates the push token and removes delivered notifications. Never rejects. */
  unregisterDevice(): Promise<void>;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  subscribeToTaps(onTap: (data: PushData) => void): Unsubscribe;
}

/** The notification that Android shows for as long as the position is shared. */
export interface SharingNotice {
  title: string;
  body: string;
}

export type SharingStartResult = 'started' | 'denied' | 'unavailable';

export interface BackgroundLocationPort {
  /** Asks for permission, then sends pings for `bookingId` even while the app is closed. */
  startSharing(bookingId: string, notice: SharingNotice): Promise<SharingStartResult>;
  /** Does nothing when sharing has not started. */
  stopSharing(): Promise<void>;
}

export type PositionResult =
  { status: 'located'; point: Point } | { status: 'denied' } | { status: 'unavailable' };

/** How long `getCurrentPosition` waits for a fix once permission is granted. */
export const POSITION_TIMEOUT_MS = 8000;

/** Both methods ask for permission, and report a failure as a result instead of throwing. */
export interface PositionPort {
  getCurrentPosition(): Promise<PositionResult>;
  watchPosition(onResult: (result: PositionResult) => void): Unsubscribe;
}

export interface PickedPhoto {
  previewUri: string;
  /** Upload with `formData.append('file', photo.file)`. */
  file: Blob;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

/** Both methods reject when a photo cannot be decoded. */
export interface PhotoPickerPort {
  pickFromGallery(maxCount: number): Promise<PhotoPickResult>;
  takePhoto(): Promise<PhotoPickResult>;
}

export type CardPageResult = 'completed' | 'dismissed';

export interface CardPagePort {
  /** Resolves to `completed` when the processor's page redirects to `CARD_SETUP_RETURN_URL`. */
  openCardPage(url: string): Promise<CardPageResult>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface SharingPort {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left on the device. Call it at sign-out. */
  clearSharedFiles(): void;
}
