import ProfileFields from '../../src/components/account/ProfileFields';
import Banner from '../../src/components/Banner';
import FormScreen from '../../src/components/forms/FormScreen';
import { useDraftForm } from '../../src/hooks/useDraftForm';
import { useProfile } from '../../src/hooks/useProfile';
import { useUpdateProfile } from '../../src/hooks/useProfileMutations';
import { showToast } from '../../src/store/toastStore';
import {
  getProfileFormValues,
  PROFILE_ERROR_FIELDS,
  PROFILE_RULES,
} from '../../src/utils/profileForm';

export default function ResubmitApplicationScreen() {
  const { profile } = useProfile();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useDraftForm({
    defaultValues: getProfileFormValues(profile),
    rules: PROFILE_RULES,
    errorFields: PROFILE_ERROR_FIELDS,
    onSubmit: (values) => updateProfile(values),
    onSuccess: () => showToast('Application sent'),
  });

  return (
    <FormScreen
      form={form}
      title="Correct your details"
      submitLabel="Resubmit"
      requiresVerification={false}
    >
      {profile?.rejectionReason && (
        <Banner tone="amber" title="From the moderator" message={profile.rejectionReason} />
      )}
      <ProfileFields form={form} />
    </FormScreen>
  );
}
