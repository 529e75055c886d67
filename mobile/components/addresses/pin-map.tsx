import type { Point } from '@hearthcut/core/geo';
import type { GeocodeMatch } from '@hearthcut/core/schemas/addresses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../lib/device/device-context';
import { calculateCircleBounds } from '../../lib/device/map-bounds';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { Drawing } from '../common/drawing';
import { IconLine } from '../common/icon-line';
import { Tag } from '../common/tag';
import { Text } from '../common/text';

const MAP_STYLE = { height: 260 };

/** How far the map reaches around a match that is too coarse to be the pin. */
const VIEWPORT_RADIUS_KM = { postcode: 0, district: 0.5, town: 1 };

/** Where the map opens: an exact point, or a geocoder match. */
export type MapFocus = Point | GeocodeMatch;

function getFitPoints(focus: MapFocus): Point[] {
  const radiusKm = 'precision' in focus ? VIEWPORT_RADIUS_KM[focus.precision] : 0;
  const { north, east, south, west } = calculateCircleBounds({ center: focus, radiusKm });
  return [
    { lat: north, lng: east },
    { lat: south, lng: west },
  ];
}

interface PinMapProps {
  focus: MapFocus;
  point: Point | null;
  radiusKm?: number;
  onMove: (point: Point) => void;
}

export function PinMap({ focus, point, radiusKm, onMove }: PinMapProps): ReactNode {
  const { t } = useTranslation('addresses');
  const { MapView } = useDevice();
  return (
    <>
      <View className="overflow-hidden rounded-card border border-hairline">
        <MapView
          accessibilityLabel={t('picker.map')}
          fitPoints={getFitPoints(focus)}
          circle={point && radiusKm ? { center: point, radiusKm } : undefined}
          pin={{ point, accessibilityLabel: t('picker.pin'), onMove }}
          style={MAP_STYLE}
        />
        {!point && (
          <View className="pointer-events-none absolute inset-x-2 top-2 items-center">
            <Tag icon="gesture-tap" iconColor="accent">
              {t('picker.tapToPlace')}
            </Tag>
          </View>
        )}
      </View>
      {!point && 'label' in focus ? (
        <Banner
          tone="info"
          icon="gesture-tap"
          title={t('picker.placePinTitle')}
          message={t('picker.placePinMessage', { label: focus.label })}
        >
          <Button label={t('picker.useCentre')} variant="muted" onPress={() => onMove(focus)} />
        </Banner>
      ) : (
        <IconLine icon="gesture-tap" color="secondary">
          {t('picker.checkPin')}
        </IconLine>
      )}
    </>
  );
}

/** Marks where the map will appear, until there is somewhere to show. */
export function PinMapPlaceholder(): ReactNode {
  const { t } = useTranslation('addresses');
  return (
    <View className="items-center gap-1 rounded-card border border-dashed border-outline px-6 py-8">
      <Drawing name="mapPin" size={120} />
      <Text color="secondary" className="max-w-64 text-center">
        {t('picker.mapPlaceholder')}
      </Text>
    </View>
  );
}
