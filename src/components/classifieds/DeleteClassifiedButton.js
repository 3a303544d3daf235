import { useActionGate } from '../../hooks/useActionGate';
import { useDeleteClassified } from '../../hooks/useClassifieds';
import { useGoBack } from '../../hooks/useGoBack';
import { useListingAction } from '../../hooks/useListingAction';
import { requestConfirmation } from '../../store/confirmationStore';
import IconButton from '../IconButton';

const CONFIRMATION = {
  icon: 'trash-can-outline',
  title: 'Delete this post?',
  details: [
    'The post and its photos are gone for good.',
    'Chats about it keep their history and become read-only.',
  ],
  confirmLabel: 'Delete',
  destructive: true,
};

export default function DeleteClassifiedButton({ id }) {
  const goBack = useGoBack();
  const { gateAction } = useActionGate();
  const deleteMutation = useDeleteClassified(id, goBack);
  const runDelete = useListingAction(deleteMutation);

  const handlePress = gateAction(async () => {
    if (await requestConfirmation(CONFIRMATION)) runDelete(undefined, 'Post deleted');
  });

  return (
    <IconButton
      icon="trash-can-outline"
      label="Delete post"
      loading={deleteMutation.isPending}
      onPress={handlePress}
    />
  );
}
