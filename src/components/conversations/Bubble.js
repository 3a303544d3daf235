import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const VARIANTS = {
  incoming: { fill: COLORS.card, border: COLORS.border, text: COLORS.text },
  outgoing: { fill: COLORS.primary, border: COLORS.primary, text: COLORS.onPrimary },
  pending: { fill: COLORS.accentSoft, border: COLORS.accentSoft, text: COLORS.heading },
  failed: { ...TONES.red, text: COLORS.text },
  removed: TONES.slate,
};

/** A speech bubble. With `onLongPress` it is a button; without, its text can be selected. */
export default function Bubble({
  variant,
  isOwn,
  text,
  footnote,
  footnoteIcon,
  onLongPress,
  ...containerProps
}) {
  const Container = onLongPress ? Touchable : View;
  const colors = VARIANTS[variant];
  const footnoteColor = variant === 'incoming' ? COLORS.textSecondary : colors.text;

  return (
    <Container
      accessible
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        { backgroundColor: colors.fill, borderColor: colors.border },
      ]}
      {...containerProps}
    >
      <Text
        selectable={!onLongPress}
        color={colors.text}
        style={variant === 'removed' && styles.removedText}
      >
        {text}
      </Text>
      <View style={styles.footnote}>
        {footnoteIcon && <Icon name={footnoteIcon} size={14} color={footnoteColor} />}
        <Text variant="small" color={footnoteColor}>
          {footnote}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card + 2,
    borderWidth: 1,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: SPACING.xs },
  removedText: { fontStyle: 'italic' },
  footnote: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: SPACING.xs },
});
