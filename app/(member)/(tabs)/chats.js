import { useRouter } from 'expo-router';
import ConversationRow from '../../../src/components/conversations/ConversationRow';
import EmptyState from '../../../src/components/EmptyState';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';
import TabHeader from '../../../src/components/TabHeader';
import { useConversations } from '../../../src/hooks/useConversations';
import { useProfile } from '../../../src/hooks/useProfile';

const renderConversation = ({ item }) => <ConversationRow conversation={item} />;

export default function ChatsScreen() {
  const router = useRouter();
  const { activeRole } = useProfile();
  const conversationsQuery = useConversations();

  return (
    <Screen header={<TabHeader title="Chats" />}>
      <PagedList
        query={conversationsQuery}
        renderItem={renderConversation}
        emptyState={
          <EmptyState
            icon="message-text-outline"
            title="No chats"
            message="Start a conversation from a barn, a Wanted post or a classified, and it shows up here."
            action={{
              label: activeRole === 'owner' ? 'Browse Wanted posts' : 'Find barn space',
              onPress: () => router.navigate('/'),
            }}
          />
        }
      />
    </Screen>
  );
}
