import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import Switch from './Switch';
import Text from './Text';

export default function SwitchRow({ label, description, ...switchProps }) {
  return (
    <Switch label={label} {...switchProps}>
      <View style={styles.texts}>
        <Text variant="strong">{label}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </Switch>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, paddingVertical: SPACING.xs },
});
