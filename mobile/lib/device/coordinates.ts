import type { Point } from '@hearthcut/core/geo';

/** A point as expo-location, react-native-maps and the Geolocation API spell it. */
interface Coordinates {
  latitude: number;
  longitude: number;
}

export function toPoint({ latitude, longitude }: Coordinates): Point {
  return { lat: latitude, lng: longitude };
}

export function toCoordinates({ lat, lng }: Point): Coordinates {
  return { latitude: lat, longitude: lng };
}
