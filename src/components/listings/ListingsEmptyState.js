import { useRouter } from 'expo-router';
import { useActionGate } from '../../hooks/useActionGate';
import { useProfile } from '../../hooks/useProfile';
import { LISTING_TYPES } from '../../utils/listings';
import EmptyState from '../EmptyState';

/** Leads to the editor of `listingType`, or to the profile when the member lacks its role. */
export default function ListingsEmptyState({ listingType }) {
  const router = useRouter();
  const { profile } = useProfile();
  const { gateAction } = useActionGate();
  const { path, role, icon, createLabel, createDescription } = LISTING_TYPES[listingType];

  const createAction = {
    label: createLabel,
    onPress: gateAction(() => router.push(`${path}/new`)),
  };
  const addRoleAction = {
    label: role === 'owner' ? 'Add the barn owner role' : 'Add the producer role',
    onPress: () => router.push('/account/edit?addsRole=true'),
  };

  return (
    <EmptyState
      icon={icon}
      title="No listings yet — create one"
      message={createDescription}
      action={{
        variant: 'tinted',
        ...(profile.roles.includes(role) ? createAction : addRoleAction),
      }}
    />
  );
}
