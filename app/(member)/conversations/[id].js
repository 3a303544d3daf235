import { useLocalSearchParams } from 'expo-router';
import BackHeader from '../../../src/components/BackHeader';
import MessageSkeleton from '../../../src/components/conversations/MessageSkeleton';
import Thread from '../../../src/components/conversations/Thread';
import QueryState from '../../../src/components/QueryState';
import Screen from '../../../src/components/Screen';
import { useConversation } from '../../../src/hooks/useConversations';

export default function ChatScreen() {
  const { id } = useLocalSearchParams();
  const conversationQuery = useConversation(id);

  if (conversationQuery.data) return <Thread key={id} conversation={conversationQuery.data} />;

  return (
    <Screen header={<BackHeader title="Chat" />}>
      <QueryState query={conversationQuery} skeleton={<MessageSkeleton />} />
    </Screen>
  );
}
