import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../theme';
import Icon from './Icon';
import Text from './Text';

export default function DetailRow({ icon, label, value }) {
  return (
    <View accessible style={styles.row}>
      {icon && <Icon name={icon} color={COLORS.textSecondary} />}
      <Text color={COLORS.textSecondary} style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
