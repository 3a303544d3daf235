import { useLocalSearchParams } from 'expo-router';
import WantedPostEditor from '../../../src/components/wanted-posts/WantedPostEditor';
import { useProfile } from '../../../src/hooks/useProfile';
import { parseSearchParams } from '../../../src/utils/searchCriteria';
import { getSearchPrefill } from '../../../src/utils/wantedPostForm';

/** Takes the route params of /matches as a prefill. */
export default function NewWantedPostScreen() {
  const criteria = parseSearchParams(useLocalSearchParams());
  const { profile } = useProfile();

  return <WantedPostEditor prefill={getSearchPrefill(criteria, profile.homeZip)} />;
}
