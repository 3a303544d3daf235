import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../theme';
import { formatCount, formatMonth, formatWholeDollars, joinDetails } from '../../utils/formatters';
import { formatPrice } from '../../utils/prices';
import IconButton from '../IconButton';
import Text from '../Text';

/** The selected month's figures, between buttons that are larger targets than the chart's columns. */
export default function MonthStepper({ trend, selectedIndex, onSelect }) {
  const { month, averageCents, reportCount, yearlyAverageCents } = trend[selectedIndex];
  const hasAverage = averageCents !== null;
  const details = joinDetails(
    reportCount && formatCount(reportCount, 'report'),
    yearlyAverageCents && `${formatWholeDollars(yearlyAverageCents)} / yr`,
  );

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label="Previous month"
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <View accessible aria-live="polite" style={styles.figures}>
        <Text variant="strong" align="center" color={hasAverage ? COLORS.heading : COLORS.text}>
          {joinDetails(formatMonth(month), hasAverage && formatPrice(averageCents))}
        </Text>
        <Text variant="caption" align="center">
          {hasAverage ? details : 'Too few reports'}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        label="Next month"
        disabled={selectedIndex === trend.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figures: { flex: 1 },
});
