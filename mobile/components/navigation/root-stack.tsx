import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useRole } from '../../hooks/use-account';
import { useAppSelector } from '../../store/hooks';
import { STACK_SCREEN_OPTIONS } from './detail-stack';

const FADE = { animation: 'fade' } as const;

/** Guards whole directories, so a new route needs no entry here. A refused route opens `index`. */
export function RootStack(): ReactNode {
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  const role = useRole();
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" options={FADE} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && role === null}>
        <Stack.Screen name="setup" options={FADE} />
      </Stack.Protected>
      <Stack.Protected guard={role === 'client'}>
        <Stack.Screen name="(client-tabs)" options={FADE} />
        <Stack.Screen name="client" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'stylist'}>
        <Stack.Screen name="(stylist-tabs)" options={FADE} />
        <Stack.Screen name="business" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'admin'}>
        <Stack.Screen name="(admin-tabs)" options={FADE} />
        <Stack.Screen name="admin" />
      </Stack.Protected>
      <Stack.Protected guard={role !== null}>
        <Stack.Screen name="(details)" />
      </Stack.Protected>
    </Stack>
  );
}
