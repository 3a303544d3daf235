import { useOpenWantedPost } from '../../hooks/useWantedPost';
import { appendDistance, formatShortArea } from '../../utils/facilityFormatters';
import { formatDateRange, formatNumber } from '../../utils/formatters';
import { getListingBadge, OWN_BADGE } from '../../utils/listings';
import { FIT_BADGES, formatWeightRange } from '../../utils/wantedPosts';
import ListRow from '../ListRow';

/** A Wanted post as owners see it. A tap opens its detail screen. */
export default function WantedPostCard({ wantedPost }) {
  const openWantedPost = useOpenWantedPost();
  const { producer, areaName, distanceMiles, status, fit, startDate, endDate } = wantedPost;
  const statusBadge = getListingBadge('wanted', wantedPost);

  return (
    <ListRow
      tone={statusBadge.tone}
      avatarName={producer.pseudonym}
      title={producer.pseudonym}
      subtitle={appendDistance(formatShortArea(areaName), distanceMiles)}
      figure={formatNumber(wantedPost.headCount)}
      figureCaption="head"
      badges={[
        wantedPost.isOwn && OWN_BADGE,
        status !== 'open' && statusBadge,
        FIT_BADGES[fit],
        { label: formatDateRange(startDate, endDate), tone: fit ? 'slate' : 'green' },
        { label: formatWeightRange(wantedPost) },
      ]}
      onPress={() => openWantedPost(wantedPost)}
    />
  );
}
