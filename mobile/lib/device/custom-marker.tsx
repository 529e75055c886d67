import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toCoordinates } from './coordinates';
import type { MapMarker } from './ports';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const REDRAW_DELAYS_MS = [500, 1000, 2000, 4000, 8000, 16_000];

export function CustomMarker({ marker }: { marker: MapMarker }): ReactElement {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);

  // Android draws a marker into a bitmap, and is not notified when its content changes or loads.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const timers = REDRAW_DELAYS_MS.map((delayMs) =>
      setTimeout(() => markerRef.current?.redraw(), delayMs),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [marker.children]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toCoordinates(marker.point)}
      anchor={CENTER_ANCHOR}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android clips a marker to its first native child's size, so this view is not flattened. */}
      <View collapsable={false}>{marker.children}</View>
    </Marker>
  );
}
