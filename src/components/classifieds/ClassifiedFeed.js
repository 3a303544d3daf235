import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useActionGate } from '../../hooks/useActionGate';
import { useClassifiedFeed, useOpenClassified } from '../../hooks/useClassifieds';
import { useProfile } from '../../hooks/useProfile';
import { SPACING } from '../../theme';
import { toFeedParams } from '../../utils/classifieds';
import PagedList from '../PagedList';
import ClassifiedCard from './ClassifiedCard';
import FeedEmptyState from './FeedEmptyState';
import FeedFilters from './FeedFilters';
import FeedSkeleton from './FeedSkeleton';

const DEFAULT_RADIUS_MILES = 100;
// The window's width, divided by the system text scale, that two columns need.
const MIN_TWO_COLUMN_WIDTH = 280;

export default function ClassifiedFeed() {
  const router = useRouter();
  const { profile } = useProfile();
  const { gateAction } = useActionGate();
  const { width, fontScale } = useWindowDimensions();
  const [text, setText] = useState('');
  const [choices, setChoices] = useState({ category: null, isMine: false });

  const homeArea = { zip: profile.homeZip, radiusMiles: DEFAULT_RADIUS_MILES };
  const filters = { area: homeArea, ...choices, text };
  const params = toFeedParams(filters);
  const query = useClassifiedFeed(params);
  const openClassified = useOpenClassified(params.zip === profile.homeZip ? undefined : params.zip);
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;

  const handleChange = (changes) => setChoices({ ...choices, ...changes });
  const handlePost = gateAction(() => router.push('/classifieds/new'));
  const controls = { filters, onChange: handleChange, onPost: handlePost };

  const renderItem = ({ item, index }) => (
    <View style={[styles.cell, columnCount === 2 && (index % 2 ? styles.right : styles.left)]}>
      <ClassifiedCard classified={item} onPress={() => openClassified(item)} />
    </View>
  );

  return (
    <PagedList
      query={query}
      numColumns={columnCount}
      ItemSeparatorComponent={null}
      renderItem={renderItem}
      header={<FeedFilters {...controls} onSearch={setText} />}
      skeleton={<FeedSkeleton columnCount={columnCount} />}
      emptyState={<FeedEmptyState {...controls} />}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: SPACING.md },
  left: { paddingRight: SPACING.md / 2 },
  right: { paddingLeft: SPACING.md / 2 },
});
