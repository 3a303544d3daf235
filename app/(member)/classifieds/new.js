import { useRouter } from 'expo-router';
import ClassifiedEditor from '../../../src/components/classifieds/ClassifiedEditor';
import { useCreateClassified } from '../../../src/hooks/useClassifieds';
import { useProfile } from '../../../src/hooks/useProfile';
import { showToast } from '../../../src/store/toastStore';
import { getNewClassifiedValues } from '../../../src/utils/classifiedForm';

export default function NewClassifiedScreen() {
  const router = useRouter();
  const { profile } = useProfile();
  const { mutateAsync: createClassified } = useCreateClassified();

  const handleSuccess = ({ id }) => {
    showToast('Your post is live');
    router.replace(`/classifieds/${id}`);
  };

  return (
    <ClassifiedEditor
      title="New classified"
      submitLabel="Post"
      defaultValues={getNewClassifiedValues(profile.homeZip)}
      onSubmit={(fields, idempotencyKey) => createClassified({ fields, idempotencyKey })}
      onSuccess={handleSuccess}
    />
  );
}
