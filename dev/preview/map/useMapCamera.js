import { select } from 'd3-selection';
import { zoom, zoomIdentity } from 'd3-zoom';
import { useEffect, useEffectEvent, useState } from 'react';

import { getFittedRegion, getViewport } from '../../../src/services/mapGeometry';
import { getVisibleRegion, projection, WORLD_WIDTH } from './projection';

const SCALE_RANGE = [1 / 32, 64];
const PAN_RANGE = [projection([-180, 72]), projection([-50, 10])];

/** Pans and zooms the element in `elementRef` by drag, wheel and pinch. */
export function useMapCamera({ elementRef, size, insets, onRegionChange }) {
  const [transform, setTransform] = useState(null);
  const [behavior] = useState(() => zoom().scaleExtent(SCALE_RANGE).translateExtent(PAN_RANGE));

  const handleMoveEnd = useEffectEvent((event) => {
    onRegionChange?.(getViewport(getVisibleRegion(event.transform, size), size.width));
  });

  useEffect(() => {
    const selection = select(elementRef.current);
    behavior.on('zoom', (event) => setTransform(event.transform));
    behavior.on('end', (event) => handleMoveEnd(event));
    selection.call(behavior);
    return () => {
      selection.on('.zoom', null);
    };
  }, [behavior, elementRef]);

  function fitArea(area) {
    if (!size) return;

    const region = getFittedRegion(area, size, insets);
    const [x, y] = projection([region.longitude, region.latitude]);
    const scale = (360 * size.width) / (WORLD_WIDTH * region.longitudeDelta);
    const fittedTransform = zoomIdentity
      .translate(size.width / 2, size.height / 2)
      .scale(scale)
      .translate(-x, -y);
    select(elementRef.current).call(behavior.transform, fittedTransform);
  }

  function zoomBy(factor) {
    select(elementRef.current).call(behavior.scaleBy, factor);
  }

  return { transform, fitArea, zoomBy };
}
