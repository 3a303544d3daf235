import FacilityCard from '../facilities/FacilityCard';
import WantedPostCard from '../wanted-posts/WantedPostCard';

/** Opens the detail screen with distances from the center of `criteria`. */
export default function ListingCard({ listingType, listing, criteria }) {
  return listingType === 'wanted' ? (
    <WantedPostCard wantedPost={listing} centerZip={criteria.zip} />
  ) : (
    <FacilityCard facility={listing} search={criteria} />
  );
}
