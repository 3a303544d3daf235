import { StyleSheet, View } from 'react-native';
import contract from '../../api/contract.json';
import { COLORS, RADII, SPACING } from '../../theme';
import { LABELS } from '../../utils/labels';
import Badge from '../Badge';
import Text from '../Text';

const STEPS = contract.DealStatus.enum.filter((status) => status !== 'cancelled');

export default function DealProgress({ dealStatus }) {
  const currentIndex = STEPS.indexOf(dealStatus);
  const statusLabel = LABELS.DealStatus[dealStatus];

  const renderStep = (status, index) => (
    <View key={status} style={styles.step}>
      <View style={[styles.track, index <= currentIndex && styles.reachedTrack]} />
      <Text
        variant={index === currentIndex ? 'label' : 'caption'}
        color={index === currentIndex ? COLORS.heading : COLORS.textSecondary}
        maxFontSizeMultiplier={1.2}
      >
        {LABELS.DealStatus[status]}
      </Text>
    </View>
  );

  return (
    <View accessible role="img" aria-label={`Deal status: ${statusLabel}`} style={styles.steps}>
      {dealStatus === 'cancelled' ? (
        <Badge label="Deal cancelled" icon="close-circle-outline" />
      ) : (
        STEPS.map(renderStep)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.xs },
  step: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: COLORS.border },
  reachedTrack: { backgroundColor: COLORS.primary },
});
