import Constants from 'expo-constants';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Circle, Marker, type LatLng, type Provider } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { toCoordinates, toPoint } from './coordinates';
import { CustomMarker } from './custom-marker';
import { calculateMapBounds, FIT_MARGIN_PX, NO_PADDING } from './map-bounds';
import { GOOGLE_MAP_STYLE, mapColors, mapContainerStyles } from './map-style';
import type { EdgePadding, MapViewProps } from './ports';

const MAP_PROVIDER: Provider = Constants.expoConfig?.extra?.mapProvider;
const FIT_MARGINS: EdgePadding = {
  top: FIT_MARGIN_PX,
  right: FIT_MARGIN_PX,
  bottom: FIT_MARGIN_PX,
  left: FIT_MARGIN_PX,
};

export function MapView({
  accessibilityLabel,
  fitPoints,
  markers = [],
  circle,
  pin,
  isInteractive = true,
  edgePadding,
  style = mapContainerStyles.fill,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);
  const isMotionReduced = useReducedMotion();
  const { north, east, south, west } = calculateMapBounds(fitPoints, circle);
  const { top, right, bottom, left } = { ...NO_PADDING, ...edgePadding };

  useEffect(() => {
    // Google Maps throws when it is asked to fit bounds before it has a size.
    if (!isMapReady || height === 0) return;
    const corners = [
      { latitude: north, longitude: east },
      { latitude: south, longitude: west },
    ];
    mapRef.current?.fitToCoordinates(corners, {
      edgePadding: FIT_MARGINS,
      animated: !isMotionReduced,
    });
  }, [isMapReady, height, isMotionReduced, north, east, south, west, top, right, bottom, left]);

  function movePin(event: { nativeEvent: { coordinate: LatLng } }): void {
    pin?.onMove(toPoint(event.nativeEvent.coordinate));
  }

  return (
    <View
      style={[mapContainerStyles.base, style, !isInteractive && mapContainerStyles.inert]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <NativeMapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        provider={MAP_PROVIDER}
        customMapStyle={GOOGLE_MAP_STYLE}
        userInterfaceStyle="dark"
        initialRegion={{
          latitude: (north + south) / 2,
          longitude: (east + west) / 2,
          latitudeDelta: north - south,
          longitudeDelta: east - west,
        }}
        // On Android, setting the padding before the map is ready throws.
        mapPadding={isMapReady ? { top, right, bottom, left } : undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={movePin}
      >
        {circle && (
          <Circle
            center={toCoordinates(circle.center)}
            radius={circle.radiusKm * 1000}
            strokeWidth={2}
            strokeColor={mapColors.circleStroke}
            fillColor={mapColors.circleFill}
          />
        )}
        {markers.map((marker) => (
          <CustomMarker key={marker.id} marker={marker} />
        ))}
        {pin?.point && (
          <Marker
            coordinate={toCoordinates(pin.point)}
            pinColor={colors.accent}
            accessibilityLabel={pin.accessibilityLabel}
            stopPropagation
            draggable
            onDragEnd={movePin}
          />
        )}
      </NativeMapView>
    </View>
  );
}
