import { router, type Href } from 'expo-router';

/** After a reload or a deep link there is no screen behind this one, so the fallback opens. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
