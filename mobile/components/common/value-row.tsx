import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Text } from './text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** `total` is the large, lime last line of a breakdown. */
  emphasis?: 'none' | 'subtotal' | 'total';
}

export function ValueRow({
  label,
  value,
  valueColor,
  emphasis = 'none',
}: ValueRowProps): ReactNode {
  const isTotal = emphasis === 'total';
  return (
    <View accessible className="flex-row items-baseline justify-between gap-4">
      <Text
        variant={isTotal ? 'row' : 'body'}
        color={emphasis === 'none' ? 'secondary' : 'text'}
        isBold={emphasis !== 'none'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'header' : 'body'}
        color={valueColor ?? (isTotal ? 'price' : 'text')}
        isBold
        className="max-w-[65%] text-right"
      >
        {value}
      </Text>
    </View>
  );
}
