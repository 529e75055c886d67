import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays two buttons out at equal widths, and stacks them when a label would otherwise wrap. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(
        children,
        (button) => button && <View className="min-w-[49.9%] max-w-full grow p-1">{button}</View>,
      )}
    </View>
  );
}
