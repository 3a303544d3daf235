import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { formatRate, formatRateInclusions } from '../../utils/facilityFormatters';
import { formatWholeDollars } from '../../utils/formatters';
import Text from '../Text';
import CostLine from './CostLine';

/** A match's asking rate beside the state's median, what it includes, and the estimated cost. */
export default function RateSummary({ facility }) {
  const { askingRateCents, stateMedianRateCents, state, rateIncludes, estimatedCostCents } =
    facility;

  return (
    <View accessible style={styles.summary}>
      <View style={styles.rates}>
        <Text variant="label">{formatRate(askingRateCents)}</Text>
        {stateMedianRateCents ? (
          <Text variant="caption">
            {state} median {formatWholeDollars(stateMedianRateCents)}
          </Text>
        ) : null}
      </View>
      {rateIncludes.length > 0 && (
        <Text variant="caption">{formatRateInclusions(rateIncludes)} included</Text>
      )}
      <CostLine estimatedCostCents={estimatedCostCents} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: COLORS.border },
  rates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
