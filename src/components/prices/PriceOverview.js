import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useActionGate } from '../../hooks/useActionGate';
import { usePriceSeries, usePriceSummary } from '../../hooks/usePrices';
import { RADII, SPACING } from '../../theme';
import { getOptions } from '../../utils/labels';
import { formatNextReport } from '../../utils/prices';
import Button from '../Button';
import QueryState from '../QueryState';
import ScrollBody from '../ScrollBody';
import Select from '../Select';
import Skeleton from '../Skeleton';
import SkeletonGroup from '../SkeletonGroup';
import Text from '../Text';
import PriceSummaryCard from './PriceSummaryCard';
import TrendCard from './TrendCard';

// The window's width, divided by the system text scale, that the two pickers need side by side.
const MIN_PICKER_ROW_WIDTH = 360;

const SKELETON = (
  <SkeletonGroup>
    <Skeleton height={184} radius={RADII.card} />
    <Skeleton height={264} radius={RADII.card} />
  </SkeletonGroup>
);

export default function PriceOverview() {
  const router = useRouter();
  const { gateAction } = useActionGate();
  const [series, setSeries] = usePriceSeries();
  const query = usePriceSummary(series);
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_PICKER_ROW_WIDTH;

  return (
    <ScrollBody onRefresh={query.refetch}>
      <View style={[styles.pickers, isRow && styles.pickerRow]}>
        <Select
          label="State"
          options={getOptions('State')}
          value={series.state}
          onChange={(state) => setSeries({ ...series, state })}
          style={isRow && styles.statePicker}
        />
        <Select
          label="Category"
          options={getOptions('PriceCategory')}
          value={series.category}
          onChange={(category) => setSeries({ ...series, category })}
          style={isRow && styles.categoryPicker}
        />
      </View>
      <QueryState query={query} skeleton={SKELETON}>
        {(summary) => (
          <>
            <PriceSummaryCard summary={summary} />
            <TrendCard key={`${summary.state} ${summary.category}`} trend={summary.trend} />
          </>
        )}
      </QueryState>
      <Button
        label="Report a price"
        onPress={gateAction(() => router.push('/price-reports/new'))}
      />
      <Text variant="caption" align="center">
        {formatNextReport(query.data?.nextReportAt) ?? 'Reports are anonymous.'}
      </Text>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: SPACING.sm },
  pickerRow: { flexDirection: 'row' },
  statePicker: { flex: 6 },
  categoryPicker: { flex: 7 },
});
