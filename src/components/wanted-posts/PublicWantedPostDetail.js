import { useFacilityFits, useIsVerifiedOwner } from '../../hooks/useFits';
import { getListingBadge } from '../../utils/listings';
import { FIT_BADGES } from '../../utils/wantedPosts';
import ActionBar from '../ActionBar';
import BackButton from '../BackButton';
import Banner from '../Banner';
import StartConversationButton from '../conversations/StartConversationButton';
import OwnFacilitySummaryRow from '../facilities/OwnFacilitySummaryRow';
import ApproximateAreaMap from '../listing-detail/ApproximateAreaMap';
import AuthorHeader from '../listing-detail/AuthorHeader';
import ListSkeleton from '../ListSkeleton';
import FlagButton from '../moderation/FlagButton';
import PagedList from '../PagedList';
import Screen from '../Screen';
import ScrollBody from '../ScrollBody';
import SectionTitle from '../SectionTitle';
import StatusBanners from '../StatusBanners';
import WantedPostFacts from './WantedPostFacts';

function getFitBanner({ label, fit }) {
  const { tone, icon } = FIT_BADGES[fit];
  return {
    tone,
    icon,
    title: `${label} ${fit === 'exact' ? 'is the right size for' : 'can take some of'} these pigs`,
  };
}

/** Another member's post, with the viewer's own barns that fit it. */
export default function PublicWantedPostDetail({ wantedPost, distanceMiles, onRefresh }) {
  const isVerifiedOwner = useIsVerifiedOwner();
  const fitsQuery = useFacilityFits(wantedPost.id);
  const { id, producer, areaName, status } = wantedPost;
  const bestFit = fitsQuery.data?.[0];

  const summary = (
    <>
      <AuthorHeader
        member={producer}
        areaName={areaName}
        distanceMiles={distanceMiles}
        badge={getListingBadge('wanted', wantedPost)}
      />
      {bestFit && <Banner {...getFitBanner(bestFit)} />}
      <WantedPostFacts wantedPost={wantedPost} />
    </>
  );

  const renderFacility = ({ item: facility }) => (
    <OwnFacilitySummaryRow
      facility={facility}
      tone={FIT_BADGES[facility.fit].tone}
      badges={[FIT_BADGES[facility.fit]]}
    />
  );

  const footer = status !== 'closed' && (
    <ActionBar>
      <StartConversationButton listingType="wanted" listing={wantedPost} />
    </ActionBar>
  );

  return (
    <Screen fullBleed footer={footer}>
      <ApproximateAreaMap listing={wantedPost}>
        <BackButton variant="floating" />
        <FlagButton targetType="wanted" targetId={id} variant="floating" />
      </ApproximateAreaMap>
      <StatusBanners />
      {isVerifiedOwner ? (
        <PagedList
          query={fitsQuery}
          onRefresh={() => Promise.all([onRefresh(), fitsQuery.refetch()])}
          renderItem={renderFacility}
          header={
            <>
              {summary}
              <SectionTitle>Your barns that fit</SectionTitle>
            </>
          }
          skeleton={<ListSkeleton rowCount={1} />}
          emptyState={
            <Banner
              icon="barn"
              message="None of your open barns fits this post's size, dates, distance and requirements."
            />
          }
        />
      ) : (
        <ScrollBody onRefresh={onRefresh}>{summary}</ScrollBody>
      )}
    </Screen>
  );
}
