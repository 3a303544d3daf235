import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../src/http/pagination.js';
import { createFacility, createUser } from '../support/factories.js';
import { getIds, listAll, startMarket } from './market.js';

function listFits(owner, facility) {
  return listAll(owner, `/facilities/${facility.id}/wanted-fits`);
}

describe('GET /facilities/{id}/wanted-fits', () => {
  it('lists exact fits before nearer partial fits', async () => {
    const { owner, addFacility, addWantedPost } = await startMarket();
    const facility = await addFacility({ capacityHead: 2400 });
    const partial = await addWantedPost({ headCount: 4800, milesNorth: 1 });
    const exact = await addWantedPost({ headCount: 2400, milesNorth: 31 });
    await addWantedPost({ headCount: 1200 });

    expect(await listFits(owner, facility)).toMatchObject([
      { id: exact.id, fit: 'exact', distanceMiles: 30 },
      { id: partial.id, fit: 'partial', distanceMiles: 0 },
    ]);
  });

  it("uses each post's own radius", async () => {
    const { owner, addFacility, addWantedPost } = await startMarket();
    const facility = await addFacility();
    const reaching = await addWantedPost({ milesNorth: 304, radiusMiles: 300 });
    await addWantedPost({ milesNorth: 31, radiusMiles: 25 });

    expect(getIds(await listFits(owner, facility))).toEqual([reaching.id]);
  });

  it('follows an edit of a post', async () => {
    const { owner, producer, addFacility, addWantedPost } = await startMarket();
    const facility = await addFacility();
    const { id } = await addWantedPost();
    await listFits(owner, facility);

    await producer.patch(`/wanted-posts/${id}`, { biosecurity: ['shower-in'] }).expect(200);

    expect(await listFits(owner, facility)).toEqual([]);
  });

  it('pages from exact into partial fits without a gap or a repeat', async () => {
    const { owner, addFacility, addWantedPost, addSeveral } = await startMarket();
    const facility = await addFacility();
    const partial = await addSeveral(PAGE_SIZE, () => addWantedPost({ headCount: 4800 }));
    const exact = await addSeveral(PAGE_SIZE + 5, (milesNorth) => addWantedPost({ milesNorth }));

    expect(getIds(await listFits(owner, facility))).toEqual(getIds([...exact, ...partial]));
  });

  it("returns 404 for another owner's facility", async () => {
    const { server, addFacility } = await startMarket();
    const { id } = await addFacility();

    const { body } = await createUser(server).get(`/facilities/${id}/wanted-fits`).expect(404);

    expect(body.error.code).toBe('not_found');
  });
});

describe('GET /wanted-posts/{id}/facility-fits', () => {
  it('lists the own facilities that fit, exact fits first, with their labels', async () => {
    const { owner, addFacility, addWantedPost } = await startMarket();
    await addFacility({ label: 'Small barn', capacityHead: 1200 });
    await addFacility({ label: 'Home barn', capacityHead: 2400 });
    await addFacility({ label: 'Large barn', capacityHead: 4800 });
    const { id } = await addWantedPost({ headCount: 2400 });

    expect(await listAll(owner, `/wanted-posts/${id}/facility-fits`)).toMatchObject([
      { label: 'Home barn', fit: 'exact' },
      { label: 'Small barn', fit: 'partial' },
    ]);
  });

  it("leaves out other owners' facilities and unavailable ones", async () => {
    const { server, owner, addFacility, addWantedPost } = await startMarket();
    await createFacility(createUser(server));
    await addFacility({ status: 'reserved' });
    const { id } = await addWantedPost();

    expect(await listAll(owner, `/wanted-posts/${id}/facility-fits`)).toEqual([]);
  });

  it('pages from exact into partial fits without a gap or a repeat', async () => {
    const { owner, addFacility, addWantedPost, addSeveral } = await startMarket();
    const partial = await addSeveral(5, () => addFacility({ capacityHead: 1200 }));
    const exact = await addSeveral(PAGE_SIZE + 5, () => addFacility());
    const { id } = await addWantedPost();

    const items = await listAll(owner, `/wanted-posts/${id}/facility-fits`);

    expect(getIds(items)).toEqual(getIds([...exact, ...partial]));
  });

  it('returns 404 for a hidden post', async () => {
    const { owner, addWantedPost } = await startMarket();
    const { id } = await addWantedPost({ hidden: true });

    const { body } = await owner.get(`/wanted-posts/${id}/facility-fits`).expect(404);

    expect(body.error.code).toBe('not_found');
  });
});

describe('GET /wanted-fit-counts', () => {
  it('counts by facility, and a post that fits several facilities once in the total', async () => {
    const { owner, addFacility, addWantedPost } = await startMarket();
    const large = await addFacility({ capacityHead: 2400 });
    const small = await addFacility({ capacityHead: 1200 });
    await addWantedPost({ headCount: 2400 });
    await addWantedPost({ headCount: 1200 });

    const { body } = await owner.get('/wanted-fit-counts').expect(200);

    expect(body).toEqual({
      wantedPostCount: 2,
      countsByFacilityId: { [large.id]: 1, [small.id]: 2 },
    });
  });

  it('leaves out a facility that is not available', async () => {
    const { owner, addFacility, addWantedPost } = await startMarket();
    await addFacility({ status: 'under_contract' });
    await addWantedPost();

    const { body } = await owner.get('/wanted-fit-counts').expect(200);

    expect(body).toEqual({ wantedPostCount: 0, countsByFacilityId: {} });
  });
});
