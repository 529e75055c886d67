import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

/** Hidden at 0, and from screen readers: put the count in the label of the control that has it. */
export function Badge({ count, className = '' }: { count: number; className?: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      className={`h-4.5 min-w-4.5 items-center justify-center rounded-full bg-accent px-1 ${className}`}
    >
      <Text variant="meta" color="ground" isBold allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
