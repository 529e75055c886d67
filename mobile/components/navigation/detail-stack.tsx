import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** iOS 26 would go back on a rightward drag anywhere, such as across the rating stars. */
export const STACK_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Groups a directory's routes so that the root stack can guard them together. */
export function DetailStack(): ReactNode {
  return <Stack screenOptions={STACK_SCREEN_OPTIONS} />;
}
