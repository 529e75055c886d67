import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Groups a directory's routes so that the root stack can guard them together. */
export function DetailStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
