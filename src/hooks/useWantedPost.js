import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { getWantedPost } from '../api/wantedPosts';
import { isCompleteListing } from '../utils/listings';
import { toSearchParams } from '../utils/searchCriteria';

function getWantedPostQuery(id, zip) {
  return {
    queryKey: ['wanted-posts', 'detail', id, { zip }],
    queryFn: () => getWantedPost(id, { zip }),
  };
}

/** `zip` is where the distance is measured from. It defaults to the home ZIP code. */
export function useWantedPost(id, zip) {
  return useQuery(getWantedPostQuery(id, zip));
}

/**
 * Returns `openWantedPost(wantedPost)`. The row's record opens the screen at once, also offline.
 * The row's distance goes along, because a list may measure it from a search center or from a barn.
 */
export function useOpenWantedPost() {
  const router = useRouter();
  const queryClient = useQueryClient();

  return (wantedPost) => {
    const { id, distanceMiles } = wantedPost;
    if (isCompleteListing(wantedPost)) {
      queryClient.setQueryData(getWantedPostQuery(id).queryKey, wantedPost);
    }
    router.push({ pathname: `/wanted-posts/${id}`, params: toSearchParams({ distanceMiles }) });
  };
}
