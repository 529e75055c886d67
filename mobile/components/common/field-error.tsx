import type { ReactNode } from 'react';
import { useIosAnnouncement } from '../../hooks/use-ios-announcement';
import { Text } from './text';

export function FieldError({ message }: { message?: string }): ReactNode {
  useIosAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" color="danger" className="shrink">
      {message}
    </Text>
  );
}
