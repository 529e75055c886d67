import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { useDevice } from '../../lib/device/device-context';
import type { MapMarker } from '../../lib/device/ports';
import { BackButton } from '../common/back-button';
import { Text } from '../common/text';
import { SafetyButton } from '../safety/safety-button';
import { HomePin, StylistPin } from './map-pins';
import type { Journey } from './use-journey';

function PositionAge({ journey: { ageMin, eta } }: { journey: Journey }): ReactNode {
  const { t } = useTranslation('tracking');
  return (
    <View className="shrink flex-row items-center gap-1.5 rounded-full border border-outline bg-ground px-3 py-1.5">
      <View className={`h-2 w-2 rounded-full ${eta ? 'bg-go' : 'bg-warning'}`} />
      <Text variant="meta" isBold className="shrink">
        {t(eta ? 'age.live' : 'age.stale', { count: ageMin })}
      </Text>
    </View>
  );
}

interface TrackingMapProps {
  booking: Booking;
  journey: Journey | null;
}

export function TrackingMap({ booking, journey }: TrackingMapProps): ReactNode {
  const { t } = useTranslation('tracking');
  const { MapView } = useDevice();
  const controlsTop = useSafeAreaInsets().top + spacing.small;
  const { addressSnapshot: address, stylist } = booking;

  const markers: MapMarker[] = [];
  if (address) {
    markers.push({
      id: 'home',
      point: address,
      accessibilityLabel: address.label,
      children: <HomePin />,
    });
  }
  if (journey) {
    markers.push({
      id: 'stylist',
      point: journey.position,
      accessibilityLabel: t('map.stylistPin', { name: stylist.name }),
      children: <StylistPin stylist={stylist} isStale={!journey.eta} />,
    });
  }

  return (
    <View className="flex-1">
      {address && (
        <MapView
          accessibilityLabel={t('map.label')}
          fitPoints={markers.map((marker) => marker.point)}
          markers={markers}
          edgePadding={{ top: controlsTop + MIN_TOUCH_TARGET, bottom: radii.dialog }}
        />
      )}
      <View
        className="absolute left-4 right-4 flex-row items-center justify-between gap-2"
        style={{ top: controlsTop }}
      >
        <BackButton variant="floating" />
        {journey && <PositionAge journey={journey} />}
        <SafetyButton booking={booking} variant="floating" />
      </View>
    </View>
  );
}
