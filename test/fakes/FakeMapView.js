import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { getFittedRegion, getViewport } from '../../src/services/mapGeometry';

const MAP_SIZE = { width: 390, height: 700 };

/**
 * Renders each marker as a button, and reports the viewport of whatever area it is asked to fit.
 *
 * @param {import('../../src/services/interfaces').MapViewProps} props
 */
export default function FakeMapView({
  ref,
  area,
  markers = [],
  circles = [],
  onRegionChange,
  onPress,
  accessibilityLabel,
}) {
  const { latitude, longitude, radiusMiles } = area;

  function fitArea(nextArea) {
    onRegionChange?.(getViewport(getFittedRegion(nextArea, MAP_SIZE), MAP_SIZE.width));
  }

  const handleAreaChange = useEffectEvent(fitArea);
  useEffect(() => {
    handleAreaChange({ latitude, longitude, radiusMiles });
  }, [latitude, longitude, radiusMiles]);
  useImperativeHandle(ref, () => ({ fitArea }));

  return (
    <View>
      <Pressable accessibilityLabel={accessibilityLabel} onPress={onPress} />
      {circles.map((circle) => (
        <View key={circle.id} accessibilityLabel={`${circle.radiusMiles}-mile circle`} />
      ))}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          accessibilityLabel={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
