import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../theme';
import { formatPlacement } from '../../utils/wantedPosts';
import Text from '../Text';

export default function PlacementBar({ wantedPost, textVariant = 'label' }) {
  const { contractedHeadCount, headCount } = wantedPost;
  const percent = Math.min((100 * contractedHeadCount) / headCount, 100);

  return (
    <View style={styles.container}>
      <Text variant={textVariant}>{formatPlacement(wantedPost)}</Text>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.xs },
  track: { height: 10, borderRadius: RADII.pill, backgroundColor: COLORS.border },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: TONES.blue.stripe },
});
