import { router, type Href } from 'expo-router';

/** A page opened from a link or a notification has no history, so it goes to its parent. */
export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
