import { useOpenFacility } from '../../hooks/useFacility';
import {
  appendDistance,
  formatOpening,
  formatRate,
  formatShortArea,
} from '../../utils/facilityFormatters';
import { formatNumber } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import { getListingBadge, OWN_BADGE } from '../../utils/listings';
import ListRow from '../ListRow';

function getFeatureBadge({ askingRateCents, biosecurity }) {
  if (askingRateCents) return { label: formatRate(askingRateCents) };
  return biosecurity.length > 0 && { label: LABELS.BiosecurityTag[biosecurity[0]] };
}

function getBadges(facility, statusBadge) {
  const isOpen = statusBadge.tone === 'green';

  return [
    isOpen ? { label: formatOpening(facility), tone: 'green' } : statusBadge,
    { label: LABELS.BarnType[facility.barnType] },
    // An own barn's row gives this space to its "Yours" badge.
    !facility.isOwn && getFeatureBadge(facility),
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
  const name = facility.label ?? owner.pseudonym;
  const statusBadge = getListingBadge('facility', facility);

  return (
    <ListRow
      tone={statusBadge.tone}
      avatarName={name}
      title={name}
      subtitle={appendDistance(formatShortArea(areaName), distanceMiles)}
      figure={formatNumber(facility.capacityHead)}
      figureCaption="head"
      badges={[facility.isOwn && OWN_BADGE, ...(badges ?? getBadges(facility, statusBadge))]}
      onPress={onPress === undefined ? () => openFacility(facility) : onPress}
      {...rowProps}
    />
  );
}
