import type { StylistSummary } from '@hearthcut/core/schemas/stylists';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../common/avatar';

/** Takes the place of a portfolio that has no photos. */
export function CoverFallback({ stylist }: { stylist: StylistSummary }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center bg-field">
      <Avatar name={stylist.name} photoUrl={stylist.photoUrl} size={88} />
    </View>
  );
}
