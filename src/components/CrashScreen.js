import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { COLORS } from '../theme';
import EmptyState from './EmptyState';

/** expo-router's error boundary. It renders in place of the root layout, outside its providers. */
export default function CrashScreen({ error, retry }) {
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.captureException(error);
  }, [crashReporter, error]);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Something went wrong"
        message="Headroom hit a problem on this screen. Your listings and chats are safe."
        action={{ label: 'Retry', onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
});
