import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays buttons out at equal widths, and wraps them when they would become too narrow. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <View className="grow basis-28">{button}</View>,
      )}
    </View>
  );
}
