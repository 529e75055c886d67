import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { useIsOffline } from '../../hooks/use-is-offline';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shown before the text, such as an avatar. It limits the title, a name, to two lines. */
  leading?: ReactNode;
  /** Shown after the text. In a row with `onPress`, it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the chevron with a word, such as "Change". */
  actionLabel?: string;
  /** Makes a row with `onPress` a radio button. */
  isSelected?: boolean;
  isDisabled?: boolean;
  requiresNetwork?: boolean;
  className?: string;
}

function PressIndicator({
  actionLabel,
  isSelected,
}: Pick<ListRowProps, 'actionLabel' | 'isSelected'>): ReactNode {
  if (actionLabel)
    return (
      <Text color="accentLight" isBold>
        {actionLabel}
      </Text>
    );
  if (isSelected === undefined) return <Icon name="chevron-right" size={22} />;
  return isSelected ? (
    <Icon name="check-circle" size={22} color="accent" />
  ) : (
    <Icon name="circle-outline" size={22} />
  );
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  actionLabel,
  isSelected,
  isDisabled = false,
  requiresNetwork = false,
  className = '',
}: ListRowProps): ReactNode {
  const isOffline = useIsOffline();
  const isUnavailable = isDisabled || (requiresNetwork && isOffline);
  const layout = `flex-row items-center gap-3 py-3 ${className}`;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View className="flex-1">
        <Text
          variant="row"
          color={titleColor}
          isBold={Boolean(subtitle)}
          numberOfLines={leading ? 2 : undefined}
        >
          {title}
        </Text>
        {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={layout}>{content}</View>;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isUnavailable}
      onPress={() => onPress()}
      className={`${layout} ${isUnavailable ? 'opacity-40' : ''}`}
    >
      {content}
      <PressIndicator actionLabel={actionLabel} isSelected={isSelected} />
    </Touchable>
  );
}
