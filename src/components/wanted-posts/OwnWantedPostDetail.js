import { useConversations } from '../../hooks/useConversations';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { joinDetails } from '../../utils/formatters';
import { getListingBadge } from '../../utils/listings';
import BackHeader from '../BackHeader';
import Banner from '../Banner';
import ConversationRow from '../conversations/ConversationRow';
import IconButton from '../IconButton';
import ListingNotice from '../listings/ListingNotice';
import ListSkeleton from '../ListSkeleton';
import PagedList from '../PagedList';
import Screen from '../Screen';
import SectionTitle from '../SectionTitle';
import PlacementCard from './PlacementCard';
import WantedPostFacts from './WantedPostFacts';

/** The author's view: placement progress, the post's threads, then what owners see. */
export default function OwnWantedPostDetail({ wantedPost, onRefresh }) {
  const conversationsQuery = useConversations({ wantedPostId: wantedPost.id });
  const openEditor = useOpenEditor('wanted', wantedPost.id);

  const header = (
    <BackHeader
      title="Your Wanted post"
      subtitle={joinDetails(getListingBadge('wanted', wantedPost).label, wantedPost.areaName)}
      actions={
        !wantedPost.isRemoved && (
          <IconButton icon="pencil-outline" label="Edit Wanted post" onPress={openEditor} />
        )
      }
    />
  );

  return (
    <Screen header={header}>
      <PagedList
        query={conversationsQuery}
        onRefresh={() => Promise.all([onRefresh(), conversationsQuery.refetch()])}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        header={
          <>
            <ListingNotice listingType="wanted" listing={wantedPost} />
            <PlacementCard wantedPost={wantedPost} />
            <SectionTitle>Chats about these pigs</SectionTitle>
          </>
        }
        skeleton={<ListSkeleton rowCount={1} />}
        emptyState={
          <Banner
            icon="chat-outline"
            message="No chats yet. Owners who answer this post show up here, and so do the barns you contact from its matches."
          />
        }
        footer={
          <>
            <SectionTitle>What owners see</SectionTitle>
            <WantedPostFacts wantedPost={wantedPost} />
          </>
        }
      />
    </Screen>
  );
}
