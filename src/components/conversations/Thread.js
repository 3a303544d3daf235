import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessageHistory } from '../../hooks/useMessageHistory';
import { useUnsentMessages } from '../../hooks/useOutbox';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { useIsOnline } from '../../store/connectivityStore';
import { useUserId } from '../../store/sessionStore';
import { SPACING } from '../../theme';
import { buildTimeline } from '../../utils/timeline';
import FlagSheet from '../moderation/FlagSheet';
import Screen from '../Screen';
import ChatHeader from './ChatHeader';
import DealBar from './DealBar';
import HistoryErrorBanner from './HistoryErrorBanner';
import MessageList from './MessageList';
import MessageSkeleton from './MessageSkeleton';
import ThreadFooter from './ThreadFooter';

const OFFLINE_MESSAGE = "You're offline. Messages send when you reconnect.";

export default function Thread({ conversation }) {
  const insets = useSafeAreaInsets();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { query, history, hasOlder, isLoadingOlder, loadOlder } = useMessageHistory(conversation);
  const unsentMessages = useUnsentMessages(conversation.id);
  const listRef = useRef(null);
  const [flagTarget, setFlagTarget] = useState(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const hasLoadError = query.isError && isOnline;
  // `history` can be the chat list's last message alone, which does not show the unread ones.
  useReadReceipts(conversation, isScrolledUp ? undefined : query.data?.messages.at(-1)?.sequence);

  const rows = useMemo(
    () => history && buildTimeline({ conversation, history, unsentMessages, userId }),
    [conversation, history, unsentMessages, userId],
  );
  const flaggableMessage = history?.messages.findLast(
    ({ kind, senderId, isRemoved }) => kind === 'text' && senderId !== userId && !isRemoved,
  );

  const handleFlagMessage = useCallback(
    (messageId) => setFlagTarget({ targetType: 'message', targetId: messageId }),
    [],
  );
  const handleSend = () => listRef.current?.scrollToEnd({ animated: false });

  const header = (
    <>
      <ChatHeader
        conversation={conversation}
        flaggableMessage={flaggableMessage}
        onFlag={setFlagTarget}
      />
      {conversation.listingType !== 'classified' && <DealBar conversation={conversation} />}
    </>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's inset slides behind it.
      keyboardVerticalOffset={Math.min(SPACING.md - insets.bottom, 0)}
      style={styles.screen}
    >
      <Screen
        header={header}
        footer={<ThreadFooter conversation={conversation} onSend={handleSend} />}
        offlineMessage={conversation.readOnlyReason ? undefined : OFFLINE_MESSAGE}
      >
        {hasLoadError && (
          <HistoryErrorBanner
            error={query.error}
            isRetrying={query.isFetching}
            onRetry={query.refetch}
          />
        )}
        {rows ? (
          <MessageList
            ref={listRef}
            rows={rows}
            hasOlder={hasOlder && !hasLoadError}
            isLoadingOlder={isLoadingOlder}
            isScrolledUp={isScrolledUp}
            unreadCount={conversation.unread[userId]}
            onScrolledUpChange={setIsScrolledUp}
            onLoadOlder={loadOlder}
            onFlag={handleFlagMessage}
          />
        ) : (
          <MessageSkeleton />
        )}
      </Screen>
      {flagTarget && <FlagSheet visible {...flagTarget} onClose={() => setFlagTarget(null)} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
