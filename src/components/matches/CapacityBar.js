import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SERIES_COLORS } from '../../theme';

/** One segment for each site, and a grey one for the head that the combination falls short by. */
export default function CapacityBar({ facilities, headDifference }) {
  return (
    <View aria-hidden style={styles.bar}>
      {facilities.map(({ id, capacityHead }, index) => (
        <View
          key={id}
          style={[styles.segment, { flex: capacityHead, backgroundColor: SERIES_COLORS[index] }]}
        />
      ))}
      {headDifference < 0 && <View style={[styles.segment, { flex: -headDifference }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, minWidth: 10, borderRadius: RADII.pill, backgroundColor: COLORS.border },
});
