import { useLocalSearchParams } from 'expo-router';
import contract from '../../../src/api/contract.json';
import ProfileFields from '../../../src/components/account/ProfileFields';
import FormScreen from '../../../src/components/forms/FormScreen';
import { SUBMIT_CANCELLED, useDraftForm } from '../../../src/hooks/useDraftForm';
import { useGoBack } from '../../../src/hooks/useGoBack';
import { useProfile } from '../../../src/hooks/useProfile';
import { useUpdateProfile } from '../../../src/hooks/useProfileMutations';
import { requestConfirmation } from '../../../src/store/confirmationStore';
import { showToast } from '../../../src/store/toastStore';
import {
  getProfileChangeConsequences,
  getProfileFormValues,
  PROFILE_ERROR_FIELDS,
  PROFILE_RULES,
} from '../../../src/utils/profileForm';

/** The `addsRole` route parameter preselects both roles. */
export default function EditProfileScreen() {
  const { addsRole } = useLocalSearchParams();
  const goBack = useGoBack();
  const { profile } = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();

  const handleSubmit = async (values) => {
    const details = getProfileChangeConsequences(profile, values);
    const isConfirmed =
      details.length === 0 ||
      (await requestConfirmation({
        icon: 'account-edit-outline',
        title: 'Save these changes?',
        details,
        confirmLabel: 'Save anyway',
      }));
    return isConfirmed ? updateProfile(values) : SUBMIT_CANCELLED;
  };

  const form = useDraftForm({
    defaultValues: {
      ...getProfileFormValues(profile),
      roles: addsRole ? contract.Role.enum : profile.roles,
    },
    rules: PROFILE_RULES,
    errorFields: PROFILE_ERROR_FIELDS,
    onSubmit: handleSubmit,
    onSuccess: () => {
      showToast('Profile saved');
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title="Edit profile"
      submitLabel="Save changes"
      requiresVerification={false}
    >
      <ProfileFields form={form} />
    </FormScreen>
  );
}
