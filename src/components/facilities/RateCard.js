import { formatRate, formatRateInclusions } from '../../utils/facilityFormatters';
import { formatNumber, formatWholeDollars } from '../../utils/formatters';
import Card from '../Card';
import DetailRow from '../DetailRow';
import Text from '../Text';

/** Renders nothing for a facility that states neither a rate nor its terms. */
export default function RateCard({ facility }) {
  const { askingRateCents, rateIncludes, estimatedCostCents, stateMedianRateCents } = facility;
  if (!askingRateCents && rateIncludes.length === 0) return null;

  return (
    <Card title="Rate and terms">
      <DetailRow
        label="Asking"
        value={askingRateCents ? formatRate(askingRateCents) : 'Not stated'}
      />
      {stateMedianRateCents ? (
        <DetailRow label={`${facility.state} median`} value={formatRate(stateMedianRateCents)} />
      ) : null}
      <DetailRow label="Includes" value={formatRateInclusions(rateIncludes) || 'Not stated'} />
      {estimatedCostCents ? (
        <>
          <DetailRow
            label="For your dates"
            value={`about ${formatWholeDollars(estimatedCostCents)}`}
          />
          <Text variant="caption">
            An estimate for all {formatNumber(facility.capacityHead)} spaces at the asking rate.
          </Text>
        </>
      ) : null}
    </Card>
  );
}
