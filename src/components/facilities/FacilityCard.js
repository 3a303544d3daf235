import { useOpenFacility } from '../../hooks/useFacility';
import { formatOpening, formatRate, formatShortArea } from '../../utils/facilityFormatters';
import { formatDistance, formatNumber, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import { getListingBadge } from '../../utils/listings';
import ListRow from '../ListRow';
import { OWN_BADGE } from './facilityBadges';

function getBadges(facility, statusBadge) {
  const { askingRateCents, biosecurity } = facility;
  const isOpen = statusBadge.tone === 'green';

  return [
    isOpen ? { label: formatOpening(facility), tone: 'green' } : statusBadge,
    { label: LABELS.BarnType[facility.barnType] },
    askingRateCents
      ? { label: formatRate(askingRateCents) }
      : biosecurity.length > 0 && { label: LABELS.BiosecurityTag[biosecurity[0]] },
  ];
}

/**
 * A facility's row. Without `onPress` it opens the detail screen, which receives the center, dates,
 * head count and `wantedPostId` of `search`. `onPress={null}` makes it static. Other props override
 * those of the ListRow.
 */
export default function FacilityCard({ facility, search, onPress, badges, ...rowProps }) {
  const openFacility = useOpenFacility(search);
  const { owner, areaName, distanceMiles } = facility;
  const statusBadge = getListingBadge('facility', facility);

  return (
    <ListRow
      tone={statusBadge.tone}
      avatarName={owner.pseudonym}
      title={facility.label ?? owner.pseudonym}
      subtitle={joinDetails(
        formatShortArea(areaName),
        distanceMiles !== undefined && formatDistance(distanceMiles),
      )}
      figure={formatNumber(facility.capacityHead)}
      figureCaption="head"
      badges={[facility.isOwn && OWN_BADGE, ...(badges ?? getBadges(facility, statusBadge))]}
      onPress={onPress === undefined ? () => openFacility(facility) : onPress}
      {...rowProps}
    />
  );
}
