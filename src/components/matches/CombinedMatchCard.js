import { useRouter } from 'expo-router';
import uniqBy from 'lodash/uniqBy';
import { useActionGate } from '../../hooks/useActionGate';
import { useOpenFacility } from '../../hooks/useFacility';
import { COLORS, SERIES_COLORS } from '../../theme';
import { formatAvailability, formatHeadDifference } from '../../utils/facilityFormatters';
import { formatDistance, formatNumber } from '../../utils/formatters';
import { toSearchParams } from '../../utils/searchCriteria';
import Button from '../Button';
import ListRow from '../ListRow';
import CapacityBar from './CapacityBar';
import CombinedSiteRow from './CombinedSiteRow';
import CostLine from './CostLine';

function formatContactLabel(facilities) {
  const ownerCount = uniqBy(facilities, 'ownerId').length;
  if (ownerCount === 1) return 'Contact the owner';
  return ownerCount === 2 ? 'Contact both owners' : `Contact all ${ownerCount} owners`;
}

function formatSharedWindow(match) {
  const subject = match.facilities.length === 2 ? 'Both' : 'All';
  return `${subject} open ${formatAvailability(match).replace('Now', 'now')}`;
}

export default function CombinedMatchCard({ match, search }) {
  const { facilities, spreadMiles, totalCapacityHead, headDifference, estimatedCostCents } = match;
  const router = useRouter();
  const openFacility = useOpenFacility(search);
  const { gateAction } = useActionGate();
  const otherFacilities = facilities.filter((facility) => !facility.isOwn);

  const handleContact = () => {
    const { headCount, startDate, endDate, wantedPostId } = search;
    const facilityIds = otherFacilities.map((facility) => facility.id);
    router.push({
      pathname: '/outreach',
      params: toSearchParams({ facilityIds, headCount, startDate, endDate, wantedPostId }),
    });
  };

  return (
    <ListRow
      tone="blue"
      title={`${facilities.length} barns, ${formatDistance(spreadMiles)} apart`}
      subtitle={formatSharedWindow(match)}
      figure={formatNumber(totalCapacityHead)}
      figureCaption={formatHeadDifference(headDifference)}
      figureCaptionColor={headDifference < 0 ? COLORS.warningText : undefined}
      badges={[match.hasMixedBarnTypes && { label: 'Mixed barn types', tone: 'amber' }]}
    >
      <CapacityBar facilities={facilities} headDifference={headDifference} />
      {facilities.map((facility, index) => (
        <CombinedSiteRow
          key={facility.id}
          facility={facility}
          color={SERIES_COLORS[index]}
          onPress={() => openFacility(facility)}
        />
      ))}
      {estimatedCostCents ? <CostLine estimatedCostCents={estimatedCostCents} /> : null}
      {otherFacilities.length > 0 && (
        <Button
          compact
          variant="tinted"
          label={formatContactLabel(otherFacilities)}
          onPress={gateAction(handleContact)}
        />
      )}
    </ListRow>
  );
}
