import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS, SPACING } from '../../theme';
import ErrorState from '../ErrorState';
import IconCircle from '../IconCircle';

/** Shown while the session is restored and, without a cached profile, until the profile loads. */
export default function LaunchScreen({ profileQuery }) {
  return (
    <View style={styles.screen}>
      {profileQuery.error ? (
        <ErrorState error={profileQuery.error} onRetry={profileQuery.refetch} />
      ) : (
        <>
          <IconCircle icon="barn" size={80} />
          <ActivityIndicator aria-label="Starting Headroom" />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    backgroundColor: COLORS.page,
  },
});
