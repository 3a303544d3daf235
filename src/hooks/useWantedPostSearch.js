import { useRouter } from 'expo-router';
import { getToday } from '../utils/dates';
import { formatNumber } from '../utils/formatters';
import { pickCriteria, toSearchParams } from '../utils/searchCriteria';
import { getRemainingHeadCount } from '../utils/wantedPosts';
import { useActionGate } from './useActionGate';

/**
 * The `{ icon, label, onPress }` of the action that finds barns for the head of an own post that no
 * contract covers. It is null when nothing is left to search for.
 */
export function useWantedPostSearch(wantedPost) {
  const router = useRouter();
  const { gateAction } = useActionGate({ requiresConnection: false });
  const { id, startDate, endDate, contractedHeadCount, isRemoved, status } = wantedPost;
  const headCount = getRemainingHeadCount(wantedPost);
  const today = getToday();
  const isAbandoned = status === 'closed' && contractedHeadCount === 0;
  if (headCount === 0 || endDate < today || isAbandoned || isRemoved) return null;

  const params = toSearchParams({
    ...pickCriteria(wantedPost),
    headCount,
    startDate: startDate < today ? today : startDate,
    wantedPostId: id,
  });

  return {
    icon: 'magnify',
    label:
      contractedHeadCount > 0
        ? `Find space for ${formatNumber(headCount)} more`
        : 'Find matching barns',
    onPress: gateAction(() => router.push({ pathname: '/matches', params })),
  };
}
