import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, tone = 'slate', icon, style }) {
  const { fill, border, text } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill, borderColor: border }, style]}>
      {icon && <Icon name={icon} size={16} color={text} />}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
