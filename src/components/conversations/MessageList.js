import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';
import TimelineRow from './TimelineRow';

const ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const END_TOLERANCE = SPACING.xxl;

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/** `isScrolledUp` is true more than one screen above the latest message. */
export default function MessageList({
  ref,
  rows,
  hasOlder,
  isLoadingOlder,
  isScrolledUp,
  unreadCount,
  onLoadOlder,
  onScrolledUpChange,
  onFlag,
}) {
  const followsEndRef = useRef(false);
  const lastOffsetRef = useRef(0);

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => <TimelineRow {...row} onFlag={onFlag} />,
    [onFlag],
  );

  const handleScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    // Only scrolling up leaves the end, because the distance also grows while the keyboard opens.
    if (distanceToEnd <= END_TOLERANCE) followsEndRef.current = true;
    else if (contentOffset.y < lastOffsetRef.current) followsEndRef.current = false;
    lastOffsetRef.current = contentOffset.y;
    onScrolledUpChange(distanceToEnd > layoutMeasurement.height);
  };

  const handleLoad = () => {
    followsEndRef.current = true;
  };

  // The keyboard, a growing input and a banner shrink the list, and FlashList keeps its top in place.
  const handleLayout = () => {
    if (!followsEndRef.current) return;
    // FlashList's own scrollToEnd runs in a timer, which throws if the screen has closed by then.
    ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };

  // The header keeps its height in every state, because a change would shift the messages.
  const header = (
    <View style={styles.header}>
      {hasOlder && (
        <Button
          compact
          variant="text"
          icon="history"
          loading={isLoadingOlder}
          label="Load earlier messages"
          onPress={onLoadOlder}
        />
      )}
    </View>
  );

  return (
    <View style={styles.list} onLayout={handleLayout}>
      <FlashList
        ref={ref}
        role="log"
        aria-label="Messages"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={ANCHORING}
        onStartReached={onLoadOlder}
        onStartReachedThreshold={1}
        onLoad={handleLoad}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isScrolledUp && (
        <IconButton
          variant="floating"
          icon="chevron-double-down"
          label="Go to the latest message"
          badgeCount={unreadCount}
          onPress={() => ref.current.scrollToEnd({ animated: false })}
          style={styles.endButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { height: SIZES.control, alignItems: 'center', justifyContent: 'center' },
  endButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});
