import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { getWantedPost } from '../api/wantedPosts';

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

/** Returns `openWantedPost(wantedPost)`. The row's record opens the screen at once, also offline. */
export function useOpenWantedPost(zip) {
  const router = useRouter();
  const queryClient = useQueryClient();

  return (wantedPost) => {
    // A search returns an own post without the author's fields, which its detail screen needs.
    const isComplete = !wantedPost.isOwn || wantedPost.zip !== undefined;
    const { queryKey } = getWantedPostQuery(wantedPost.id, zip);
    if (isComplete) queryClient.setQueryData(queryKey, wantedPost);
    router.push({ pathname: `/wanted-posts/${wantedPost.id}`, params: { zip } });
  };
}
