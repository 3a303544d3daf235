import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme';
import { formatWholeDollars } from '../../utils/formatters';
import Icon from '../Icon';
import Text from '../Text';

export default function CostLine({ estimatedCostCents }) {
  return (
    <View style={styles.line}>
      <Icon name="cash-multiple" size={18} color={COLORS.textSecondary} />
      <Text variant="label" style={styles.text}>
        About {formatWholeDollars(estimatedCostCents)} for your dates
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
