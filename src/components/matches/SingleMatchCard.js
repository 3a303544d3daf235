import { View } from 'react-native';
import { COLORS } from '../../theme';
import {
  formatAvailability,
  formatHeadDifference,
  formatRate,
  formatRateTerms,
} from '../../utils/facilityFormatters';
import { formatDistance, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import FacilityCard from '../facilities/FacilityCard';
import Text from '../Text';
import CostLine from './CostLine';

/** An exact match, or a near match when it has a `nearReason`. */
export default function SingleMatchCard({ facility, nearReason, search }) {
  const { barnType, distanceMiles, headDifference, askingRateCents, estimatedCostCents } = facility;
  const rateTerms = formatRateTerms(facility);

  return (
    <FacilityCard
      facility={facility}
      search={search}
      tone={nearReason ? 'amber' : 'green'}
      subtitle={joinDetails(LABELS.BarnType[barnType], formatDistance(distanceMiles))}
      figureCaption={formatHeadDifference(headDifference)}
      figureCaptionColor={headDifference < 0 ? COLORS.warningText : undefined}
      badges={[
        nearReason && { label: nearReason, tone: 'amber' },
        { label: formatAvailability(facility), tone: nearReason ? 'slate' : 'green' },
        askingRateCents && { label: formatRate(askingRateCents) },
      ]}
    >
      {(rateTerms || estimatedCostCents) && (
        <View>
          {rateTerms ? <Text variant="caption">{rateTerms}</Text> : null}
          {estimatedCostCents ? <CostLine estimatedCostCents={estimatedCostCents} /> : null}
        </View>
      )}
    </FacilityCard>
  );
}
