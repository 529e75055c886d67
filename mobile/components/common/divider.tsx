import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Translucent, so that it shows on the ground and on every kind of card. */
export function Divider({ className = '' }: { className?: string }): ReactNode {
  return <View className={`h-px bg-text/10 ${className}`} />;
}
