import { appendDistance, formatAvailability } from '../../utils/facilityFormatters';
import { LABELS } from '../../utils/labels';
import { formatNearMatchReason } from '../../utils/searchFormatters';
import FacilityCard from '../facilities/FacilityCard';
import { getHeadDifferenceCaption } from './getHeadDifferenceCaption';
import RateSummary from './RateSummary';

const CAPACITY_REASONS = ['capacity_over', 'capacity_under'];

/** An exact match, or a near match when `nearMatch` holds the criterion that `facility` misses. */
export default function SingleMatchCard({ facility, nearMatch, search }) {
  const { barnType, distanceMiles, headDifference, askingRateCents } = facility;
  const isDifferenceInReason = CAPACITY_REASONS.includes(nearMatch?.reason);

  return (
    <FacilityCard
      facility={facility}
      search={search}
      tone={nearMatch ? 'amber' : 'green'}
      subtitle={appendDistance(LABELS.BarnType[barnType], distanceMiles)}
      {...(!isDifferenceInReason && getHeadDifferenceCaption(headDifference))}
      badges={[
        nearMatch && { label: formatNearMatchReason(nearMatch), tone: 'amber' },
        { label: formatAvailability(facility), tone: nearMatch ? 'slate' : 'green' },
      ]}
    >
      {askingRateCents ? <RateSummary facility={facility} /> : null}
    </FacilityCard>
  );
}
