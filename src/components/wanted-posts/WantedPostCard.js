import { useOpenWantedPost } from '../../hooks/useWantedPost';
import { formatShortArea } from '../../utils/facilityFormatters';
import { formatDateRange, formatDistance, formatNumber, joinDetails } from '../../utils/formatters';
import { LABELS, STATUS_TONES } from '../../utils/labels';
import { FIT_BADGES, formatWeightRange } from '../../utils/wantedPosts';
import ListRow from '../ListRow';

/**
 * A Wanted post as owners see it. Without `onPress`, a tap opens its detail screen, which measures
 * the distance from `centerZip` as the list did.
 */
export default function WantedPostCard({ wantedPost, centerZip, onPress }) {
  const openWantedPost = useOpenWantedPost(centerZip);
  const { producer, areaName, distanceMiles, status, fit, startDate, endDate } = wantedPost;

  return (
    <ListRow
      tone={STATUS_TONES[status]}
      avatarName={producer.pseudonym}
      title={producer.pseudonym}
      subtitle={joinDetails(
        formatShortArea(areaName),
        distanceMiles !== undefined && formatDistance(distanceMiles),
      )}
      figure={formatNumber(wantedPost.headCount)}
      figureCaption="head"
      badges={[
        wantedPost.isOwn && { label: 'Yours', tone: 'blue' },
        status !== 'open' && { label: LABELS.WantedPostStatus[status], tone: STATUS_TONES[status] },
        FIT_BADGES[fit],
        { label: formatDateRange(startDate, endDate), tone: fit ? 'slate' : 'green' },
        { label: formatWeightRange(wantedPost) },
      ]}
      onPress={onPress ?? (() => openWantedPost(wantedPost))}
    />
  );
}
