import { Stack } from 'expo-router';
import { useProfile } from '../../src/hooks/useProfile';
import { usePushRegistration } from '../../src/hooks/usePushRegistration';
import { useRealtime } from '../../src/hooks/useRealtime';
import { STACK_SCREEN_OPTIONS } from '../../src/theme';

export default function MemberLayout() {
  const { profile } = useProfile();
  usePushRegistration();
  useRealtime();

  // Sign-out clears the profile one render before the guard removes these routes.
  if (!profile) return null;

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={profile.isModerator}>
        <Stack.Screen name="review-queue" />
      </Stack.Protected>
    </Stack>
  );
}
