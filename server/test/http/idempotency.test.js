import { describe, expect, it } from 'vitest';
import { deleteExpiredIdempotencyKeys } from '../../src/http/idempotency.js';
import { DAY_MS } from '../../src/time.js';
import {
  buildFacilityFields,
  buildProfileFields,
  buildWantedPostFields,
  createUser,
  createUserWithoutProfile,
  signInUser,
} from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

const postWithKey = (user, path, body) => user.post(path, body).set('Idempotency-Key', 'key-1');
const postFacility = (user, fields) =>
  postWithKey(user, '/facilities', buildFacilityFields(fields));

describe('Idempotency-Key', () => {
  it.each([
    ['/facilities', buildFacilityFields()],
    ['/wanted-posts', buildWantedPostFields()],
  ])('makes one record for simultaneous requests to %s', async (path, fields) => {
    const user = createUser(await startTestServer());

    const responses = await Promise.all([1, 2].map(() => postWithKey(user, path, fields)));

    const { items } = await user.read(path);
    expect(items).toHaveLength(1);
    expect(responses.map(({ body }) => body.id)).toEqual([items[0].id, items[0].id]);
  });

  it('applies the fields of an edited retry to the first record', async () => {
    const owner = createUser(await startTestServer());
    const first = await postFacility(owner, { capacityHead: 2400 });

    const retry = await postFacility(owner, { capacityHead: 1200 });

    expect(retry.body).toMatchObject({ id: first.body.id, capacityHead: 1200 });
  });

  it('does not use up the key on a refused request', async () => {
    const owner = createUser(await startTestServer());
    await postFacility(owner, { zip: '00000' }).expect(400);

    expect((await postFacility(owner)).status).toBe(201);
  });

  it('scopes a key to its user', async () => {
    const server = await startTestServer();
    await postFacility(createUser(server)).expect(201);
    const otherOwner = createUser(server);

    expect((await postFacility(otherOwner)).body.ownerId).toBe(otherOwner.id);
  });

  it('scopes a key to its operation', async () => {
    const user = createUser(await startTestServer());
    await postFacility(user).expect(201);

    expect((await postWithKey(user, '/wanted-posts', buildWantedPostFields())).status).toBe(201);
  });

  it('accepts a repeated application', async () => {
    const user = createUserWithoutProfile(await startTestServer());
    await postWithKey(user, '/profile', buildProfileFields()).expect(201);

    expect((await postWithKey(user, '/profile', buildProfileFields())).status).toBe(201);
  });

  it.each([
    [6, 1],
    [7, 2],
  ])('after %i days, a repeat leaves %i records', async (dayCount, expectedCount) => {
    const server = await startTestServer();
    const owner = createUser(server);
    await postFacility(owner).expect(201);
    server.clock.advance(dayCount * DAY_MS);
    deleteExpiredIdempotencyKeys(server.context);
    const laterOwner = signInUser(server, owner);

    await postFacility(laterOwner).expect(201);

    expect((await laterOwner.read('/facilities')).items).toHaveLength(expectedCount);
  });
});
