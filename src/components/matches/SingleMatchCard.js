import { COLORS } from '../../theme';
import {
  formatAvailability,
  formatCostComparison,
  formatHeadDifference,
  formatRate,
  formatRateInclusions,
} from '../../utils/facilityFormatters';
import { formatDistance, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import FacilityCard from '../facilities/FacilityCard';
import CostLine from './CostLine';

/** An exact match, or a near match when it has a `nearReason`. */
export default function SingleMatchCard({ facility, nearReason, search }) {
  const { barnType, distanceMiles, headDifference, askingRateCents, rateIncludes } = facility;
  const costComparison = formatCostComparison(facility);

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
        rateIncludes.length > 0 && { label: `${formatRateInclusions(rateIncludes)} included` },
      ]}
    >
      {costComparison && <CostLine text={costComparison} />}
    </FacilityCard>
  );
}
