import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SIZES, SPACING, TONES } from '../theme';
import Text from './Text';
import Touchable from './Touchable';

/** `tone` adds a status stripe at the left. With `onPress` the whole card is one button. */
export default function Card({ title, tone, onPress, style, children, ...containerProps }) {
  const Container = onPress ? Touchable : View;
  const stripeStyle = tone && [styles.striped, { borderLeftColor: TONES[tone].stripe }];

  return (
    <Container onPress={onPress} style={[styles.card, stripeStyle, style]} {...containerProps}>
      {title && (
        <Text variant="strong" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.md + 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
    ...SHADOWS.card,
  },
  striped: { borderLeftWidth: SIZES.stripe },
});
