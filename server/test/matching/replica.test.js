import { describe, expect, it, onTestFinished } from 'vitest';
import { createMarketReplica } from '../../src/matching/replica/market-replica.js';
import { listListingChanges } from '../../src/matching/replica/queries.js';
import { TODAY } from '../support/test-server.js';
import { IOWA_BOUNDS, startMarket } from './market.js';

describe('a search after a write', () => {
  it('finds a facility created since the previous search', async () => {
    const { addFacility, search } = await startMarket();
    await search();

    await addFacility();

    expect((await search()).exactMatchCount).toBe(1);
  });

  it.each([
    ['hidden', (owner, id) => owner.patch(`/facilities/${id}`, { hidden: true })],
    ['reserved', (owner, id) => owner.patch(`/facilities/${id}`, { status: 'reserved' })],
    ['resized', (owner, id) => owner.patch(`/facilities/${id}`, { capacityHead: 600 })],
    ['moved', (owner, id) => owner.patch(`/facilities/${id}`, { zip: '28349' })],
    ['deleted', (owner, id) => owner.delete(`/facilities/${id}`)],
    ['left with a pending owner', (owner) => owner.patch('/profile', { realName: 'Other Name' })],
  ])('drops a facility that was %s', async (_title, change) => {
    const { owner, addFacility, search } = await startMarket();
    const { id } = await addFacility();
    await search();

    await change(owner, id);

    expect((await search()).exactMatchCount).toBe(0);
  });

  it('finds a facility that was shown again', async () => {
    const { owner, addFacility, search } = await startMarket();
    const { id } = await addFacility({ hidden: true });
    await search();

    await owner.patch(`/facilities/${id}`, { hidden: false }).expect(200);

    expect((await search()).exactMatchCount).toBe(1);
  });

  it('gives simultaneous searches every facility of a backlog of several batches', async () => {
    const { server, addFacility, search } = await startMarket();
    const { id } = await addFacility();
    const copiedColumns = `author_id, label, zip, lat_exact, lng_exact, lat_public, lng_public,
      area_name, state, capacity_head, barn_type, available_from, confirmed_at, updated_at`;
    server.context.database.run(
      `WITH RECURSIVE copies (number) AS (SELECT 1 UNION SELECT number + 1 FROM copies LIMIT 2499)
       INSERT INTO facilities (id, ${copiedColumns})
       SELECT id || number, ${copiedColumns} FROM facilities, copies WHERE id = @id`,
      { id },
    );

    const results = await Promise.all([search(), search(), search(), search()]);

    expect(results.map(({ exactMatchCount }) => exactMatchCount)).toEqual([2500, 2500, 2500, 2500]);
  });
});

describe('the change log', () => {
  it('keeps one change for a listing however often it is edited', async () => {
    const { server, owner, addFacility } = await startMarket();
    const { id } = await addFacility();

    await owner.patch(`/facilities/${id}`, { capacityHead: 600 }).expect(200);

    expect(listListingChanges(server.context.database, 0, 10)).toMatchObject([
      { listing: { id, capacityHead: 600 } },
    ]);
  });
});

describe('the search worker', () => {
  it('is replaced and refilled after an aborted query', async () => {
    const { server, addFacility } = await startMarket();
    const { id } = await addFacility();
    const replica = createMarketReplica(server.context.database);
    onTestFinished(replica.close);
    const viewport = {
      listingType: 'facility',
      criteria: {},
      today: TODAY,
      bounds: IOWA_BOUNDS,
      zoom: 9,
    };
    await replica.runQuery('listClusters', viewport);

    const controller = new AbortController();
    const abortedQuery = replica.runQuery('listClusters', viewport, controller.signal);
    controller.abort();
    await expect(abortedQuery).rejects.toThrow(/aborted/);

    expect(await replica.runQuery('listClusters', viewport)).toMatchObject([{ listing: { id } }]);
  });
});
