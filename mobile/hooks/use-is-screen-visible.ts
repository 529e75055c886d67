import { useIsFocused } from 'expo-router';
import { useAppSelector } from '../store/hooks';

/** True while this screen is on top and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isAppActive = useAppSelector((state) => state.api.config.focused);
  return useIsFocused() && isAppActive;
}
