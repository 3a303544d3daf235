import { useLocalSearchParams } from 'expo-router';
import uniq from 'lodash/uniq';
import BackHeader from '../../src/components/BackHeader';
import OutreachForm from '../../src/components/conversations/OutreachForm';
import EmptyState from '../../src/components/EmptyState';
import ListSkeleton from '../../src/components/ListSkeleton';
import QueryState from '../../src/components/QueryState';
import Screen from '../../src/components/Screen';
import ScrollBody from '../../src/components/ScrollBody';
import { useGoBack } from '../../src/hooks/useGoBack';
import { useOutreachFacilities } from '../../src/hooks/useOutreach';
import { formatDateRange, formatNumber, joinDetails } from '../../src/utils/formatters';
import { createRecipients } from '../../src/utils/outreach';
import { parseSearchParams } from '../../src/utils/searchCriteria';

export default function OutreachScreen() {
  const params = useLocalSearchParams();
  const goBack = useGoBack();
  const facilityIds = uniq(String(params.facilityIds ?? '').split(',')).filter(Boolean);
  const facilitiesQuery = useOutreachFacilities(facilityIds);

  const search = parseSearchParams(params);
  const facilities = facilitiesQuery.data ?? [];
  const recipients = createRecipients(facilities, search);
  const subtitle = joinDetails(
    search.headCount && `${formatNumber(search.headCount)} head`,
    formatDateRange(search.startDate, search.endDate),
  );
  const header = <BackHeader title="Contact owners" subtitle={subtitle} />;

  if (recipients.length > 0) {
    return (
      <OutreachForm
        header={header}
        recipients={recipients}
        wantedPostId={params.wantedPostId || undefined}
        ownCount={facilities.length - recipients.length}
        unlistedCount={facilityIds.length - facilities.length}
      />
    );
  }

  return (
    <Screen header={header}>
      <ScrollBody>
        <QueryState query={facilitiesQuery} skeleton={<ListSkeleton />}>
          {() => (
            <EmptyState
              icon="barn"
              title="No owners to contact"
              message="These barns are your own or are no longer listed."
              action={{ label: 'Back to results', onPress: goBack }}
            />
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
}
