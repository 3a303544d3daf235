import { describe, expect, it } from 'vitest';
import { buildSavedSearchFields, createSavedSearch, createUser } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

describe('saved searches', () => {
  it('lists a search for its author only', async () => {
    const server = await startTestServer();
    const producer = createUser(server);
    const criteria = { startDate: '2030-04-08', endDate: '2030-08-04', barnTypes: ['finisher'] };

    await createSavedSearch(producer, criteria);

    const { items } = await producer.read('/saved-searches');
    expect(items).toMatchObject([buildSavedSearchFields(criteria)]);
    expect((await createUser(server).read('/saved-searches')).items).toEqual([]);
  });

  it('returns the first record for the same criteria in another order', async () => {
    const producer = createUser(await startTestServer());
    const first = await createSavedSearch(producer, { biosecurity: ['shower-in', 'pqa-plus'] });

    const second = await createSavedSearch(producer, { biosecurity: ['pqa-plus', 'shower-in'] });

    expect(second.id).toBe(first.id);
  });

  it.each([
    [{ startDate: '2030-02-01' }, 'date_in_past'],
    [{ startDate: '2030-04-02', endDate: '2030-04-01' }, 'date_order'],
  ])('refuses %j as %s', async (dates, reason) => {
    const producer = createUser(await startTestServer());

    const response = await producer.post('/saved-searches', buildSavedSearchFields(dates));

    expect(response).toBeApiError(400, 'validation_failed', { reason });
  });

  it('deletes a search', async () => {
    const producer = createUser(await startTestServer());
    const { id } = await createSavedSearch(producer);

    await producer.delete(`/saved-searches/${id}`).expect(204);

    expect((await producer.read('/saved-searches')).items).toEqual([]);
  });

  it("returns 404 for deleting another user's search", async () => {
    const server = await startTestServer();
    const { id } = await createSavedSearch(createUser(server));

    expect(await createUser(server).delete(`/saved-searches/${id}`)).toBeApiError(404, 'not_found');
  });
});
