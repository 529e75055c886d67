import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TONES = {
  info: { surface: 'border-info/30 bg-info/20', color: 'infoLight', icon: 'information-outline' },
  success: { surface: 'border-go/30 bg-go/20', color: 'goLight', icon: 'check-circle-outline' },
  warning: {
    surface: 'border-warning/30 bg-warning/20',
    color: 'warningLight',
    icon: 'alert-outline',
  },
  danger: {
    surface: 'border-danger/30 bg-danger/20',
    color: 'dangerLight',
    icon: 'alert-circle-outline',
  },
} satisfies Record<string, { surface: string; color: ColorName; icon: IconName }>;

interface BannerProps extends PropsWithChildren {
  tone: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  className?: string;
}

/** `children` go under the text, such as a button. */
export function Banner({
  tone,
  title,
  message,
  icon,
  className = '',
  children,
}: BannerProps): ReactNode {
  const { surface, color, icon: defaultIcon } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`gap-2 rounded-card border px-3 py-2.5 ${surface} ${className}`}
    >
      <View className="flex-row items-center gap-3">
        <Icon name={icon ?? defaultIcon} color={color} />
        <View className="flex-1">
          {title ? (
            <Text color={color} isBold>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={color}>{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
