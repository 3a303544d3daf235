import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import Badge from '../Badge';
import Icon from '../Icon';
import Touchable from '../Touchable';
import ServerPhoto from './ServerPhoto';
import UploadOverlay from './UploadOverlay';

/** One photo of the editor. `uploadStatus` is undefined for a photo that is already stored. */
export default function PhotoTile({
  photo,
  index,
  uploadStatus,
  disabled,
  onMakeCover,
  onRetry,
  onRemove,
}) {
  const photoName = `photo ${index + 1}`;
  const isUploaded = !uploadStatus || uploadStatus.isUploaded;
  const image = photo.uri ? (
    <Image source={photo.uri} accessibilityLabel="" style={styles.image} />
  ) : (
    <ServerPhoto url={photo.thumbnailUrl} style={styles.image} />
  );

  return (
    <View style={styles.tile}>
      {isUploaded && index > 0 ? (
        <Touchable
          aria-label={`Make ${photoName} the cover`}
          disabled={disabled}
          onPress={onMakeCover}
          style={styles.tile}
        >
          {image}
        </Touchable>
      ) : (
        image
      )}
      {isUploaded && index === 0 && <Badge label="Cover" tone="green" style={styles.cover} />}
      {!isUploaded && <UploadOverlay {...uploadStatus} {...{ photoName, disabled, onRetry }} />}
      <Touchable
        aria-label={`Remove ${photoName}`}
        disabled={disabled}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={18} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  image: { flex: 1, borderRadius: RADII.control, backgroundColor: COLORS.border },
  cover: { position: 'absolute', left: SPACING.xs, bottom: SPACING.xs },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeCircle: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: COLORS.card },
});
