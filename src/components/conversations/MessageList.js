import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SIZES, SPACING } from '../../theme';
import Button from '../Button';
import IconButton from '../IconButton';
import TimelineRow from './TimelineRow';

const ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

export default function MessageList({ ref, rows, hasOlder, isOlderError, onLoadOlder, onFlag }) {
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => <TimelineRow {...row} onFlag={onFlag} />,
    [onFlag],
  );

  const handleScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFarFromEnd(distanceToEnd > layoutMeasurement.height);
  };

  // The header keeps its height in every state, because a change would shift the messages.
  const header = (
    <View style={styles.header}>
      {hasOlder && !isOlderError && <ActivityIndicator aria-label="Loading earlier messages" />}
      {hasOlder && isOlderError && (
        <Button
          compact
          variant="text"
          icon="refresh"
          label="Load earlier messages"
          onPress={onLoadOlder}
        />
      )}
    </View>
  );

  return (
    <View style={styles.list}>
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
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {isFarFromEnd && (
        <IconButton
          variant="floating"
          icon="chevron-double-down"
          label="Go to the latest message"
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
