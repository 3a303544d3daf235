import { StyleSheet, View } from 'react-native';
import Badge from './Badge';

/** `badges` holds Badge props. Falsy entries are skipped, so a badge can be conditional. */
export default function BadgeRow({ badges, style }) {
  const shownBadges = badges.filter(Boolean);
  if (shownBadges.length === 0) return null;

  return (
    <View style={[styles.row, style]}>
      {shownBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
