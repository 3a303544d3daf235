import { useRouter } from 'expo-router';
import { useAlerts, useMarkAlertsRead } from '../../hooks/useAlerts';
import { useProfile } from '../../hooks/useProfile';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import AlertRow from './AlertRow';

const NEXT_STEPS_BY_ROLE = {
  producer: {
    message: "Save a search or post Wanted, and you'll hear here when a barn fits.",
    label: 'Search for space',
    href: '/',
  },
  owner: {
    message: "You'll hear here when a Wanted post fits one of your barns.",
    label: 'See my barns',
    href: '/listings',
  },
};

export default function AlertList({ header }) {
  const router = useRouter();
  const { activeRole } = useProfile();
  const query = useAlerts();
  const isNew = useMarkAlertsRead(query.data);
  const { message, label, href } = NEXT_STEPS_BY_ROLE[activeRole];

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={({ item }) => <AlertRow alert={item} isNew={isNew(item)} />}
      emptyState={
        <EmptyState
          icon="bell-outline"
          title="No alerts yet"
          message={message}
          action={{ label, onPress: () => router.dismissTo(href) }}
        />
      }
    />
  );
}
