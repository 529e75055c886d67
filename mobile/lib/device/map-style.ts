import { StyleSheet } from 'react-native';
import type { MapStyleElement } from 'react-native-maps';
import { colors } from '../../constants/theme';

export const mapColors = {
  land: colors.raised,
  street: '#303236',
  mainRoad: '#3f4146',
  park: '#1c3025',
  water: '#1b3549',
  label: colors.secondary,
  circleStroke: colors.accent,
  circleFill: `${colors.accent}26`,
} as const;

export const mapContainerStyles = StyleSheet.create({
  base: { overflow: 'hidden', backgroundColor: mapColors.land },
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
});

/** Hides businesses and transit, so that the app's own markers are the only ones. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.mainRoad }] },
  { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: mapColors.street }] },
  { featureType: 'transit', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
