import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  /** `small` labels one part of a form. */
  size?: 'regular' | 'small';
  /** Grey text at the right, such as a count. */
  detail?: string;
  /** A link at the right. */
  action?: ButtonProps;
}

export function SectionHeader({
  title,
  size = 'regular',
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text
        role="heading"
        aria-level={2}
        variant={size === 'small' ? 'row' : 'section'}
        isBold
        className="shrink"
      >
        {title}
      </Text>
      {detail ? (
        <Text color="secondary" className="shrink">
          {detail}
        </Text>
      ) : null}
      {action && <Button variant="link" className="-my-2" {...action} />}
    </View>
  );
}
