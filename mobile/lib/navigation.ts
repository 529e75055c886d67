import { router } from 'expo-router';

/** A screen opened by a link or a push has nothing under it, so it goes to the first tab. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
