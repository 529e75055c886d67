import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../common/icon';
import { Text } from '../../common/text';
import { Touchable } from '../../common/touchable';

interface PickerTileProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A field whose value is chosen in a date or time picker. */
export function PickerTile({ label, value, onPress }: PickerTileProps): ReactNode {
  return (
    <Touchable
      onPress={() => onPress()}
      className="flex-row items-center justify-between gap-2 rounded-card bg-field px-3 py-2"
    >
      <View className="shrink">
        <Text variant="meta" color="secondary">
          {label}
        </Text>
        <Text variant="header">{value}</Text>
      </View>
      <Icon name="chevron-down" color="accent" />
    </Touchable>
  );
}
