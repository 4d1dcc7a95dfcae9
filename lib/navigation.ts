import { router, type Href } from 'expo-router';

/** A screen opened by a link or a notification has nothing behind it, so it names its parent. */
export function goBack(fallback: Href) {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
