import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADII, SPACING, TONES } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

const APPEARANCE_BY_SOURCE = {
  library: { icon: 'image-plus-outline', text: 'Library', label: 'Add photos from the library' },
  camera: { icon: 'camera-outline', text: 'Camera', label: 'Take a photo with the camera' },
};

export default function AddPhotoTile({ source, loading, disabled, onPress }) {
  const { icon, text, label } = APPEARANCE_BY_SOURCE[source];

  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.tile}>
      {loading ? (
        <ActivityIndicator aria-hidden size={28} />
      ) : (
        <Icon name={icon} size={28} color={TONES.green.text} />
      )}
      <Text variant="label" color={TONES.green.text} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: TONES.green.stripe,
    backgroundColor: TONES.green.fill,
  },
});
