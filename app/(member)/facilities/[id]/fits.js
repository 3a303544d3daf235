import { useLocalSearchParams } from 'expo-router';
import BackHeader from '../../../../src/components/BackHeader';
import EmptyState from '../../../../src/components/EmptyState';
import PagedList from '../../../../src/components/PagedList';
import Screen from '../../../../src/components/Screen';
import Text from '../../../../src/components/Text';
import WantedPostCard from '../../../../src/components/wanted-posts/WantedPostCard';
import { useFacility } from '../../../../src/hooks/useFacility';
import { useWantedFits } from '../../../../src/hooks/useFits';
import { useOpenEditor } from '../../../../src/hooks/useOpenEditor';
import { formatNumber, joinDetails } from '../../../../src/utils/formatters';

export default function WantedFitsScreen() {
  const { id } = useLocalSearchParams();
  const { data: facility } = useFacility(id);
  const query = useWantedFits(id);
  const openEditor = useOpenEditor('facility', id);
  const subtitle =
    facility && joinDetails(`${formatNumber(facility.capacityHead)} head`, facility.label);

  return (
    <Screen header={<BackHeader title="Wanted fits" subtitle={subtitle} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <WantedPostCard wantedPost={item} />}
        header={
          query.data?.length > 0 && (
            <Text variant="caption">
              Your barn has the dates, distance and biosecurity that these producers need. In a
              partial fit, it holds only some of their pigs.
            </Text>
          )
        }
        emptyState={
          <EmptyState
            icon="pig"
            title="No Wanted posts fit this barn"
            message="New ones show up here. A barn with longer dates and every biosecurity measure listed fits more posts."
            action={{ label: 'Edit barn', variant: 'tinted', onPress: openEditor }}
          />
        }
      />
    </Screen>
  );
}
