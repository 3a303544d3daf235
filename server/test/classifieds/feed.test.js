import fc from 'fast-check';
import intersection from 'lodash-es/intersection.js';
import { describe, expect, it } from 'vitest';
import { listCircleCells, listPointCells } from '../../src/classifieds/grid.js';
import { createClassified as storeClassified } from '../../src/classifieds/service.js';
import { getDistanceMiles, getPublicPoint, offsetPoint } from '../../src/geo/distance.js';
import { getZipCode } from '../../src/geo/zip-codes.js';
import { PAGE_SIZE } from '../../src/http/pagination.js';
import { createUser } from '../support/factories.js';
import { buildClassifiedFields, createClassified } from '../support/market-factories.js';
import { startTestServer } from '../support/test-server.js';

async function startFeed(...fieldSets) {
  const server = await startTestServer();
  const seller = createUser(server);
  const classifieds = [];
  for (const fields of fieldSets) classifieds.push(await createClassified(seller, fields));
  return { server, seller, classifieds, buyer: createUser(server) };
}

async function listTitles(user, query) {
  const response = await user.get('/classifieds', query).expect(200);
  return response.body.items.map(({ title }) => title);
}

describe('GET /classifieds', () => {
  it('lists the newest first', async () => {
    const { buyer } = await startFeed({ title: 'First' }, { title: 'Second' });

    expect(await listTitles(buyer)).toEqual(['Second', 'First']);
  });

  it('filters by category', async () => {
    const { buyer } = await startFeed({ title: 'Feed bin' }, { title: 'Corn', category: 'feed' });

    expect(await listTitles(buyer, { category: 'feed' })).toEqual(['Corn']);
  });

  it('measures the radius from the zip parameter', async () => {
    const { buyer } = await startFeed({ title: 'Iowa' }, { title: 'Carolina', zip: '28349' });

    expect(await listTitles(buyer, { zip: '28328', radiusMiles: 50 })).toEqual(['Carolina']);
  });

  it('includes a public point up to 5 miles beyond the radius, and no farther', async () => {
    const { server, buyer, classifieds } = await startFeed({ zip: '50595' });
    const home = getZipCode(server.context.database, buyer.homeZip);
    const radiusMiles = Math.ceil(getDistanceMiles(home, getPublicPoint(classifieds[0])) - 5);

    expect(await listTitles(buyer, { radiusMiles })).toHaveLength(1);
    expect(await listTitles(buyer, { radiusMiles: radiusMiles - 1 })).toEqual([]);
  });

  it.each(['GATE', 'gates', 'galv', 'hinges', 'hinges gate', ' "gate* (', '8-ft'])(
    'finds a classified by the text %j',
    async (text) => {
      const gate = { title: 'Galvanized gate, 8 ft', body: 'With hinges' };
      const { buyer } = await startFeed(gate, { title: 'Bulk bin', body: 'Six tons' });

      expect(await listTitles(buyer, { text })).toEqual([gate.title]);
    },
  );

  it('accepts a letter that the index treats as a separator', async () => {
    const { buyer } = await startFeed({ title: 'Gate' });

    expect(await listTitles(buyer, { text: 'a\u19b0b' })).toEqual([]);
  });

  it('requires every word of the text', async () => {
    const { buyer } = await startFeed({ title: 'Gate' }, { title: 'Bin' });

    expect(await listTitles(buyer, { text: 'gate OR bin' })).toEqual([]);
  });

  it('searches the edited title and not the old one', async () => {
    const { seller, buyer, classifieds } = await startFeed({ title: 'Gate' });

    await seller.patch(`/classifieds/${classifieds[0].id}`, { title: 'Bin' }).expect(200);

    expect(await listTitles(buyer, { text: 'gate' })).toEqual([]);
    expect(await listTitles(buyer, { text: 'bin' })).toEqual(['Bin']);
  });

  it.each([{}, { radiusMiles: 50, text: 'lot' }])('continues %j at the cursor', async (query) => {
    const { server, seller, buyer } = await startFeed();
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      storeClassified(server.context, seller, buildClassifiedFields({ title: `Lot ${index}` }));
    }

    const { nextCursor } = (await buyer.get('/classifieds', query)).body;

    expect(await listTitles(buyer, { ...query, cursor: nextCursor })).toEqual(['Lot 0']);
  });

  it("lists only the caller's classifieds in the own scope", async () => {
    const { buyer } = await startFeed({ title: 'Theirs' });
    await createClassified(buyer, { title: 'Mine' });

    expect(await listTitles(buyer, { scope: 'own', category: 'equipment' })).toEqual(['Mine']);
  });

  it('omits the classifieds of a seller who is pending again', async () => {
    const { seller, buyer } = await startFeed({});

    await seller.patch('/profile', { realName: 'Sample Renamed' }).expect(200);

    expect(await listTitles(buyer)).toEqual([]);
  });

  it('returns verification_required to a pending account', async () => {
    const { server } = await startFeed();

    const response = await createUser(server, { verification: 'pending' }).get('/classifieds');

    expect(response.body.error.code).toBe('verification_required');
  });
});

describe('listCircleCells', () => {
  it('covers every point of the circle', () => {
    const between = (min, max) => fc.double({ min, max, noNaN: true });
    const circle = fc.record({
      center: fc.record({ lat: between(18, 71), lng: between(-165, -65) }),
      radiusMiles: fc.integer({ min: 10, max: 305 }),
    });

    fc.assert(
      fc.property(circle, between(0, 2 * Math.PI), ({ center, radiusMiles }, bearingRadians) => {
        const point = offsetPoint(center, bearingRadians, radiusMiles - 0.001);
        const cells = intersection(listCircleCells(center, radiusMiles), listPointCells(point));
        expect(cells).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});
