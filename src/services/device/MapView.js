import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView from 'react-native-maps';

import { getFittedRegion, getViewport } from '../mapGeometry';
import MapCircle from './MapCircle';
import MapMarker from './MapMarker';

/** @param {import('../interfaces').MapViewProps} props */
export default function MapView({
  ref,
  area,
  insets,
  markers = [],
  circles = [],
  onRegionChange,
  onPress,
  isInteractive = true,
  accessibilityLabel,
  style,
}) {
  const nativeMapRef = useRef(null);
  const [size, setSize] = useState(null);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude, radiusMiles } = area;

  function fitArea(nextArea) {
    nativeMapRef.current?.animateToRegion(getFittedRegion(nextArea, size, insets));
  }

  // The native map ignores moves until it is ready, so this also runs at that moment.
  const handleAreaChange = useEffectEvent(fitArea);
  useEffect(() => {
    if (isReady) handleAreaChange({ latitude, longitude, radiusMiles });
  }, [isReady, latitude, longitude, radiusMiles]);
  useImperativeHandle(ref, () => ({ fitArea }));

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  function handleRegionChange(region) {
    onRegionChange?.(getViewport(region, size.width));
  }

  function handleReady() {
    setIsReady(true);
    handleRegionChange(getFittedRegion(area, size, insets));
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.();
  }

  return (
    <View
      style={[style, !isInteractive && styles.static]}
      onLayout={handleLayout}
      accessibilityLabel={accessibilityLabel}
      accessible={!isInteractive}
    >
      {size && (
        <NativeMapView
          ref={nativeMapRef}
          style={StyleSheet.absoluteFill}
          initialRegion={getFittedRegion(area, size, insets)}
          userInterfaceStyle="light"
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          showsPointsOfInterests={false}
          onMapReady={handleReady}
          onRegionChangeComplete={handleRegionChange}
          onPress={handlePress}
        >
          {circles.map((circle) => (
            <MapCircle key={circle.id} circle={circle} />
          ))}
          {markers.map((marker) => (
            <MapMarker
              key={`${marker.id} ${marker.isSelected} ${marker.accessibilityLabel}`}
              marker={marker}
            />
          ))}
        </NativeMapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  static: { pointerEvents: 'none' },
});
