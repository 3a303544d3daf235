import { SUBMIT_CANCELLED, useDraftForm } from '../../hooks/useDraftForm';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { CLASSIFIED_RULES, MAX_PHOTO_COUNT } from '../../utils/classifiedForm';
import { getOptions } from '../../utils/labels';
import ChipField from '../forms/ChipField';
import FormScreen from '../forms/FormScreen';
import MoneyField from '../forms/MoneyField';
import TextField from '../forms/TextField';
import ZipField from '../forms/ZipField';
import PhotosField from '../photos/PhotosField';

const FAILED_UPLOAD_MESSAGE = "Retry or remove each photo that didn't upload.";

/** `onSubmit(fields, idempotencyKey)` runs once the photos have finished uploading. */
export default function ClassifiedEditor({
  title,
  submitLabel,
  defaultValues,
  onSubmit,
  onSuccess,
}) {
  const picker = usePhotoPicker();
  const uploads = usePhotoUploads();

  const handleSubmit = async ({ photos, ...fields }, idempotencyKey) => {
    const photoUrls = await uploads.waitForUrls(photos);
    if (!photoUrls.includes(null)) return onSubmit({ ...fields, photoUrls }, idempotencyKey);
    form.setError('photos', { type: 'upload', message: FAILED_UPLOAD_MESSAGE });
    return SUBMIT_CANCELLED;
  };

  const form = useDraftForm({
    defaultValues,
    rules: CLASSIFIED_RULES,
    onSubmit: handleSubmit,
    onSuccess,
  });

  return (
    <FormScreen
      {...{ form, title, submitLabel }}
      submitDisabledReason={picker.activeSource && 'Adding your photos…'}
    >
      <PhotosField
        {...{ form, picker, uploads }}
        name="photos"
        label="Photos"
        maxCount={MAX_PHOTO_COUNT}
      />
      <ChipField
        form={form}
        name="category"
        label="Category"
        options={getOptions('ClassifiedCategory')}
      />
      <TextField form={form} name="title" label="Title" placeholder="What are you offering?" />
      <MoneyField
        form={form}
        name="priceCents"
        label="Price"
        optional
        hint="Leave it empty to have buyers ask."
      />
      <TextField
        form={form}
        name="body"
        label="Details"
        multiline
        placeholder="Condition, how many, pickup or delivery"
        hint="Buyers reach you by chat, so leave out your name and phone."
      />
      <ZipField
        form={form}
        name="zip"
        label="ZIP code"
        hint="Others see only an approximate area."
      />
    </FormScreen>
  );
}
