import ProfileFields from '../src/components/account/ProfileFields';
import FormScreen from '../src/components/forms/FormScreen';
import IconButton from '../src/components/IconButton';
import TabHeader from '../src/components/TabHeader';
import { useSignOut } from '../src/hooks/useAccountActions';
import { useDraftForm } from '../src/hooks/useDraftForm';
import { useCreateProfile } from '../src/hooks/useProfileMutations';
import { showToast } from '../src/store/toastStore';
import {
  getProfileFormValues,
  PROFILE_ERROR_FIELDS,
  PROFILE_RULES,
} from '../src/utils/profileForm';

export default function OnboardingScreen() {
  const { mutateAsync: createProfile } = useCreateProfile();
  const { signOut, isSigningOut } = useSignOut();
  const form = useDraftForm({
    defaultValues: getProfileFormValues(null),
    rules: PROFILE_RULES,
    errorFields: PROFILE_ERROR_FIELDS,
    onSubmit: (values, idempotencyKey) => createProfile({ ...values, idempotencyKey }),
    onSuccess: () => showToast('Application sent'),
  });

  const signOutButton = (
    <IconButton icon="logout" label="Sign out" loading={isSigningOut} onPress={signOut} />
  );

  return (
    <FormScreen
      form={form}
      header={<TabHeader title="Join Headroom" actions={signOutButton} />}
      submitLabel="Ask to join"
      requiresVerification={false}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
