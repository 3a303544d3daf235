import { describe, expect, it } from 'vitest';
import { blurPoint } from '../../src/geo/blur.js';
import { getDistanceMiles, getPublicPoint } from '../../src/geo/distance.js';
import { createFacility, createUser, createWantedPost } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const AMES = { lat: 42.0379, lng: -93.6003 };
const drawPoints = (point) => Array.from({ length: 20_000 }, () => blurPoint(point));

describe('blurPoint', () => {
  it.each([AMES, { lat: 71.2346, lng: -156.8174 }])('stays under 5 miles from %j', (point) => {
    const distances = drawPoints(point).map((blurred) => getDistanceMiles(point, blurred));

    expect(Math.max(...distances)).toBeLessThan(5);
    expect(Math.max(...distances)).toBeGreaterThan(4.9);
  });

  it('moves points into all four quadrants', () => {
    const quadrants = drawPoints(AMES).map(({ lat, lng }) => `${lat > AMES.lat} ${lng > AMES.lng}`);

    expect(new Set(quadrants).size).toBe(4);
  });
});

describe('public points', () => {
  it("offsets a facility from its ZIP's centroid", async () => {
    const owner = createUser(await startTestServer());
    const centroid = await owner.read('/zip-codes/50010');

    const facility = await createFacility(owner, { zip: '50010' });

    expect([facility.latExact, facility.lngExact]).toEqual([centroid.lat, centroid.lng]);
    expect(getDistanceMiles(centroid, getPublicPoint(facility))).toBeLessThan(5);
  });

  it('draws separately for each user', async () => {
    const server = await startTestServer();

    const first = await createFacility(createUser(server));
    const second = await createFacility(createUser(server));

    expect(getPublicPoint(first)).not.toEqual(getPublicPoint(second));
  });

  it('reuses the point when a listing is deleted and another is posted', async () => {
    const user = createUser(await startTestServer());
    const facility = await createFacility(user);
    await user.delete(`/facilities/${facility.id}`).expect(204);

    const wantedPost = await createWantedPost(user);

    expect(getPublicPoint(wantedPost)).toEqual(getPublicPoint(facility));
  });

  it('reuses the point when the ZIP is changed and changed back', async () => {
    const owner = createUser(await startTestServer());
    const facility = await createFacility(owner, { zip: '50010' });
    await owner.patch(`/facilities/${facility.id}`, { zip: '28349' }).expect(200);

    const { body } = await owner.patch(`/facilities/${facility.id}`, { zip: '50010' });

    expect(getPublicPoint(body)).toEqual(getPublicPoint(facility));
  });

  it('moves the point with the ZIP', async () => {
    const owner = createUser(await startTestServer());
    const facility = await createFacility(owner, { zip: '50010' });

    const { body } = await owner.patch(`/facilities/${facility.id}`, { zip: '28349' });

    const centroid = await owner.read('/zip-codes/28349');
    expect(getDistanceMiles(centroid, getPublicPoint(body))).toBeLessThan(5);
  });

  it('names the area of the public point where it crosses a state line', async () => {
    const server = await startTestServer();
    const owners = Array.from({ length: 10 }, () => createUser(server));

    for (const owner of owners) {
      const facility = await createFacility(owner, { zip: '51510' });

      const nearestZipCode = await owner.read('/nearest-zip-code', getPublicPoint(facility));
      expect(facility.areaName).toBe(nearestZipCode.areaName);
    }
  });
});
