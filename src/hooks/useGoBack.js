import { useRouter } from 'expo-router';

/** Returns a function that pops the screen, or opens the tabs when a deep link left no history. */
export function useGoBack() {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
