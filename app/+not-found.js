import { useRouter } from 'expo-router';
import EmptyState from '../src/components/EmptyState';
import Screen from '../src/components/Screen';

export default function NotFoundScreen() {
  const router = useRouter();

  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        tone="slate"
        title="That link doesn't lead anywhere"
        message="It may be old, or cut short."
        action={{ label: 'Open Headroom', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
