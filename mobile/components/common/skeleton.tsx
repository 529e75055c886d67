import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { RowGroup } from './row-group';

const SHIMMER_DURATION_MS = 1400;
const SHIMMER_COLORS = [`${colors.ground}00`, `${colors.ground}99`, `${colors.ground}00`] as const;

interface SkeletonProps extends PropsWithChildren {
  /** How many times to draw `children`. */
  repeatCount?: number;
  className?: string;
}

/** Sweeps one shimmer over the `SkeletonBlock`s inside it. Reduce-motion stops the sweep. */
export function Skeleton({ repeatCount = 1, className = '', children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const offsetPercent = useSharedValue(-100);
  const shimmerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${offsetPercent.get()}%` }],
  }));

  useEffect(() => {
    offsetPercent.set(withRepeat(withTiming(100, { duration: SHIMMER_DURATION_MS }), -1));
  }, [offsetPercent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className={`gap-3 overflow-hidden ${className}`}
    >
      {Array.from({ length: repeatCount }, (_, index) => (
        <Fragment key={index}>{children}</Fragment>
      ))}
      <Animated.View style={[StyleSheet.absoluteFill, shimmerStyle]}>
        <LinearGradient
          colors={SHIMMER_COLORS}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

/** Give it a size through `className`. */
export function SkeletonBlock({
  className,
  isRound = false,
}: {
  className: string;
  isRound?: boolean;
}): ReactNode {
  return (
    <View className={`bg-hairline ${isRound ? 'rounded-full' : 'rounded-photo'} ${className}`} />
  );
}

/** The shape of a row with an avatar and two lines of text. */
export function SkeletonRow(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <SkeletonBlock isRound className="h-11 w-11" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-2/5" />
        <SkeletonBlock className="h-3 w-3/4" />
      </View>
    </View>
  );
}

/** The shape of a list of rows with avatars. */
export function ListSkeleton({ rowCount = 8 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton repeatCount={rowCount}>
      <SkeletonRow />
    </Skeleton>
  );
}

/** The shape of a `RowGroup`. */
export function RowGroupSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row gap-3 py-4">
            <SkeletonBlock className="h-5 w-5" />
            <SkeletonBlock className="h-5 w-2/5" />
            <SkeletonBlock className="ml-auto h-5 w-10" />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
