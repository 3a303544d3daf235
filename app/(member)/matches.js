import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import MatchesHeader from '../../src/components/matches/MatchesHeader';
import MatchList from '../../src/components/matches/MatchList';
import NextStepsCard from '../../src/components/matches/NextStepsCard';
import Screen from '../../src/components/Screen';
import SearchSheet from '../../src/components/search/SearchSheet';
import { useExploreSearch } from '../../src/hooks/useExploreSearch';
import { useMatches } from '../../src/hooks/useMatches';
import { useProfile } from '../../src/hooks/useProfile';
import { useSavedSearchToggle } from '../../src/hooks/useSavedSearches';
import { useZipCode } from '../../src/hooks/useZipCode';
import { setSearch } from '../../src/store/searchStore';
import { isSameSearch, parseSearchParams, toSearchParams } from '../../src/utils/searchCriteria';

function MatchResults({ criteria, wantedPostId }) {
  const router = useRouter();
  const query = useMatches(criteria);
  const { data: center } = useZipCode(criteria.zip);
  const savedSearch = useSavedSearchToggle(criteria);
  const exploreSearch = useExploreSearch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handleEditSearch = () => setIsSheetVisible(true);

  const handleChange = (changes, newCenter) => {
    setIsSheetVisible(false);
    // Going back to Explore must not undo a change to the search that was started there.
    if (isSameSearch(criteria, exploreSearch.criteria)) setSearch(changes, newCenter);
    router.setParams(toSearchParams(changes));
  };

  return (
    <Screen
      header={
        <MatchesHeader
          criteria={criteria}
          center={center}
          savedSearch={savedSearch}
          onEditSearch={handleEditSearch}
        />
      }
    >
      <MatchList
        // A changed search starts collapsed, at the top of the list.
        key={JSON.stringify(criteria)}
        query={query}
        search={{ ...criteria, wantedPostId }}
        // A Wanted post already raises alerts and is already visible to owners.
        footer={!wantedPostId && <NextStepsCard criteria={criteria} savedSearch={savedSearch} />}
        onChange={handleChange}
        onEditSearch={handleEditSearch}
      />
      <SearchSheet
        requiresHeadCount
        visible={isSheetVisible}
        listingType="facility"
        criteria={criteria}
        onSearch={handleChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

export default function MatchesScreen() {
  const params = useLocalSearchParams();
  const { profile } = useProfile();
  const criteria = parseSearchParams(params);

  if (!criteria.headCount) return <Redirect href="/" />;
  return (
    <MatchResults
      criteria={{ ...criteria, zip: criteria.zip ?? profile.homeZip }}
      wantedPostId={params.wantedPostId}
    />
  );
}
