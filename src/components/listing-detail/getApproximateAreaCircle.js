import { COLORS, MAP_COLORS } from '../../theme';

const BLUR_RADIUS_MILES = 5;

/**
 * The circle around a public point that contains the real location.
 *
 * @returns {import('../../services/interfaces').MapCircle}
 */
export function getApproximateAreaCircle(latitude, longitude) {
  return {
    id: 'approximate-area',
    latitude,
    longitude,
    radiusMiles: BLUR_RADIUS_MILES,
    strokeColor: COLORS.primary,
    fillColor: MAP_COLORS.areaFill,
    isDashed: true,
  };
}
