import type { BookingParty } from '@hearthcut/core/schemas/bookings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../common/avatar';
import { Icon } from '../common/icon';

export function HomePin(): ReactNode {
  return (
    <View className="rounded-full bg-text/20 p-1.5">
      <View className="h-10 w-10 items-center justify-center rounded-full bg-text">
        <Icon name="home" size={22} color="ground" />
      </View>
    </View>
  );
}

interface StylistPinProps {
  stylist: BookingParty;
  isStale: boolean;
}

export function StylistPin({ stylist, isStale }: StylistPinProps): ReactNode {
  return (
    <View className={`rounded-full p-3.5 ${isStale ? '' : 'bg-accent/20'}`}>
      <View className={`rounded-full p-1 ${isStale ? 'bg-secondary' : 'bg-accent'}`}>
        <Avatar name={stylist.name} photoUrl={stylist.photoUrl} size={48} />
      </View>
    </View>
  );
}
