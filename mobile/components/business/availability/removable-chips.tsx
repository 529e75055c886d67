import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../common/chip';
import { Text } from '../../common/text';

interface RemovableChipsProps<Item> {
  items: Item[];
  /** Must be unique among `items`. */
  getLabel: (item: Item) => string;
  emptyText: string;
  onChange: (items: Item[]) => void;
}

export function RemovableChips<Item>({
  items,
  getLabel,
  emptyText,
  onChange,
}: RemovableChipsProps<Item>): ReactNode {
  const { t } = useTranslation('business');
  if (items.length === 0) return <Text color="secondary">{emptyText}</Text>;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {items.map((item) => (
        <Chip
          key={getLabel(item)}
          label={getLabel(item)}
          accessibilityLabel={t('availability.remove', { label: getLabel(item) })}
          trailingIcon="close"
          onPress={() => onChange(items.filter((other) => other !== item))}
          className="max-w-full"
        />
      ))}
    </View>
  );
}
