import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../theme';
import Text from './Text';

const MAX_SHOWN_COUNT = 99;

/** An unread count. Renders nothing for 0. */
export default function CountBadge({ count, style }) {
  if (!count) return null;

  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="small"
        color={COLORS.onPrimary}
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.danger,
  },
  text: { fontWeight: '700' },
});
