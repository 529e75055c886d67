import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Drawing, type DrawingName } from './drawing';
import { Text } from './text';

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ drawing, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <Drawing name={drawing} />
      <Text variant="header" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="secondary" className="max-w-72 text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View className="mt-3 min-w-52">
          <Button {...action} />
        </View>
      )}
    </View>
  );
}
