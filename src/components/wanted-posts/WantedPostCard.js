import { useRouter } from 'expo-router';
import { formatDateRange, formatDistance, formatNumber, joinDetails } from '../../utils/formatters';
import { LABELS, STATUS_TONES } from '../../utils/labels';
import { FIT_BADGES, formatWeightRange } from '../../utils/wantedPosts';
import ListRow from '../ListRow';

/** A Wanted post as owners see it. Without `onPress`, a tap opens its detail screen. */
export default function WantedPostCard({ wantedPost, onPress }) {
  const router = useRouter();
  const { id, producer, areaName, distanceMiles, status, fit, startDate, endDate } = wantedPost;

  return (
    <ListRow
      tone={STATUS_TONES[status]}
      avatarName={producer.pseudonym}
      title={producer.pseudonym}
      subtitle={joinDetails(areaName, distanceMiles !== undefined && formatDistance(distanceMiles))}
      figure={formatNumber(wantedPost.headCount)}
      figureCaption="head"
      badges={[
        wantedPost.isOwn && { label: 'Yours', tone: 'blue' },
        status !== 'open' && { label: LABELS.WantedPostStatus[status], tone: STATUS_TONES[status] },
        FIT_BADGES[fit],
        { label: formatDateRange(startDate, endDate), tone: fit ? 'slate' : 'green' },
        { label: formatWeightRange(wantedPost) },
      ]}
      onPress={onPress ?? (() => router.push(`/wanted-posts/${id}`))}
    />
  );
}
