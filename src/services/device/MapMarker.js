import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_DRAW_MS = 500;

/**
 * Android draws a marker as a bitmap of its content. It flickers while `tracksViewChanges` is on, and
 * is blank if that was never on, so it is on only for the first draw. A new `key` redraws it.
 *
 * @param {{ marker: import('../interfaces').MapMarker }} props
 */
export default function MapMarker({ marker }) {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.latitude, longitude: marker.longitude }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={!isDrawn}
      stopPropagation
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress()}
    >
      {/* Android sizes the bitmap from the first native child, so it must not be flattened away. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
