import type { ReactNode } from 'react';
import { Text } from './text';

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" color="danger" className="shrink">
      {message}
    </Text>
  );
}
