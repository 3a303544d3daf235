import { useRouter } from 'expo-router';
import { useProfile } from '../../hooks/useProfile';
import { useSavedSearches } from '../../hooks/useSavedSearches';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import SavedSearchRow from './SavedSearchRow';

export default function SavedSearchList({ header }) {
  const router = useRouter();
  const { setActiveRole } = useProfile();
  const query = useSavedSearches();

  // Explore searches for barns only in the producer role.
  const handleSearch = () => {
    setActiveRole('producer');
    router.dismissTo('/');
  };

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={({ item }) => <SavedSearchRow key={item.id} search={item} />}
      emptyState={
        <EmptyState
          icon="bell-plus-outline"
          title="No saved searches"
          message="Search with a head count, then tap the bell to hear when a barn fits."
          action={{ label: 'Search for space', onPress: handleSearch }}
        />
      }
    />
  );
}
