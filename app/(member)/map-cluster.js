import { useLocalSearchParams } from 'expo-router';
import BackHeader from '../../src/components/BackHeader';
import EmptyState from '../../src/components/EmptyState';
import NearbyList from '../../src/components/explore/NearbyList';
import Screen from '../../src/components/Screen';
import { useExploreSearch } from '../../src/hooks/useExploreSearch';
import { useGoBack } from '../../src/hooks/useGoBack';
import { formatListingCount } from '../../src/utils/mapPins';

/** The listings of a pin that zooming cannot separate, such as several barns of one site. */
export default function MapClusterScreen() {
  const { scope, count, west, south, east, north, ...params } = useLocalSearchParams();
  const { criteria, filters } = useExploreSearch();
  const goBack = useGoBack();
  const listingType = params.listingType === 'wanted' ? 'wanted' : 'facility';
  const selection = scope === 'own' ? { scope } : filters;
  const title = formatListingCount(Number(count) || 0, { listingType, scope });

  return (
    <Screen header={<BackHeader title={title} subtitle="At about the same spot on the map" />}>
      <NearbyList
        listingType={listingType}
        params={{ west, south, east, north, ...selection }}
        criteria={criteria}
        emptyState={
          <EmptyState
            icon="map-marker-off-outline"
            title="Nothing is listed here anymore"
            action={{ label: 'Back to the map', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
