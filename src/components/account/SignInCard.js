import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SPACING } from '../../theme';
import Card from '../Card';
import IconCircle from '../IconCircle';
import Screen from '../Screen';
import Text from '../Text';

// Keeps the submit button, which is under the focused field, above the keyboard.
const FOCUSED_FIELD_OFFSET = 112;

export default function SignInCard({ icon, title, subtitle, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Screen offlineMessage="Can't reach Headroom. Signing in needs a connection.">
      <KeyboardAwareScrollView
        bottomOffset={FOCUSED_FIELD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <Card style={styles.card}>
          <View style={styles.intro}>
            <IconCircle icon={icon} size={80} />
            <Text variant="display" role="heading" color={COLORS.heading} align="center">
              {title}
            </Text>
            <Text color={COLORS.textSecondary} align="center" style={styles.subtitle}>
              {subtitle}
            </Text>
          </View>
          {children}
        </Card>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  card: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.sheet,
  },
  intro: { alignItems: 'center', gap: SPACING.sm },
  subtitle: { alignSelf: 'stretch' },
});
