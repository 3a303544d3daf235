import FacilityCard from '../facilities/FacilityCard';
import WantedPostCard from '../wanted-posts/WantedPostCard';

/** A barn's detail screen receives the center, dates and head count of `criteria`. */
export default function ListingCard({ listingType, listing, criteria }) {
  return listingType === 'wanted' ? (
    <WantedPostCard wantedPost={listing} />
  ) : (
    <FacilityCard facility={listing} search={criteria} />
  );
}
