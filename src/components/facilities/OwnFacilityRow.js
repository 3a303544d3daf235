import { useRouter } from 'expo-router';
import { formatCount } from '../../utils/formatters';
import { getListingBadge } from '../../utils/listings';
import ListingControls from '../listings/ListingControls';
import ListingNotice from '../listings/ListingNotice';
import RowLink from '../listings/RowLink';
import OwnFacilitySummaryRow from './OwnFacilitySummaryRow';

/** `fitCount` is the number of Wanted posts that the barn fits. */
export default function OwnFacilityRow({ facility, fitCount }) {
  const router = useRouter();

  return (
    <OwnFacilitySummaryRow facility={facility} tone={getListingBadge('facility', facility).tone}>
      <ListingControls listingType="facility" listing={facility} name={facility.label} />
      <ListingNotice listingType="facility" listing={facility} />
      {fitCount > 0 && (
        <RowLink
          icon="pig"
          label={`Fits ${formatCount(fitCount, 'Wanted post')}`}
          onPress={() => router.push(`/facilities/${facility.id}/fits`)}
        />
      )}
    </OwnFacilitySummaryRow>
  );
}
