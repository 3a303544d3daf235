import { Redirect, useLocalSearchParams } from 'expo-router';
import BackHeader from '../../../../src/components/BackHeader';
import ClassifiedEditor from '../../../../src/components/classifieds/ClassifiedEditor';
import QueryState from '../../../../src/components/QueryState';
import Screen from '../../../../src/components/Screen';
import { useClassified, useUpdateClassified } from '../../../../src/hooks/useClassifieds';
import { useGoBack } from '../../../../src/hooks/useGoBack';
import { showToast } from '../../../../src/store/toastStore';
import { getClassifiedValues } from '../../../../src/utils/classifiedForm';

const TITLE = 'Edit classified';

export default function EditClassifiedScreen() {
  const { id } = useLocalSearchParams();
  const goBack = useGoBack();
  const query = useClassified(id);
  const { mutateAsync: updateClassified } = useUpdateClassified(id);
  const classified = query.data;

  const handleSuccess = () => {
    showToast('Changes saved');
    goBack();
  };

  if (!classified) {
    return (
      <Screen header={<BackHeader title={TITLE} />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  if (!classified.isOwn) return <Redirect href={`/classifieds/${id}`} />;

  return (
    <ClassifiedEditor
      title={TITLE}
      submitLabel="Save"
      defaultValues={getClassifiedValues(classified)}
      onSubmit={(changes) => updateClassified(changes)}
      onSuccess={handleSuccess}
    />
  );
}
