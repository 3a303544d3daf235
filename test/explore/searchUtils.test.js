import { createAvailabilityTimeline } from '../../src/utils/availabilityTimeline';
import { getClusterArea, getRevealArea, toViewportParams } from '../../src/utils/mapPins';
import { createMatchRows } from '../../src/utils/matchRows';
import { positionPins } from '../../src/utils/pinLayout';
import { DEFAULT_CRITERIA, parseSearchParams } from '../../src/utils/searchCriteria';

describe('parseSearchParams', () => {
  it('replaces each malformed param with its default', () => {
    const params = {
      zip: '5001',
      radiusMiles: '301',
      headCount: '2.4',
      tolerancePercent: '',
      startDate: '2027-02-30',
      endDate: 'soon',
      biosecurity: 'moat',
    };

    expect(parseSearchParams(params)).toEqual(DEFAULT_CRITERIA);
  });

  it('reads a repeated key as a list', () => {
    const { barnTypes } = parseSearchParams({ barnTypes: ['finisher', 'sow'] });

    expect(barnTypes).toEqual(['finisher', 'sow']);
  });
});

describe('toViewportParams', () => {
  it('returns the same params after a small pan', () => {
    const createViewport = (offset) => ({
      zoom: 8.4,
      bounds: { west: -94.5 + offset, south: 41, east: -92.6 + offset, north: 43.1 },
    });

    expect(toViewportParams(createViewport(0.05))).toEqual(toViewportParams(createViewport(0)));
  });

  it('keeps a world view within the limits of the contract', () => {
    const bounds = { west: -180, south: -85, east: 180, north: 85 };

    expect(toViewportParams({ bounds, zoom: -0.5 })).toEqual({
      zoom: 0,
      west: -180,
      south: -90,
      east: 180,
      north: 90,
    });
  });
});

describe('getClusterArea', () => {
  it('returns null once the map is too close for zooming to separate a cluster', () => {
    const bounds = { west: -93.7, south: 42, east: -93.5, north: 42.2 };

    expect(getClusterArea(bounds, 10)).toBeNull();
  });
});

describe('createMatchRows', () => {
  const matches = {
    exactMatches: Array.from({ length: 7 }, (_, index) => ({ id: `facility-${index}` })),
    exactMatchCount: 7,
    combinedMatches: [{ facilities: [{ id: 'a' }, { id: 'b' }] }],
    nearMatches: [{ facility: { id: 'c' } }],
  };
  const listRowTypes = (overrides, expandedTypes = []) =>
    createMatchRows({ ...matches, ...overrides }, { expandedTypes }).map((row) => row.type);

  it('orders exact matches before combined and near ones', () => {
    const rowTypes = listRowTypes({}, ['exact']);

    expect(rowTypes).toEqual([
      'title',
      ...Array(7).fill('exact'),
      'title',
      'combined',
      'title',
      'near',
    ]);
  });

  it('shows three matches of a section until it is expanded', () => {
    const rowTypes = listRowTypes({});

    expect(rowTypes.slice(1, 5)).toEqual(['exact', 'exact', 'exact', 'more']);
  });

  it('does not collapse the only section', () => {
    const rowTypes = listRowTypes({ combinedMatches: [], nearMatches: [] });

    expect(rowTypes).toEqual(['title', ...Array(7).fill('exact')]);
  });
});

describe('getRevealArea', () => {
  const bounds = { west: -94.5, south: 41, east: -92.5, north: 43 };

  it('returns null for a pin above the covered part of the map', () => {
    expect(getRevealArea({ lat: 41.6, lng: -94 }, bounds, 0.25)).toBeNull();
  });

  it('centers the map just south of a covered pin', () => {
    const area = getRevealArea({ lat: 41.4, lng: -94 }, bounds, 0.25);

    expect(area).toMatchObject({ latitude: expect.closeTo(41.25, 1), longitude: -94 });
  });
});

describe('positionPins', () => {
  const ZOOM = 8;
  const POINTS_PER_DEGREE = (256 * 2 ** ZOOM) / 360;
  // On the equator, a degree of latitude is as long as a degree of longitude.
  const ORIGIN = { lat: 0, lng: 0 };
  const getDistancePoints = (first, second) =>
    Math.hypot(first.lat - second.lat, first.lng - second.lng) * POINTS_PER_DEGREE;

  it('leaves a pin that covers no other at its point', () => {
    const [pin] = positionPins([ORIGIN], [{ lat: 0, lng: 1 }], ZOOM);

    expect(pin.markerPosition).toEqual(ORIGIN);
  });

  it('moves a pin clear of a fixed pin at the same point', () => {
    const [pin] = positionPins([ORIGIN], [ORIGIN], ZOOM);

    expect(getDistancePoints(pin.markerPosition, ORIGIN)).toBeGreaterThan(42);
  });

  it('keeps two moved pins apart', () => {
    const [first, second] = positionPins([ORIGIN, ORIGIN], [ORIGIN], ZOOM);

    expect(getDistancePoints(first.markerPosition, second.markerPosition)).toBeGreaterThan(42);
  });
});

describe('createAvailabilityTimeline', () => {
  const TODAY = '2027-01-11';

  it('runs an open-ended window to the end of an eight-month axis', () => {
    const facility = { availableFrom: '2027-03-01', availableUntil: null };

    const timeline = createAvailabilityTimeline(facility, {}, TODAY);

    expect(timeline.monthLabels).toEqual(['Jan', 'Mar', 'May', 'Jul', 'Sep']);
    expect(timeline.openSpan).toEqual({ start: 59 / 243, end: 1 });
  });

  it('extends the axis, with years, to cover the searched dates', () => {
    const facility = { availableFrom: '2026-06-01', availableUntil: null };
    const search = { startDate: '2027-11-01', endDate: '2028-03-15' };

    const timeline = createAvailabilityTimeline(facility, search, TODAY);

    expect(timeline.monthLabels.at(-1)).toBe("May '28");
    expect(timeline.searchSpan.end).toBeLessThan(1);
  });
});
