import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COLORS, SHADOWS, SPACING } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

/** A card that floats over the map. `action` holds Button props. */
export default function MapNotice({ message, isLoading, action }) {
  return (
    <Card role="status" style={[styles.notice, !action && styles.compact]}>
      {isLoading && <ActivityIndicator aria-hidden size={16} color={COLORS.primary} />}
      <Text variant="label" style={[styles.message, action && styles.wideMessage]}>
        {message}
      </Text>
      {action && <Button compact variant="tinted" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, ...SHADOWS.floating },
  compact: { alignSelf: 'center' },
  message: { flexShrink: 1 },
  wideMessage: { flexGrow: 1 },
});
