import { StyleSheet } from 'react-native';
import { SPACING } from '../theme';
import Text from './Text';

export default function SectionTitle({ children }) {
  return (
    <Text variant="heading" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
});
