import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, type BackButtonProps } from './back-button';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';

/** The frame of a screen with a header of its own. Put a `ScreenBody` or a `PagedList` inside. */
export function Screen({ header, children }: PropsWithChildren<{ header?: ReactNode }>): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-ground" style={{ paddingTop: top }}>
      {header}
      <OfflineBanner className="mx-4 mb-3" />
      {children}
    </View>
  );
}

interface TitleBarProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  /** Usually an `IconButton`. */
  right?: ReactNode;
}

function TitleBar({ title, subtitle, left, right }: TitleBarProps): ReactNode {
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <View className="min-w-11">{left}</View>
      <View className="flex-1 py-2.5">
        <Text role="heading" variant="header" numberOfLines={1} className="text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="secondary" numberOfLines={1} className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row">{right}</View>
    </View>
  );
}

type TabScreenProps = PropsWithChildren<Omit<TitleBarProps, 'left'>>;

export function TabScreen({ children, ...titleBar }: TabScreenProps): ReactNode {
  return <Screen header={<TitleBar {...titleBar} />}>{children}</Screen>;
}

interface DetailScreenProps extends TabScreenProps {
  backButton?: BackButtonProps;
}

export function DetailScreen({ backButton, children, ...titleBar }: DetailScreenProps): ReactNode {
  return (
    <Screen header={<TitleBar {...titleBar} left={<BackButton {...backButton} />} />}>
      {children}
    </Screen>
  );
}
