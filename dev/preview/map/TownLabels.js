import { StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';

import { COLORS } from '../../../src/theme';
import { getScreenPoint, isInside } from './projection';
import towns from './towns.json';

const EDGE_MARGIN = 44;
const POINTS_PER_LABEL = 30_000;
const LABEL_CLEARANCE = { x: 110, y: 48 };
const MARKER_CLEARANCE = { x: 64, y: 24 };

function isNear([x, y], [otherX, otherY], clearance) {
  return Math.abs(x - otherX) < clearance.x && Math.abs(y - otherY) < clearance.y;
}

/** The largest towns in view whose labels touch neither a marker nor each other. */
function selectLabels(transform, size, markerPoints) {
  const maxLabelCount = (size.width * size.height) / POINTS_PER_LABEL;
  const labels = [];

  for (const [name, latitude, longitude] of towns) {
    const point = getScreenPoint({ latitude, longitude }, transform);
    const hasRoom =
      isInside(point, size, EDGE_MARGIN) &&
      !labels.some((label) => isNear(point, label.point, LABEL_CLEARANCE)) &&
      !markerPoints.some((markerPoint) => isNear(point, markerPoint, MARKER_CLEARANCE));
    if (hasRoom) labels.push({ key: `${latitude} ${longitude}`, name, point });
    if (labels.length >= maxLabelCount) break;
  }
  return labels;
}

export default function TownLabels({ transform, size, markerPoints }) {
  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill} aria-hidden>
      {selectLabels(transform, size, markerPoints).map(({ key, name, point: [x, y] }) => (
        <Text
          key={key}
          x={x}
          y={y + 4}
          textAnchor="middle"
          fontSize={12}
          fontFamily="Roboto, system-ui, sans-serif"
          fill={COLORS.placeholder}
        >
          {name}
        </Text>
      ))}
    </Svg>
  );
}
