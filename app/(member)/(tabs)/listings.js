import { useLocalSearchParams, useRouter } from 'expo-router';
import OwnFacilityRow from '../../../src/components/facilities/OwnFacilityRow';
import ListingsEmptyState from '../../../src/components/listings/ListingsEmptyState';
import ListingsOverview from '../../../src/components/listings/ListingsOverview';
import NewListingButton from '../../../src/components/listings/NewListingButton';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';
import TabHeader from '../../../src/components/TabHeader';
import OwnWantedPostRow from '../../../src/components/wanted-posts/OwnWantedPostRow';
import { useIsVerifiedOwner, useWantedFitCounts } from '../../../src/hooks/useFits';
import { useListingSummary, useOwnListings } from '../../../src/hooks/useOwnListings';
import { useProfile } from '../../../src/hooks/useProfile';
import { LISTING_TYPES } from '../../../src/utils/listings';

const LISTING_ORDER_BY_ROLE = { owner: ['facility', 'wanted'], producer: ['wanted', 'facility'] };

/** The `listingType` route param filters the list. */
export default function ListingsScreen() {
  const router = useRouter();
  const params = useLocalSearchParams();
  const { activeRole } = useProfile();
  const filter = Object.keys(LISTING_TYPES).includes(params.listingType)
    ? params.listingType
    : 'all';
  const listingTypes = filter === 'all' ? LISTING_ORDER_BY_ROLE[activeRole] : [filter];
  const query = useOwnListings(listingTypes);
  const { data: summary, refetch: refetchSummary } = useListingSummary();
  const { data: fitCounts, refetch: refetchFitCounts } = useWantedFitCounts();
  const isVerifiedOwner = useIsVerifiedOwner();
  const hasOverview = summary && (filter !== 'all' || query.data?.length > 0);

  const handleRefresh = () =>
    Promise.all([query.refetch(), refetchSummary(), isVerifiedOwner && refetchFitCounts()]);

  const renderItem = ({ item: { id, listingType, listing } }) =>
    listingType === 'facility' ? (
      <OwnFacilityRow key={id} facility={listing} fitCount={fitCounts?.countsByFacilityId[id]} />
    ) : (
      <OwnWantedPostRow key={id} wantedPost={listing} />
    );

  return (
    <Screen
      header={<TabHeader title="My listings" actions={<NewListingButton />} />}
      offlineMessage="You're offline. Reconnect to edit."
    >
      <PagedList
        query={{ ...query, refetch: handleRefresh }}
        renderItem={renderItem}
        getItemType={(item) => item.listingType}
        header={
          hasOverview && (
            <ListingsOverview
              summary={summary}
              fitCounts={fitCounts}
              filter={filter}
              onFilterChange={(listingType) => router.setParams({ listingType })}
            />
          )
        }
        emptyState={<ListingsEmptyState listingType={listingTypes[0]} />}
      />
    </Screen>
  );
}
