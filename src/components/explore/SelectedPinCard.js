import { useFacility } from '../../hooks/useFacility';
import { useWantedPost } from '../../hooks/useWantedPost';
import { getErrorMessage } from '../../utils/errorMessages';
import ListSkeleton from '../ListSkeleton';
import ListingCard from './ListingCard';
import MapNotice from './MapNotice';

function PinCard({ query, ...cardProps }) {
  const { data, error, refetch } = query;
  if (error?.code === 'not_found') return <MapNotice message={getErrorMessage(error)} />;
  if (data) return <ListingCard listing={data} {...cardProps} />;
  if (!error) return <ListSkeleton rowCount={1} />;
  return (
    <MapNotice message={getErrorMessage(error)} action={{ label: 'Retry', onPress: refetch }} />
  );
}

function FacilityPinCard({ id, criteria }) {
  const query = useFacility(id, criteria);
  return <PinCard listingType="facility" query={query} criteria={criteria} />;
}

function WantedPinCard({ id, criteria }) {
  const query = useWantedPost(id, criteria.zip);
  return <PinCard listingType="wanted" query={query} criteria={criteria} />;
}

export default function SelectedPinCard({ pin, criteria }) {
  const Card = pin.listingType === 'wanted' ? WantedPinCard : FacilityPinCard;
  return <Card id={pin.listingId} criteria={criteria} />;
}
