import { Stack } from 'expo-router';
import { queryClient } from '../src/api/queryClient';
import LaunchScreen from '../src/components/account/LaunchScreen';
import AppProviders from '../src/components/AppProviders';
import { useAccountStage } from '../src/hooks/useAccountStage';
import { useConnectivityMonitor } from '../src/hooks/useConnectivityMonitor';
import { STACK_SCREEN_OPTIONS } from '../src/theme';

export { default as ErrorBoundary } from '../src/components/CrashScreen';

function RootNavigator() {
  const { stage, profileQuery } = useAccountStage();
  useConnectivityMonitor();

  // The guards wait for the stage, because a guard that is false at first discards a deep link.
  if (stage === 'loading') return <LaunchScreen profileQuery={profileQuery} />;

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Protected guard={stage === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'rejected'}>
        <Stack.Screen name="application/index" />
        <Stack.Screen name="application/edit" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <AppProviders queryClient={queryClient}>
      <RootNavigator />
    </AppProviders>
  );
}
