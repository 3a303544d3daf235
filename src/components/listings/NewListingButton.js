import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useActionGate } from '../../hooks/useActionGate';
import { useProfile } from '../../hooks/useProfile';
import { LISTING_TYPES } from '../../utils/listings';
import ActionMenuSheet from '../ActionMenuSheet';
import Button from '../Button';

/** Opens the editor that the member's role allows, and asks which one when they hold both roles. */
export default function NewListingButton() {
  const router = useRouter();
  const { profile } = useProfile();
  const { gateAction } = useActionGate();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const actions = Object.values(LISTING_TYPES)
    .filter(({ role }) => profile.roles.includes(role))
    .map(({ path, icon, createLabel, createDescription }) => ({
      icon,
      label: createLabel,
      description: createDescription,
      hasChevron: true,
      onPress: () => router.push(`${path}/new`),
    }));

  const handlePress = () => (actions.length === 1 ? actions[0].onPress() : setIsMenuVisible(true));

  return (
    <>
      <Button compact icon="plus" label="New" onPress={gateAction(handlePress)} />
      <ActionMenuSheet
        visible={isMenuVisible}
        title="New listing"
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
