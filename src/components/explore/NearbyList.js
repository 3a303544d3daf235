import { useNearbyListings } from '../../hooks/useNearbyListings';
import PagedList from '../PagedList';
import ListingCard from './ListingCard';

/** The listings that `params` select, nearest first. Other props go to PagedList. */
export default function NearbyList({ listingType, params, criteria, ...listProps }) {
  const query = useNearbyListings(listingType, { zip: criteria.zip, ...params });

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <ListingCard listingType={listingType} listing={item} criteria={criteria} />
      )}
      {...listProps}
    />
  );
}
