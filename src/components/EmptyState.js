import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../theme';
import Button from './Button';
import IconCircle from './IconCircle';
import Text from './Text';

/** `action` holds the Button props of the next step. */
export default function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color={COLORS.textSecondary} align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  action: { minWidth: 160, maxWidth: '100%', marginTop: SPACING.xs },
});
