import { useRouter } from 'expo-router';
import { useActionGate } from '../../hooks/useActionGate';
import { toSearchParams } from '../../utils/searchCriteria';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

/** `savedSearch` is a `useSavedSearchToggle` result. */
export default function NextStepsCard({ criteria, savedSearch }) {
  const router = useRouter();
  const { gateAction } = useActionGate();
  const { isSaved, isPending, toggle } = savedSearch;

  const handlePost = () =>
    router.push({ pathname: '/wanted-posts/new', params: toSearchParams(criteria) });

  return (
    <Card title="Let the barns come to you">
      <Text variant="caption">
        {isSaved
          ? "This search is saved, so you'll hear when a barn fits. Post it and owners can find you too."
          : 'Hear when a barn that fits opens up, or post what you need so owners can find you.'}
      </Text>
      {!isSaved && (
        <Button
          compact
          variant="tinted"
          icon="bell-plus-outline"
          label="Alert me when a barn fits"
          loading={isPending}
          onPress={toggle}
        />
      )}
      <Button
        compact
        variant="tinted"
        icon="bullhorn-outline"
        label="Post as Wanted"
        onPress={gateAction(handlePost)}
      />
    </Card>
  );
}
