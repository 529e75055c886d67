import LottieView from 'lottie-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import bell from '../../assets/animations/bell.json';
import calendar from '../../assets/animations/calendar.json';
import chat from '../../assets/animations/chat.json';
import check from '../../assets/animations/check.json';
import heart from '../../assets/animations/heart.json';
import mapPin from '../../assets/animations/map-pin.json';
import offline from '../../assets/animations/offline.json';
import scissors from '../../assets/animations/scissors.json';
import search from '../../assets/animations/search.json';
import wallet from '../../assets/animations/wallet.json';

const ANIMATIONS = {
  bell,
  calendar,
  chat,
  check,
  heart,
  mapPin,
  offline,
  scissors,
  search,
  wallet,
};

export type DrawingName = keyof typeof ANIMATIONS;

/** A small looping drawing. With reduce-motion on, it shows its first frame. */
export function Drawing({ name, size = 144 }: { name: DrawingName; size?: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const dimensions = { width: size, height: size };
  return (
    <View aria-hidden style={dimensions}>
      <LottieView
        key={name}
        source={ANIMATIONS[name]}
        autoPlay={!isMotionReduced}
        loop
        style={dimensions}
      />
    </View>
  );
}
