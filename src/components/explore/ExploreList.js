import { useProfile } from '../../hooks/useProfile';
import EmptyState from '../EmptyState';
import ScrollBody from '../ScrollBody';
import NearbyList from './NearbyList';

const EMPTY_STATES = {
  facility: { icon: 'barn', title: 'No facilities match — widen radius or tolerance' },
  wanted: {
    icon: 'pig',
    title: 'No Wanted posts nearby',
    message: "Widen the radius. We'll also alert you when a post fits one of your barns.",
  },
};

/** `search` is a `useExploreSearch` result. */
export default function ExploreList({ search, header, onEditSearch, onShowMap }) {
  const { listingType, criteria, filters } = search;
  const { isVerified } = useProfile();

  if (!isVerified) {
    return (
      <ScrollBody>
        <EmptyState
          icon="lock-outline"
          tone="blue"
          title="Listings open once you're approved"
          action={{ label: 'See the map', variant: 'tinted', onPress: onShowMap }}
        />
      </ScrollBody>
    );
  }

  return (
    <NearbyList
      // A new search starts at the top of the list.
      key={JSON.stringify([listingType, criteria])}
      listingType={listingType}
      params={{ radiusMiles: criteria.radiusMiles, ...filters }}
      criteria={criteria}
      header={header}
      emptyState={
        <EmptyState
          {...EMPTY_STATES[listingType]}
          action={{ label: 'Change filters', onPress: onEditSearch }}
        />
      }
    />
  );
}
