import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../constants/theme';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={`justify-center ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`h-6.5 w-11 flex-row rounded-full p-0.5 ${isOn ? 'bg-accent' : 'bg-outline'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className={`h-5.5 w-5.5 rounded-full ${isOn ? 'bg-text' : 'bg-secondary'}`} />
        </Animated.View>
      </View>
    </Touchable>
  );
}
