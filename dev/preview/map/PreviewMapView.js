import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import IconButton from '../../../src/components/IconButton';
import { MAP_COLORS, SPACING } from '../../../src/theme';
import BaseMap from './BaseMap';
import { getScreenPoint, isInside } from './projection';
import TownLabels from './TownLabels';
import { useMapCamera } from './useMapCamera';

// A marker stays mounted until all of it has left the map.
const MARKER_MARGIN = -40;

/** @param {import('../../../src/services/interfaces').MapViewProps} props */
export default function PreviewMapView({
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
  const elementRef = useRef(null);
  const [size, setSize] = useState(null);
  const { transform, fitArea, zoomBy } = useMapCamera({ elementRef, size, insets, onRegionChange });
  const { latitude, longitude, radiusMiles } = area;
  const hasSize = size !== null;

  const handleAreaChange = useEffectEvent(fitArea);
  useEffect(() => {
    handleAreaChange({ latitude, longitude, radiusMiles });
  }, [hasSize, latitude, longitude, radiusMiles]);
  useImperativeHandle(ref, () => ({ fitArea }));

  function handleLayout({ nativeEvent: { layout } }) {
    // A map under another screen measures zero.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  const visibleMarkers = (transform ? markers : [])
    .map((marker) => ({ ...marker, point: getScreenPoint(marker, transform) }))
    .filter(({ point }) => isInside(point, size, MARKER_MARGIN));

  return (
    <View
      style={[styles.map, style, !isInteractive && styles.static]}
      onLayout={handleLayout}
      role="group"
      aria-label={accessibilityLabel}
    >
      <View ref={elementRef} style={styles.surface} onClick={() => onPress?.()}>
        {transform && <BaseMap transform={transform} size={size} circles={circles} />}
        {transform && (
          <TownLabels
            transform={transform}
            size={size}
            markerPoints={visibleMarkers.map(({ point }) => point)}
          />
        )}
        {visibleMarkers.map(({ point: [left, top], ...marker }) => (
          <Pressable
            key={marker.id}
            role="button"
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => marker.onPress()}
            style={[styles.marker, marker.isSelected && styles.selectedMarker, { left, top }]}
          >
            {marker.content}
          </Pressable>
        ))}
      </View>
      {isInteractive && (
        <View style={[styles.zoomButtons, { top: (insets?.top ?? 0) + SPACING.sm }]}>
          <IconButton icon="plus" label="Zoom in" variant="floating" onPress={() => zoomBy(2)} />
          <IconButton
            icon="minus"
            label="Zoom out"
            variant="floating"
            onPress={() => zoomBy(1 / 2)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'clip', backgroundColor: MAP_COLORS.water },
  static: { pointerEvents: 'none' },
  surface: { flex: 1, cursor: 'grab', userSelect: 'none', touchAction: 'none' },
  marker: { position: 'absolute', width: 'max-content', transform: 'translate(-50%, -50%)' },
  selectedMarker: { zIndex: 1 },
  zoomButtons: { position: 'absolute', right: SPACING.lg, gap: SPACING.sm },
});
