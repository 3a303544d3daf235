const STEP_MULTIPLIERS = [1, 2, 5, 10];
const TARGET_STEP_COUNT = 3;
// Without a minimum range, a change of one cent would fill the chart's height.
const MIN_RANGE_FRACTION = 0.08;

/** Round values, lowest first, whose span holds all of `values`. */
export function getAxisTicks(values) {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(0, highest * MIN_RANGE_FRACTION - (highest - lowest)) / 2;
  const [minimum, maximum] = [lowest - padding, highest + padding];

  const minStep = Math.max(1, (maximum - minimum) / TARGET_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * STEP_MULTIPLIERS.find((factor) => factor * magnitude >= minStep);

  const firstIndex = Math.floor(minimum / step);
  const length = Math.ceil(maximum / step) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => (firstIndex + offset) * step);
}

/** An SVG path through `points`, broken wherever a point's `y` is null. */
export function buildLinePath(points) {
  return points
    .map(({ x, y }, index) => {
      if (y === null) return '';
      const startsSegment = index === 0 || points[index - 1].y === null;
      return `${startsSegment ? 'M' : 'L'}${x} ${y}`;
    })
    .join('');
}
