import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../src/components/Button';
import ExploreList from '../../../src/components/explore/ExploreList';
import ExploreMap from '../../../src/components/explore/ExploreMap';
import ExploreToolbar from '../../../src/components/explore/ExploreToolbar';
import SearchPill from '../../../src/components/explore/SearchPill';
import Screen from '../../../src/components/Screen';
import SearchSheet from '../../../src/components/search/SearchSheet';
import StatusBanners from '../../../src/components/StatusBanners';
import { useActionGate } from '../../../src/hooks/useActionGate';
import { useExploreSearch } from '../../../src/hooks/useExploreSearch';
import { setSearch } from '../../../src/store/searchStore';
import { COLORS, RADII, SPACING } from '../../../src/theme';
import { formatNumber } from '../../../src/utils/formatters';
import { toSearchParams } from '../../../src/utils/searchCriteria';

// The height of the search pill and the toolbar, until they have been measured.
const INITIAL_CONTROLS_HEIGHT = 140;

export default function ExploreScreen() {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const search = useExploreSearch();
  const { gateAction } = useActionGate({ requiresConnection: false });
  const mapRef = useRef(null);
  const [view, setView] = useState('map');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [controlsHeight, setControlsHeight] = useState(insets.top + INITIAL_CONTROLS_HEIGHT);

  const handleEditSearch = gateAction(() => setIsSheetVisible(true));

  const isMatchSearch = ({ headCount }) => search.listingType === 'facility' && headCount !== null;
  const openMatches = (criteria) =>
    router.push({ pathname: '/matches', params: toSearchParams(criteria) });

  const handleSearch = (criteria, center) => {
    setIsSheetVisible(false);
    setSearch(criteria, center);
    if (isMatchSearch(criteria)) openMatches(criteria);
  };

  // The map and the list show barns of every size, so the head count's results stay one tap away.
  const matchesButton = isMatchSearch(search.criteria) && (
    <Button
      compact
      label={`See matches for ${formatNumber(search.criteria.headCount)} head`}
      onPress={() => openMatches(search.criteria)}
    />
  );

  return (
    <Screen fullBleed>
      <View
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
        style={[
          styles.controls,
          view === 'list' && styles.listControls,
          { paddingTop: insets.top + SPACING.md },
        ]}
      >
        <SearchPill search={search} onPress={handleEditSearch} />
        <ExploreToolbar
          view={view}
          onViewChange={setView}
          onCentered={(center) => mapRef.current?.showCenter(center)}
        />
        <StatusBanners style={styles.banner} />
      </View>
      {view === 'map' ? (
        <ExploreMap ref={mapRef} search={search} topInset={controlsHeight} action={matchesButton} />
      ) : (
        <ExploreList
          search={search}
          header={matchesButton}
          onEditSearch={handleEditSearch}
          onShowMap={() => setView('map')}
        />
      )}
      <SearchSheet
        visible={isSheetVisible}
        listingType={search.listingType}
        criteria={search.criteria}
        onSearch={handleSearch}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    zIndex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    pointerEvents: 'box-none',
  },
  listControls: {
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADII.control, borderWidth: 1 },
});
