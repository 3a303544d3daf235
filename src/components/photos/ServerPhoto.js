import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { COLORS } from '../../theme';
import Icon from '../Icon';

const FADE_DURATION_MS = 150;

/**
 * A photo from the server, loaded with the member's token. `url` is the API's path. Without a
 * `label` the photo is decorative. `fallback` replaces the icon that shows when it cannot load.
 */
export default function ServerPhoto({ url, label, contentFit = 'cover', fallback, style }) {
  const { source, hasFailed, handleError } = usePhotoSource(url);

  return (
    <View style={[styles.frame, style]}>
      {hasFailed ? (
        (fallback ?? <Icon name="image-off-outline" size={28} color={COLORS.placeholder} />)
      ) : (
        <Image
          source={source}
          recyclingKey={url}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: COLORS.border,
  },
});
