import { ExpoRoot } from 'expo-router';

// Fast Refresh updates the route context only when its module exports nothing but components.
export default function AppRoutes() {
  return <ExpoRoot context={require.context('../app')} />;
}
