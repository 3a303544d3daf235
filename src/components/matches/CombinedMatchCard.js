import { useRouter } from 'expo-router';
import uniqBy from 'lodash/uniqBy';
import { useActionGate } from '../../hooks/useActionGate';
import { useOpenFacility } from '../../hooks/useFacility';
import { SERIES_COLORS } from '../../theme';
import { getToday } from '../../utils/dates';
import { formatDate, formatDateRange, formatDistance, formatNumber } from '../../utils/formatters';
import { toSearchParams } from '../../utils/searchCriteria';
import Button from '../Button';
import ListRow from '../ListRow';
import CapacityBar from './CapacityBar';
import CombinedSiteRow from './CombinedSiteRow';
import CostLine from './CostLine';
import { getHeadDifferenceCaption } from './getHeadDifferenceCaption';

function formatContactLabel(facilities) {
  const ownerCount = uniqBy(facilities, 'ownerId').length;
  if (ownerCount === 1) return 'Contact the owner';
  return ownerCount === 2 ? 'Contact both owners' : `Contact all ${ownerCount} owners`;
}

function formatSharedWindow({ facilities, availableFrom, availableUntil }) {
  const subject = facilities.length === 2 ? 'Both' : 'All';
  const hasOpened = availableFrom <= getToday();
  if (!availableUntil)
    return `${subject} open ${hasOpened ? 'now' : `from ${formatDate(availableFrom)}`}`;
  return `${subject} open ${formatDateRange(hasOpened ? null : availableFrom, availableUntil)}`;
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
      {...getHeadDifferenceCaption(headDifference)}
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
      <CostLine estimatedCostCents={estimatedCostCents} />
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
