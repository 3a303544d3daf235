import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

export default function CostLine({ text }) {
  return (
    <View style={styles.line}>
      <Icon name="cash-multiple" size={18} color={COLORS.textSecondary} />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
