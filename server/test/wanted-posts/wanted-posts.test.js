import { describe, expect, it } from 'vitest';
import { buildWantedPostFields, createUser, createWantedPost } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

describe('Wanted posts', () => {
  it('stores every field as an open post', async () => {
    const producer = createUser(await startTestServer());
    const fields = { biosecurity: ['shower-in'], barnTypes: ['finisher'], notes: 'PRRS negative' };

    const wantedPost = await createWantedPost(producer, fields);

    expect(wantedPost).toMatchObject({ ...buildWantedPostFields(fields), status: 'open' });
  });

  it('ends on the last day of the last week', async () => {
    const producer = createUser(await startTestServer());
    const { id } = await createWantedPost(producer, { startDate: '2030-04-08' });

    const { body } = await producer.patch(`/wanted-posts/${id}`, { durationWeeks: 2 });

    expect(body.endDate).toBe('2030-04-21');
  });

  it.each([
    ['headCount', 0],
    ['headCount', 100_001],
    ['entryWeightLb', 4],
    ['targetWeightLb', 401],
    ['targetWeightLb', 50],
    ['durationWeeks', 0],
    ['durationWeeks', 105],
    ['radiusMiles', 4],
    ['radiusMiles', 301],
    ['startDate', '2030-02-28'],
  ])('names the field when %s is %j', async (field, value) => {
    const producer = createUser(await startTestServer());

    const fields = buildWantedPostFields({ entryWeightLb: 50, [field]: value });
    const response = await producer.post('/wanted-posts', fields);

    expect(response).toBeApiError(400, 'validation_failed', { field });
  });

  it('refuses an entry weight above the stored target', async () => {
    const producer = createUser(await startTestServer());
    const { id } = await createWantedPost(producer, { targetWeightLb: 280 });

    const response = await producer.patch(`/wanted-posts/${id}`, { entryWeightLb: 300 });

    expect(response).toBeApiError(400, 'validation_failed', { reason: 'weight_order' });
  });

  it('checks verification before validation', async () => {
    const user = createUser(await startTestServer(), { verification: 'pending' });

    expect(await user.post('/wanted-posts', {})).toBeApiError(403, 'verification_required');
  });
});
