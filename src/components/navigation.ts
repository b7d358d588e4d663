import { router } from 'expo-router';

/** Goes back, or to Home when a deep link opened the screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
