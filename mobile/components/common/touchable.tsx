import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: a button role, a 44-point target and a pressed state. */
export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...props}
    />
  );
}
