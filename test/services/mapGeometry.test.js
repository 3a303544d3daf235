import { getFittedRegion, getOutline, getViewport } from '../../src/services/mapGeometry';

const AREA = { latitude: 60, longitude: -150, radiusMiles: 69.09 };
const SIZE = { width: 400, height: 800 };

describe('getFittedRegion', () => {
  it("spans the area's diameter and a margin across the narrower side", () => {
    // At 60° north, the diameter of 2° of latitude is 4° of longitude.
    expect(getFittedRegion(AREA, SIZE).longitudeDelta).toBeCloseTo(4.4);
  });

  it('keeps the area above a bottom inset', () => {
    const region = getFittedRegion(AREA, SIZE, { top: 0, bottom: 400 });

    // The centre of the map is the top edge of the inset, and the area ends at 59°.
    expect(region.latitude).toBeCloseTo(58.9);
  });
});

describe('getViewport', () => {
  const WORLD = { latitude: 40, longitude: -95, latitudeDelta: 170, longitudeDelta: 360 };

  it('returns zoom 0 when the world is 256 points wide', () => {
    expect(getViewport(WORLD, 256).zoom).toBe(0);
  });

  it('clamps the bounds to valid coordinates', () => {
    expect(getViewport(WORLD, 256).bounds).toEqual({ north: 90, south: -45, east: 85, west: -180 });
  });

  it('reads a negative longitudeDelta as a view across the antimeridian', () => {
    const region = { latitude: 50, longitude: -160, latitudeDelta: 40, longitudeDelta: -270 };

    expect(getViewport(region, 256)).toMatchObject({ bounds: { west: -180, east: -115 }, zoom: 2 });
  });
});

describe('getOutline', () => {
  it('reaches the radius to the north and to the east', () => {
    const outline = getOutline(AREA);

    expect(Math.max(...outline.map((point) => point.latitude))).toBeCloseTo(61);
    expect(Math.max(...outline.map((point) => point.longitude))).toBeCloseTo(-148);
  });
});
