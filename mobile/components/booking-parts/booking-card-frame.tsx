import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../common/skeleton';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import type { ColorName } from '../../constants/theme';

interface BookingCardFrameProps extends PropsWithChildren {
  /** Usually a `StatusLabel`. */
  status: ReactNode;
  time: string;
  timeColor?: ColorName;
  /** Makes everything above `actions` one button, so `children` must then hold no controls. */
  onPress?: () => void;
  actions?: ReactNode;
}

/** Status and time, a rule, the content, then the actions. */
export function BookingCardFrame({
  status,
  time,
  timeColor = 'secondary',
  onPress,
  actions,
  children,
}: BookingCardFrameProps): ReactNode {
  const content = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {status}
        <Text color={timeColor} className="shrink">
          {time}
        </Text>
      </View>
      <Divider />
      {children}
    </>
  );
  return (
    <Card role="group">
      {onPress ? (
        <Touchable onPress={() => onPress()} className="gap-2">
          {content}
        </Touchable>
      ) : (
        content
      )}
      {actions}
    </Card>
  );
}

export function BookingCardSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  return (
    <Skeleton repeatCount={cardCount}>
      <Card>
        <View className="flex-row justify-between py-0.5">
          <SkeletonBlock className="h-4 w-24" />
          <SkeletonBlock className="h-4 w-28" />
        </View>
        <Divider />
        <SkeletonRow />
        <SkeletonBlock className="h-11" />
      </Card>
    </Skeleton>
  );
}
