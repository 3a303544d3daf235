import { useLocalSearchParams } from 'expo-router';
import ActionBar from '../../../../src/components/ActionBar';
import BackButton from '../../../../src/components/BackButton';
import BackHeader from '../../../../src/components/BackHeader';
import StartConversationButton from '../../../../src/components/conversations/StartConversationButton';
import FacilityDetails from '../../../../src/components/facilities/FacilityDetails';
import OwnFacilityActions from '../../../../src/components/facilities/OwnFacilityActions';
import ApproximateAreaMap from '../../../../src/components/listing-detail/ApproximateAreaMap';
import FlagButton from '../../../../src/components/moderation/FlagButton';
import QueryState from '../../../../src/components/QueryState';
import Screen from '../../../../src/components/Screen';
import ScrollBody from '../../../../src/components/ScrollBody';
import StatusBanners from '../../../../src/components/StatusBanners';
import { useFacility } from '../../../../src/hooks/useFacility';
import { parseSearchParams } from '../../../../src/utils/searchCriteria';

function LoadedFacility({ facility, search, wantedPostId, onRefresh }) {
  const footer = !facility.isRemoved && (
    <ActionBar>
      {facility.isOwn ? (
        <OwnFacilityActions facilityId={facility.id} />
      ) : (
        <StartConversationButton
          listingType="facility"
          listing={facility}
          wantedPostId={wantedPostId}
        />
      )}
    </ActionBar>
  );

  return (
    <Screen fullBleed footer={footer}>
      <ApproximateAreaMap listing={facility}>
        <BackButton variant="floating" />
        {!facility.isOwn && (
          <FlagButton targetType="facility" targetId={facility.id} variant="floating" />
        )}
      </ApproximateAreaMap>
      <StatusBanners />
      <ScrollBody onRefresh={onRefresh}>
        <FacilityDetails facility={facility} search={search} />
      </ScrollBody>
    </Screen>
  );
}

function renderFrame(content) {
  return <Screen header={<BackHeader title="Barn" />}>{content}</Screen>;
}

export default function FacilityDetailScreen() {
  const { id, wantedPostId, ...params } = useLocalSearchParams();
  const search = parseSearchParams(params);
  const query = useFacility(id, search);

  return (
    <QueryState query={query} renderFrame={renderFrame}>
      {(facility) => (
        <LoadedFacility
          facility={facility}
          search={search}
          wantedPostId={wantedPostId}
          onRefresh={query.refetch}
        />
      )}
    </QueryState>
  );
}
