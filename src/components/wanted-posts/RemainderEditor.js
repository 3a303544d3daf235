import { useUpdateListing } from '../../hooks/useListingMutations';
import { showToast } from '../../store/toastStore';
import { isOnMarket } from '../../utils/listings';
import { getRemainderPrefill } from '../../utils/wantedPostForm';
import WantedPostEditor from './WantedPostEditor';

const HIDE_NOTICE =
  'Posting this hides your earlier post, so owners see only the head you have left. Its deals and chats go on.';
const HIDE_FAILURE = 'Posted, but the earlier post still shows. Hide it in My listings.';

/** A new post for the head of `originalPost` that no contract covers. */
export default function RemainderEditor({ originalPost }) {
  const { mutateAsync: updateWantedPost } = useUpdateListing('wanted');
  // A contract in a barn's thread leaves the post open, which would advertise the same pigs twice.
  const hidesOriginal = isOnMarket('wanted', originalPost);

  const handleCreated = () => {
    if (!hidesOriginal) return;
    updateWantedPost({ id: originalPost.id, changes: { hidden: true } }).catch(() =>
      showToast(HIDE_FAILURE, 'error'),
    );
  };

  return (
    <WantedPostEditor
      prefill={getRemainderPrefill(originalPost)}
      notice={hidesOriginal && HIDE_NOTICE}
      onCreated={handleCreated}
    />
  );
}
