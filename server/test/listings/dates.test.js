import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { addDaysToDate, countDaysBetween, DAY_MS } from '../../src/time.js';
import {
  buildFacilityFields,
  createFacility,
  createUser,
  createWantedPost,
  signInUser,
} from '../support/factories.js';
import { START_TIME, startTestServer } from '../support/test-server.js';

describe.each(['Pacific/Honolulu', 'America/Chicago', 'UTC'])('a server in %s', (timeZone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  it('returns dates as they were sent', async () => {
    const owner = createUser(await startTestServer());
    const dates = { availableFrom: '2030-03-10', availableUntil: '2030-12-31' };

    expect(await createFacility(owner, dates)).toMatchObject(dates);
  });

  it('ends a post on the same day across a daylight saving change', async () => {
    const producer = createUser(await startTestServer());

    const post = await createWantedPost(producer, { startDate: '2030-10-28', durationWeeks: 1 });

    expect(post.endDate).toBe('2030-11-03');
  });

  it('adds and counts calendar days across a daylight saving change', () => {
    expect(addDaysToDate('2030-03-09', 2)).toBe('2030-03-11');
    expect(countDaysBetween('2030-03-09', '2030-03-11')).toBe(2);
  });

  it.each([
    ['2030-03-02T09:59:59Z', 201],
    ['2030-03-02T10:00:00Z', 400],
  ])('at %s, around midnight in Honolulu, returns %i for March 1', async (instant, expected) => {
    const server = await startTestServer();
    server.clock.advance(Date.parse(instant) - START_TIME);

    const fields = buildFacilityFields({ availableFrom: '2030-03-01' });

    expect((await createUser(server).post('/facilities', fields)).status).toBe(expected);
  });
});

describe('a listing whose date has passed', () => {
  async function changeOldFacility(changes) {
    const server = await startTestServer();
    const owner = createUser(server);
    const { id } = await createFacility(owner, { availableFrom: '2030-04-01' });
    server.clock.advance(90 * DAY_MS);
    return signInUser(server, owner).patch(`/facilities/${id}`, changes);
  }

  it('accepts a change that repeats the date', async () => {
    const response = await changeOldFacility({ availableFrom: '2030-04-01', capacityHead: 1200 });

    expect(response.status).toBe(200);
  });

  it.each(['availableFrom', 'availableUntil'])('refuses another past %s', async (field) => {
    const response = await changeOldFacility({ [field]: '2030-04-02' });

    expect(response).toBeApiError(400, 'validation_failed', { field, reason: 'date_in_past' });
  });
});
