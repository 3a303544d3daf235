import { useRouter } from 'expo-router';
import { useActionGate } from '../../hooks/useActionGate';
import { useListingAction } from '../../hooks/useListingAction';
import { useUpdateListing } from '../../hooks/useListingMutations';
import { useWantedPostSearch } from '../../hooks/useWantedPostSearch';
import { formatNumber } from '../../utils/formatters';
import { getRemainingHeadCount } from '../../utils/wantedPosts';
import Button from '../Button';
import Card from '../Card';
import ListingPrompt from '../listings/ListingPrompt';
import PlacementBar from './PlacementBar';

/** How much of an own post is under contract, and the next step for the rest. */
export default function PlacementCard({ wantedPost }) {
  const router = useRouter();
  const { gateAction } = useActionGate();
  const searchAction = useWantedPostSearch(wantedPost);
  const update = useUpdateListing('wanted');
  const runUpdate = useListingAction(update);

  const { id, status, contractedHeadCount, isRemoved } = wantedPost;
  const remainingHeadCount = getRemainingHeadCount(wantedPost);
  const canRepost = !isRemoved && contractedHeadCount > 0 && remainingHeadCount > 0;
  const canClose = !isRemoved && remainingHeadCount === 0 && status !== 'closed';

  return (
    <Card>
      <PlacementBar wantedPost={wantedPost} textVariant="heading" />
      {searchAction && <Button {...searchAction} />}
      {canRepost && (
        <Button
          variant="tinted"
          label={`Repost the other ${formatNumber(remainingHeadCount)}`}
          onPress={gateAction(() => router.push(`/wanted-posts/${id}/repost`))}
        />
      )}
      {canClose && (
        <ListingPrompt
          tone="green"
          title="Every head is placed"
          message="Close the post so that owners stop answering. Your contracts and chats go on."
        >
          <Button
            label="Close this post"
            loading={update.isPending}
            onPress={() => runUpdate({ id, changes: { status: 'closed' } }, 'Wanted post closed')}
          />
        </ListingPrompt>
      )}
    </Card>
  );
}
