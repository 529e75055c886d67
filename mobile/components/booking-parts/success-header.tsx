import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../common/icon';
import { Text } from '../common/text';

export function SuccessHeader({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="items-center gap-1 pb-1">
      <View className="mb-1 rounded-full bg-go/20 p-2.5">
        <View className="rounded-full bg-go p-2.5">
          <Icon name="check-bold" size={28} color="ground" />
        </View>
      </View>
      <Text role="heading" aria-level={2} variant="hero" className="text-center">
        {title}
      </Text>
      <Text color="secondary" className="px-4 text-center">
        {message}
      </Text>
    </View>
  );
}
