import BlockedMemberRow from '../../../src/components/account/BlockedMemberRow';
import BackHeader from '../../../src/components/BackHeader';
import EmptyState from '../../../src/components/EmptyState';
import PagedList from '../../../src/components/PagedList';
import Screen from '../../../src/components/Screen';
import { useBlockedMembers } from '../../../src/hooks/useBlocks';

export default function BlockedMembersScreen() {
  const query = useBlockedMembers();

  return (
    <Screen header={<BackHeader title="Blocked members" />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockedMemberRow key={item.id} member={item} />}
        emptyState={
          <EmptyState
            icon="account-check-outline"
            title="You haven't blocked anyone"
            message="To end contact with a member, open the menu at the top of your chat with them."
          />
        }
      />
    </Screen>
  );
}
