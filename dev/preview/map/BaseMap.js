import { geoPath } from 'd3-geo';
import once from 'lodash/once';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { mesh, feature } from 'topojson-client';
import atlas from 'us-atlas/counties-10m.json';

import { getOutline } from '../../../src/services/mapGeometry';
import { MAP_COLORS } from '../../../src/theme';
import { getScreenPoint, projection } from './projection';

// Further out than this, county lines merge into a grey tint.
const MIN_COUNTY_SCALE = 0.15;

// Projecting takes over 100 ms, so it happens once and panning only changes a transform.
const getPaths = once(() => {
  const toPath = geoPath(projection).digits(2);
  const toBorderPath = (object) => toPath(mesh(atlas, object, (left, right) => left !== right));

  return {
    land: toPath(feature(atlas, atlas.objects.nation)),
    counties: toBorderPath(atlas.objects.counties),
    states: toBorderPath(atlas.objects.states),
  };
});

function AreaCircle({ circle, transform }) {
  const [x, y] = getScreenPoint(circle, transform);
  const [, northY] = getScreenPoint(getOutline(circle)[0], transform);

  return (
    <Circle
      cx={x}
      cy={y}
      r={y - northY}
      fill={circle.fillColor}
      stroke={circle.strokeColor}
      strokeWidth={1.5}
      strokeDasharray={circle.isDashed ? '4 3' : undefined}
    />
  );
}

export default function BaseMap({ transform, size, circles }) {
  const paths = getPaths();

  return (
    <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill} aria-hidden>
      <G transform={transform.toString()} fill="none" strokeWidth={1 / transform.k}>
        <Path d={paths.land} fill={MAP_COLORS.land} />
        {transform.k >= MIN_COUNTY_SCALE && (
          <Path d={paths.counties} stroke={MAP_COLORS.countyLine} />
        )}
        <Path d={paths.states} stroke={MAP_COLORS.stateLine} />
      </G>
      {circles.map((circle) => (
        <AreaCircle key={circle.id} circle={circle} transform={transform} />
      ))}
    </Svg>
  );
}
