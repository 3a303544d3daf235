import { useOpenWantedPost } from '../../hooks/useWantedPost';
import { useWantedPostSearch } from '../../hooks/useWantedPostSearch';
import { formatDateRange, formatNumber, joinDetails } from '../../utils/formatters';
import { getListingBadge } from '../../utils/listings';
import { formatWantedPostName, formatWeightRange } from '../../utils/wantedPosts';
import ListingControls from '../listings/ListingControls';
import ListingNotice from '../listings/ListingNotice';
import RowLink from '../listings/RowLink';
import ListRow from '../ListRow';
import PlacementBar from './PlacementBar';

export default function OwnWantedPostRow({ wantedPost }) {
  const openWantedPost = useOpenWantedPost();
  const searchAction = useWantedPostSearch(wantedPost);
  const { startDate, endDate } = wantedPost;
  const name = formatWantedPostName(wantedPost);

  return (
    <ListRow
      tone={getListingBadge('wanted', wantedPost).tone}
      title={name}
      subtitle={joinDetails(formatWeightRange(wantedPost), formatDateRange(startDate, endDate))}
      figure={formatNumber(wantedPost.headCount)}
      figureCaption="head"
      onPress={() => openWantedPost(wantedPost)}
    >
      {wantedPost.contractedHeadCount > 0 && <PlacementBar wantedPost={wantedPost} />}
      <ListingControls listingType="wanted" listing={wantedPost} name={name} />
      <ListingNotice listingType="wanted" listing={wantedPost} />
      {searchAction && <RowLink {...searchAction} />}
    </ListRow>
  );
}
