import { formatHeadDifference } from '../../utils/facilityFormatters';
import { formatDaysAgo, formatMoney, formatNumber, joinDetails } from '../../utils/formatters';
import { LABELS } from '../../utils/labels';
import { getListingBadge } from '../../utils/listings';
import Banner from '../Banner';
import Card from '../Card';
import AuthorHeader from '../listing-detail/AuthorHeader';
import ListingNotice from '../listings/ListingNotice';
import StatTileRow from '../StatTileRow';
import Text from '../Text';
import AvailabilityCard from './AvailabilityCard';
import FeaturesCard from './FeaturesCard';
import RateCard from './RateCard';

function getTiles({ capacityHead, barnType, askingRateCents }, { headCount }) {
  return [
    {
      value: formatNumber(capacityHead),
      label: joinDetails('head', headCount && formatHeadDifference(capacityHead - headCount)),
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
      {facility.notes ? (
        <Card title="Notes from the owner">
          <Text>{facility.notes}</Text>
        </Card>
      ) : null}
      <Text variant="caption" align="center">
        Last confirmed {formatDaysAgo(facility.confirmedAt)}
      </Text>
    </>
  );
}
