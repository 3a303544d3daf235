import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** One choice of a `radiogroup`, with a line that explains it. */
export default function RadioOption({
  label,
  description,
  tone = 'green',
  selected,
  accessibilityLabel = label,
  onPress,
}) {
  const { fill, border, text } = TONES[tone];

  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && { backgroundColor: fill, borderColor: border }]}
    >
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        color={selected ? text : COLORS.textSecondary}
      />
      <View style={styles.texts}>
        <Text variant="strong">{label}</Text>
        <Text variant="caption">{description}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
  },
  texts: { flex: 1 },
});
