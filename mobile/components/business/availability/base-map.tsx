import type { Point } from '@hearthcut/core/geo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../../lib/device/device-context';
import type { MapMarker } from '../../../lib/device/ports';

const MAP_HEIGHT = 200;

/** A still map of the area within `radiusKm` of the stylist's base. */
export function BaseMap({ base, radiusKm }: { base: Point; radiusKm: number }): ReactNode {
  const { t } = useTranslation('business');
  const { MapView } = useDevice();
  const marker: MapMarker = {
    id: 'base',
    point: base,
    accessibilityLabel: t('details.base'),
    children: <View className="h-4 w-4 rounded-full border-2 border-text bg-accent" />,
  };
  return (
    <View className="overflow-hidden rounded-card border border-hairline">
      <MapView
        accessibilityLabel={t('radius.map', { radiusKm })}
        fitPoints={[base]}
        markers={[marker]}
        circle={{ center: base, radiusKm }}
        isInteractive={false}
        style={{ height: MAP_HEIGHT }}
      />
    </View>
  );
}
