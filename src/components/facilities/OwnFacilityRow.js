import { useRouter } from 'expo-router';
import { formatCount, formatNumber } from '../../utils/formatters';
import { formatOwnFacilitySummary, getListingBadge } from '../../utils/listings';
import ListingControls from '../listings/ListingControls';
import ListingNotice from '../listings/ListingNotice';
import RowLink from '../listings/RowLink';
import ListRow from '../ListRow';

/** `fitCount` is the number of Wanted posts that the barn fits. */
export default function OwnFacilityRow({ facility, fitCount }) {
  const router = useRouter();

  return (
    <ListRow
      tone={getListingBadge('facility', facility).tone}
      title={facility.label}
      subtitle={formatOwnFacilitySummary(facility)}
      figure={formatNumber(facility.capacityHead)}
      figureCaption="head"
      onPress={() => router.push(`/facilities/${facility.id}`)}
    >
      <ListingControls listingType="facility" listing={facility} name={facility.label} />
      <ListingNotice listingType="facility" listing={facility} />
      {fitCount > 0 && (
        <RowLink
          icon="pig-variant-outline"
          label={`Fits ${formatCount(fitCount, 'Wanted post')}`}
          onPress={() => router.push(`/facilities/${facility.id}/fits`)}
        />
      )}
    </ListRow>
  );
}
