import { StyleSheet } from 'react-native';
import HeaderBar from './HeaderBar';
import Text from './Text';

export default function TabHeader({ title, actions }) {
  return (
    <HeaderBar style={styles.row}>
      <Text variant="display" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center' },
  title: { flexGrow: 1 },
});
