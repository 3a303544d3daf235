import { useState } from 'react';
import { StyleSheet } from 'react-native';
import BackHeader from '../../src/components/BackHeader';
import ChipGroup from '../../src/components/ChipGroup';
import EmptyState from '../../src/components/EmptyState';
import ApplicantCard from '../../src/components/moderation/ApplicantCard';
import FlaggedContentCard from '../../src/components/moderation/FlaggedContentCard';
import SuspendedMemberCard from '../../src/components/moderation/SuspendedMemberCard';
import PagedList from '../../src/components/PagedList';
import Screen from '../../src/components/Screen';
import { useFlaggedContent, useReviewUsers } from '../../src/hooks/useModeration';
import { SPACING } from '../../src/theme';

function formatQueueLabel({ name, query }) {
  if (!query.data?.length) return name;
  return `${name} (${query.data.length}${query.hasNextPage ? '+' : ''})`;
}

export default function ReviewQueueScreen() {
  const [selectedIndex, setSelectedIndex] = useState(0);

  // Each card has a key, because FlashList would otherwise recycle its draft reason to another row.
  const queues = [
    {
      name: 'Applicants',
      query: useReviewUsers('pending'),
      renderItem: ({ item }) => <ApplicantCard key={item.id} user={item} />,
      emptyState: { title: 'No one is waiting', message: 'New applicants show up here.' },
    },
    {
      name: 'Flagged',
      query: useFlaggedContent(),
      renderItem: ({ item }) => <FlaggedContentCard key={item.id} content={item} />,
      emptyState: {
        title: 'Nothing is flagged',
        message: 'Posts and messages that members flag show up here.',
      },
    },
    {
      name: 'Suspended',
      query: useReviewUsers('suspended'),
      renderItem: ({ item }) => <SuspendedMemberCard key={item.id} user={item} />,
      emptyState: {
        title: 'No one is suspended',
        message: 'You can suspend the author of anything that is flagged.',
      },
    },
  ];
  const { name, query, renderItem, emptyState } = queues[selectedIndex];

  return (
    <Screen header={<BackHeader title="Review queue" subtitle="Longest waiting first" />}>
      <ChipGroup
        scrollable
        label="Queue"
        options={queues.map((queue, index) => ({ value: index, label: formatQueueLabel(queue) }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
        style={styles.queues}
      />
      <PagedList
        key={name}
        query={query}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="check-all"
            action={{
              label: 'Check again',
              variant: 'tinted',
              loading: query.isRefetching,
              onPress: query.refetch,
            }}
            {...emptyState}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  queues: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
