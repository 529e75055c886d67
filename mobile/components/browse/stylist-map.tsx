import type { Point } from '@hearthcut/core/geo';
import type { StylistCard } from '@hearthcut/core/schemas/stylists';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../lib/device/device-context';
import type { MapMarker } from '../../lib/device/ports';
import { Avatar } from '../common/avatar';
import { Badge } from '../common/badge';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import { HomePin } from '../tracking/map-pins';
import { CompactCard } from './compact-card';

/** Public pins lie on a grid of about 1 km, so neighbours can share one. */
function getPinKey({ lat, lng }: Point): string {
  return `${lat},${lng}`;
}

function PhotoPin({
  stylist,
  stylistCount,
}: {
  stylist: StylistCard;
  stylistCount: number;
}): ReactNode {
  return (
    <View className="p-1">
      <View className="rounded-full bg-accent p-0.5">
        <Avatar name={stylist.name} photoUrl={stylist.photoUrl} />
      </View>
      {stylistCount > 1 && <Badge count={stylistCount} className="absolute right-0 top-0" />}
    </View>
  );
}

interface StylistMapProps extends PropsWithChildren {
  origin: Point;
  stylists: StylistCard[];
  bottomClearance: number;
}

/** `children` float at the top of the map. */
export function StylistMap({
  origin,
  stylists,
  bottomClearance,
  children,
}: StylistMapProps): ReactNode {
  const { t } = useTranslation('browse');
  const { MapView } = useDevice();
  const [openPinKey, setOpenPinKey] = useState<string | null>(null);

  const stylistsByPin = new Map<string, [StylistCard, ...StylistCard[]]>();
  for (const stylist of stylists) {
    const neighbours = stylistsByPin.get(getPinKey(stylist));
    stylistsByPin.set(getPinKey(stylist), neighbours ? [...neighbours, stylist] : [stylist]);
  }

  const stylistMarkers = [...stylistsByPin].map(([pinKey, pinStylists]): MapMarker => {
    const [stylist] = pinStylists;
    const count = pinStylists.length;
    return {
      id: pinKey,
      point: stylist,
      accessibilityLabel: count === 1 ? stylist.name : t('map.area', { count }),
      children: <PhotoPin stylist={stylist} stylistCount={count} />,
      onPress: () => setOpenPinKey(pinKey),
    };
  });
  const originMarker = {
    id: 'origin',
    point: origin,
    accessibilityLabel: t('map.origin'),
    children: <HomePin />,
  };
  const openStylists = openPinKey === null ? undefined : stylistsByPin.get(openPinKey);

  return (
    <View className="flex-1">
      <MapView
        accessibilityLabel={t('map.label')}
        fitPoints={[origin, ...stylists]}
        markers={[originMarker, ...stylistMarkers]}
        edgePadding={{ bottom: bottomClearance }}
      />
      <View className="absolute top-3 self-center">{children}</View>
      {openStylists && (
        <Sheet
          title={t('map.area', { count: openStylists.length })}
          onClose={() => setOpenPinKey(null)}
        >
          {openStylists.map((stylist) => (
            <CompactCard key={stylist.id} stylist={stylist} />
          ))}
          <Text variant="meta" color="secondary">
            {t('map.note')}
          </Text>
        </Sheet>
      )}
    </View>
  );
}
