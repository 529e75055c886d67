import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TagProps extends PropsWithChildren {
  icon?: IconName;
  iconColor?: ColorName;
}

/** A small grey label that cannot be pressed, such as "Licence verified". Put it in a row. */
export function Tag({ icon, iconColor, children }: TagProps): ReactNode {
  return (
    <View className="max-w-full shrink flex-row items-center gap-1.5 rounded-photo bg-hairline px-2.5 py-1.5">
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <Text className="shrink">{children}</Text>
    </View>
  );
}
