import { formatHeadDifference } from '../../utils/facilityFormatters';
import { formatMoney, formatNumber } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import { getListingBadge } from '../../utils/listings';
import Banner from '../Banner';
import AuthorHeader from '../listing-detail/AuthorHeader';
import ListingNotes from '../listing-detail/ListingNotes';
import ListingNotice from '../listings/ListingNotice';
import StatTileRow from '../StatTileRow';
import AvailabilityCard from './AvailabilityCard';
import FeaturesCard from './FeaturesCard';
import RateCard from './RateCard';

function getTiles({ capacityHead, barnType, askingRateCents }, { headCount }) {
  return [
    {
      value: formatNumber(capacityHead),
      label: headCount ? formatHeadDifference(capacityHead - headCount) : 'head',
      tone: 'green',
    },
    { value: LABELS.BarnType[barnType], label: 'barn type' },
    askingRateCents && { value: formatMoney(askingRateCents), label: 'space / yr' },
  ];
}

function OwnFacilityNotices({ facility }) {
  const message = facility.hidden
    ? "It's hidden, so it doesn't show on the map or in searches."
    : "Other members never see your barn's name or address.";

  return (
    <>
      <Banner tone="blue" icon="barn" title={`Yours: ${facility.label}`} message={message} />
      <ListingNotice listingType="facility" listing={facility} />
    </>
  );
}

/** `search` holds the head count and dates that led here, if any. */
export default function FacilityDetails({ facility, search }) {
  return (
    <>
      <AuthorHeader
        member={facility.owner}
        areaName={facility.areaName}
        distanceMiles={facility.distanceMiles}
        badge={getListingBadge('facility', facility)}
      />
      {facility.isOwn && <OwnFacilityNotices facility={facility} />}
      <StatTileRow tiles={getTiles(facility, search)} />
      <AvailabilityCard facility={facility} search={search} />
      <FeaturesCard facility={facility} />
      <RateCard facility={facility} />
      <ListingNotes listing={facility} title="Notes from the owner" />
    </>
  );
}
