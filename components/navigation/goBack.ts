import { router } from 'expo-router';

/** Returns to the previous screen, or to Daily when a link opened this one first. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
