import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ApiImage } from './api-image';
import { Icon } from './icon';
import { Text } from './text';

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** A round photo, or the name's initial. It is decorative, since the name is shown beside it. */
export function Avatar({ name, photoUrl, size = 44 }: AvatarProps): ReactNode {
  const dimensions = { width: size, height: size };
  if (photoUrl) return <ApiImage url={photoUrl} className="rounded-full" style={dimensions} />;

  const [initial] = name.trim().toUpperCase();
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-hairline"
      style={dimensions}
    >
      {initial ? (
        <Text
          isBold
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="account-outline" size={size / 2} />
      )}
    </View>
  );
}
