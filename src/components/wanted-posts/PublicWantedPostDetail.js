import { useRouter } from 'expo-router';
import { useFacilityFits, useIsVerifiedOwner } from '../../hooks/useFits';
import { formatNumber } from '../../utils/formatters';
import { formatOwnFacilitySummary, getListingBadge } from '../../utils/listings';
import { FIT_BADGES } from '../../utils/wantedPosts';
import ActionBar from '../ActionBar';
import BackButton from '../BackButton';
import Banner from '../Banner';
import StartConversationButton from '../conversations/StartConversationButton';
import ApproximateAreaMap from '../listing-detail/ApproximateAreaMap';
import AuthorHeader from '../listing-detail/AuthorHeader';
import ListRow from '../ListRow';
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
export default function PublicWantedPostDetail({ wantedPost, onRefresh }) {
  const router = useRouter();
  const isVerifiedOwner = useIsVerifiedOwner();
  const fitsQuery = useFacilityFits(wantedPost.id);
  const { id, producer, areaName, distanceMiles, status } = wantedPost;
  const bestFit = fitsQuery.data?.[0];

  const summary = (
    <>
      <AuthorHeader
        {...{ areaName, distanceMiles }}
        member={producer}
        badge={getListingBadge('wanted', wantedPost)}
      />
      {bestFit && <Banner {...getFitBanner(bestFit)} />}
      <WantedPostFacts wantedPost={wantedPost} />
    </>
  );

  const renderFacility = ({ item: facility }) => (
    <ListRow
      tone={FIT_BADGES[facility.fit].tone}
      title={facility.label}
      subtitle={formatOwnFacilitySummary(facility)}
      figure={formatNumber(facility.capacityHead)}
      figureCaption="head"
      badges={[FIT_BADGES[facility.fit]]}
      onPress={() => router.push(`/facilities/${facility.id}`)}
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
