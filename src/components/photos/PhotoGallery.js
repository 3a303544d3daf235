import clamp from 'lodash/clamp';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import Badge from '../Badge';
import Touchable from '../Touchable';
import ServerPhoto from './ServerPhoto';

const ASPECT_RATIO = 4 / 3;
const MAX_WINDOW_FRACTION = 0.45;

/** Swipeable, uncropped photos across the window's width, with thumbnails that jump to each. */
export default function PhotoGallery({ photoUrls, thumbnailUrls }) {
  const { width, height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const size = {
    width,
    height: Math.min(width / ASPECT_RATIO, windowHeight * MAX_WINDOW_FRACTION),
  };
  const photoCount = photoUrls.length;

  const handleScroll = ({ nativeEvent }) => {
    setCurrentIndex(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, photoCount - 1));
  };

  return (
    <View>
      <View>
        <ScrollView
          ref={scrollRef}
          aria-label="Photos"
          role="group"
          tabIndex={0}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
        >
          {photoUrls.map((url, index) => (
            <View key={url} style={size}>
              {/* The feed has cached the thumbnail, so it shows at once and offline. */}
              <ServerPhoto url={thumbnailUrls[index]} contentFit="contain" style={size} />
              <ServerPhoto
                url={url}
                label={`Photo ${index + 1} of ${photoCount}`}
                contentFit="contain"
                fallback={false}
                style={styles.fullPhoto}
              />
            </View>
          ))}
        </ScrollView>
        {photoCount > 1 && (
          <Badge label={`${currentIndex + 1} of ${photoCount}`} style={styles.counter} />
        )}
      </View>
      {photoCount > 1 && (
        <View style={styles.thumbnails}>
          {thumbnailUrls.map((url, index) => (
            <Touchable
              key={url}
              aria-label={`Show photo ${index + 1}`}
              onPress={() => scrollRef.current.scrollTo({ x: index * width })}
              style={[styles.thumbnail, index === currentIndex && styles.currentThumbnail]}
            >
              <ServerPhoto url={url} style={styles.thumbnailPhoto} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullPhoto: { position: 'absolute', inset: 0, backgroundColor: COLORS.transparent },
  counter: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
  thumbnails: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  thumbnail: {
    width: 60,
    minWidth: SIZES.touchTarget,
    height: 52,
    flexShrink: 1,
    padding: 2,
    borderRadius: RADII.badge + 4,
    borderWidth: 2,
    borderColor: COLORS.transparent,
  },
  currentThumbnail: { borderColor: COLORS.primary },
  thumbnailPhoto: { flex: 1, borderRadius: RADII.badge },
});
