import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { SPACING } from '../theme';
import { hasVisibleData } from '../utils/hasVisibleData';
import Button from './Button';
import ListSkeleton from './ListSkeleton';
import QueryState from './QueryState';

const getItemId = (item) => item.id;

function Separator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualized list over a `usePagedQuery` result, with pull to refresh and every state.
 * `items` overrides `query.data` for a list that adds rows of its own. `header` stays visible in
 * every state. Other props go to FlashList.
 */
export default function PagedList({
  query,
  items = query.data,
  header,
  footer,
  emptyState,
  skeleton = <ListSkeleton />,
  onRefresh = query.refetch,
  ...listProps
}) {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  };

  return (
    <FlashList
      data={hasVisibleData(query) ? items : []}
      keyExtractor={getItemId}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList anchors the first visible row by default, which hides a row added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: insets.bottom + SPACING.lg }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label="Loading more" />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button variant="neutral" label="Retry loading more" onPress={query.fetchNextPage} />
          )}
          {footer}
        </View>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      {...refreshProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
