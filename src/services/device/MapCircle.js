import { Circle, Polyline } from 'react-native-maps';

import { COLORS } from '../../theme';
import { getOutline, METERS_PER_MILE } from '../mapGeometry';

const STROKE_WIDTH = 1.5;
const DASH_PATTERN = [6, 6];

/** @param {{ circle: import('../interfaces').MapCircle }} props */
export default function MapCircle({ circle }) {
  const { latitude, longitude, radiusMiles, strokeColor, fillColor, isDashed } = circle;

  return (
    <>
      <Circle
        center={{ latitude, longitude }}
        radius={radiusMiles * METERS_PER_MILE}
        fillColor={fillColor}
        strokeColor={isDashed ? COLORS.transparent : strokeColor}
        strokeWidth={STROKE_WIDTH}
      />
      {/* Android can dash a Polyline but not a Circle. */}
      {isDashed && (
        <Polyline
          coordinates={getOutline(circle)}
          strokeColor={strokeColor}
          strokeWidth={STROKE_WIDTH}
          lineDashPattern={DASH_PATTERN}
        />
      )}
    </>
  );
}
