import { StyleSheet } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

/** The last line of a ListRow, leading to the listing's matches. */
export default function RowLink({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={20} color={COLORS.primary} />
      <Text variant="label" color={COLORS.primary} style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-right" size={20} color={COLORS.primary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  label: { flex: 1 },
});
