import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import Text from '../Text';

export default function DaySeparator({ label }) {
  return (
    <View style={styles.separator}>
      <View style={styles.line} />
      <Text variant="label" color={COLORS.textSecondary}>
        {label}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  line: { flex: 1, height: 1, backgroundColor: COLORS.border },
});
