import { useDeleteAccount, useSignOut } from '../../hooks/useAccountActions';
import Button from '../Button';

export default function AccountActions() {
  const { signOut, isSigningOut } = useSignOut();
  const { deleteAccount, isDeleting } = useDeleteAccount();

  return (
    <>
      <Button
        variant="neutral"
        icon="logout"
        label="Sign out"
        loading={isSigningOut}
        onPress={signOut}
      />
      <Button
        variant="destructiveTinted"
        icon="trash-can-outline"
        label="Delete account"
        loading={isDeleting}
        onPress={deleteAccount}
      />
    </>
  );
}
