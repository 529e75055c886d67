import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { toCoordinates } from './coordinates';
import type { MapMarker } from './ports';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function CustomMarker({ marker }: { marker: MapMarker }): ReactElement {
  return (
    <Marker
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
