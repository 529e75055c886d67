import { useAppDispatch, useAppSelector } from '../store/hooks';
import { preferencesChanged, type Preferences } from '../store/preferences-slice';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  return [preferences, (changes) => dispatch(preferencesChanged(changes))];
}
