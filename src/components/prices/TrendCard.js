import findLastIndex from 'lodash/findLastIndex';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { formatCount, formatMonth, formatWholeDollars, joinDetails } from '../../utils/formatters';
import { formatPrice } from '../../utils/prices';
import Card from '../Card';
import Text from '../Text';
import TrendChart from './TrendChart';

const TITLE = '12-month trend';

function formatMonthDetails({ month, reportCount, yearlyAverageCents }) {
  return joinDetails(
    formatMonth(month),
    reportCount && formatCount(reportCount, 'report'),
    yearlyAverageCents && `${formatWholeDollars(yearlyAverageCents)} / yr`,
  );
}

/** Starts at the latest month with an average. */
export default function TrendCard({ trend }) {
  const [chosenIndex, setChosenIndex] = useState(null);
  const latestIndex = findLastIndex(trend, ({ averageCents }) => averageCents !== null);

  if (latestIndex === -1) {
    return (
      <Card title={TITLE}>
        <Text variant="caption">The trend starts once a single month has 3 reporters.</Text>
      </Card>
    );
  }

  const selectedIndex = chosenIndex ?? latestIndex;
  const { averageCents } = trend[selectedIndex];

  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <Text variant="strong" role="heading">
            {TITLE}
          </Text>
          <Text variant="strong" color={averageCents ? COLORS.heading : COLORS.textSecondary}>
            {averageCents ? formatPrice(averageCents) : 'No average'}
          </Text>
        </View>
        <Text variant="caption" align="right">
          {formatMonthDetails(trend[selectedIndex])}
        </Text>
      </View>
      <TrendChart trend={trend} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      <Text variant="caption">Months with fewer than 3 reporters are left blank.</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
