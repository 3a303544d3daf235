import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { formatNumber } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import { formatPrice, formatYearlyRate } from '../../utils/prices';
import Card from '../Card';
import EmptyState from '../EmptyState';
import StatTileRow from '../StatTileRow';
import Text from '../Text';

export default function PriceSummaryCard({ summary }) {
  const { state, unit, averageCents, medianCents, yearlyAverageCents, reportCount } = summary;

  if (averageCents === null) {
    return (
      <Card style={styles.emptyCard}>
        <EmptyState
          icon="chart-line"
          title="Not enough data"
          message={`An average shows once 3 members have reported this price in ${LABELS.State[state]} within 90 days.`}
        />
      </Card>
    );
  }

  return (
    <Card>
      <View accessible>
        <Text variant="caption">Average, last 90 days</Text>
        <View style={styles.average}>
          <Text variant="display" color={COLORS.heading} style={styles.amount}>
            {formatPrice(averageCents)}
          </Text>
          <Text color={COLORS.textSecondary}>{LABELS.PriceUnit[unit]}</Text>
        </View>
        {yearlyAverageCents !== null && (
          <Text color={COLORS.textSecondary}>{formatYearlyRate(yearlyAverageCents)}</Text>
        )}
      </View>
      <StatTileRow
        tiles={[
          { value: formatPrice(medianCents), label: 'median' },
          { value: formatNumber(reportCount), label: 'reports' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: 0 },
  average: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs + 2,
  },
  amount: { fontSize: 36, lineHeight: 44 },
});
