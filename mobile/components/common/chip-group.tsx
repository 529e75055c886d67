import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './chip';
import type { IconName } from './icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
  /** `scroll` runs to the screen's edges; `segmented` shares the width equally. */
  layout?: 'wrap' | 'scroll' | 'segmented';
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'wrap',
}: ChipGroupProps<Value>): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-1.5 ${layout === 'wrap' ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          className={layout === 'segmented' ? 'flex-1' : 'max-w-full'}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="px-4"
    >
      {group}
    </ScrollView>
  );
}
