import { randomUUID } from 'expo-crypto';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { getUploadErrorMessage } from '../../utils/uploadErrors';
import Field from '../forms/Field';
import { useField } from '../forms/useField';
import AddPhotoTile from './AddPhotoTile';
import PhotoTile from './PhotoTile';

const SOURCES = ['library', 'camera'];
const PRIVACY_HINT = 'We remove location data. Keep signs and plates out of the picture.';
const COVER_HINT = 'Tap a photo to make it the cover.';

function listUploadErrors(photos, statusById) {
  return photos.flatMap(({ id }, index) => {
    const error = statusById[id]?.error;
    return error ? [`Photo ${index + 1}: ${getUploadErrorMessage(error)}`] : [];
  });
}

/** Takes the results of `usePhotoPicker` and `usePhotoUploads`. A picked photo uploads at once. */
export default function PhotosField({ form, name, label, maxCount, picker, uploads }) {
  const { value: photos, onChange, error, isDisabled } = useField(form, name);
  const { pickPhotos, activeSource } = picker;
  const disabled = isDisabled || form.formState.isSubmitting;
  const listOtherPhotos = (photo) => photos.filter(({ id }) => id !== photo.id);

  const handleAdd = async (source) => {
    const pickedPhotos = await pickPhotos(source, maxCount - photos.length);
    const newPhotos = pickedPhotos.map(({ uri, file }) => {
      const id = randomUUID();
      uploads.startUpload(id, file);
      return { id, uri };
    });
    // A photo can be removed while the picker is still resizing, so `photos` may be stale.
    onChange([...form.getValues(name), ...newPhotos]);
  };

  const handleRetry = (photo) => {
    form.clearErrors(name);
    uploads.retryUpload(photo.id);
  };

  const handleRemove = (photo) => {
    uploads.cancelUpload(photo.id);
    onChange(listOtherPhotos(photo));
  };

  return (
    <Field
      {...{ form, name, label }}
      optional
      summary={`${photos.length} of ${maxCount}`}
      hint={photos.length > 1 ? COVER_HINT : PRIVACY_HINT}
      error={[...listUploadErrors(photos, uploads.statusById), error].filter(Boolean).join('\n')}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <PhotoTile
              {...{ photo, index, disabled }}
              uploadStatus={uploads.statusById[photo.id]}
              onMakeCover={() => onChange([photo, ...listOtherPhotos(photo)])}
              onRetry={() => handleRetry(photo)}
              onRemove={() => handleRemove(photo)}
            />
          </View>
        ))}
        {photos.length < maxCount &&
          SOURCES.map((source) => (
            <View key={source} style={photos.length > 0 ? styles.cell : styles.wideCell}>
              <AddPhotoTile
                source={source}
                loading={activeSource === source}
                disabled={disabled || activeSource !== null}
                onPress={() => handleAdd(source)}
              />
            </View>
          ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', aspectRatio: 1, padding: SPACING.xs },
  wideCell: { width: '50%', height: 104, padding: SPACING.xs },
});
