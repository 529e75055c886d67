import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface IconLineProps extends PropsWithChildren {
  icon: IconName;
  /** Colours the icon and the text. Without it, the icon is grey and the text white. */
  color?: ColorName;
  isBold?: boolean;
}

/** A small icon before a line of text, such as an address on a card. */
export function IconLine({ icon, color, isBold, children }: IconLineProps): ReactNode {
  return (
    <View className="shrink flex-row items-start">
      <View aria-hidden className="flex-row items-center">
        <Icon name={icon} size={16} color={color} />
        {/* One line tall at any text size, which centres the icon on the first line. */}
        <Text className="min-w-1.5">&nbsp;</Text>
      </View>
      <Text color={color} isBold={isBold} className="shrink">
        {children}
      </Text>
    </View>
  );
}
