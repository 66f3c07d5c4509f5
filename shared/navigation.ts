import { router, useRoute } from 'expo-router';

/** A screen's parameters as they were passed. `useLocalSearchParams` would decode "%20" in them. */
export function useParams<Params extends object>(): Partial<Params> {
  const texts = Object.entries(useRoute().params ?? {}).filter(
    ([, value]) => typeof value === 'string',
  );
  return Object.fromEntries(texts) as Partial<Params>;
}

/** A screen that was opened by a link has nothing behind it, and goes to Home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
