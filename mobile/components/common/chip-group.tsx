import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from './chip';
import type { IconName } from './icon';

const LAYOUTS = {
  wrap: { row: 'flex-wrap gap-x-1.5', chip: 'max-w-full' },
  scroll: { row: 'grow gap-x-1', chip: 'grow' },
  segmented: { row: 'gap-x-2', chip: 'flex-1' },
};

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
  /** `scroll` fills one line, and scrolls if it must; `segmented` shares the width equally. */
  layout?: keyof typeof LAYOUTS;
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
    <View role="radiogroup" aria-label={label} className={`flex-row ${LAYOUTS[layout].row}`}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          isDense={layout === 'scroll'}
          className={LAYOUTS[layout].chip}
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
      contentContainerClassName="grow px-4"
    >
      {group}
    </ScrollView>
  );
}
