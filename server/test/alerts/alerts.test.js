import { describe, expect, it } from 'vitest';
import { runAlertJobs } from '../../src/alerts/jobs.js';
import { advanceDeal, setUpFacilityThread } from '../support/conversations.js';
import {
  createFacility,
  createSavedSearch,
  createUser,
  createWantedPost,
} from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';
import { startTestServer } from '../support/test-server.js';

async function listAlerts(server, user) {
  await runAlertJobs(server.context);
  return (await user.readPages('/alerts')).flat();
}

async function setUpSearch(criteria) {
  const server = await startTestServer();
  const [producer, owner] = [createUser(server), createUser(server)];
  return { server, producer, owner, search: await createSavedSearch(producer, criteria) };
}

/** The producer's saved search has one alert, for `facility`. */
async function setUpAlert() {
  const market = await setUpSearch();
  const facility = await createFacility(market.owner);
  await runAlertJobs(market.server.context);
  return { ...market, facilityPath: `/facilities/${facility.id}` };
}

describe('alerts for a saved search', () => {
  it('emits and lists an alert when a new facility fits', async () => {
    const { server, producer, owner, search } = await setUpSearch();
    const client = await connectSocket(server, producer);

    const { id } = await createFacility(owner);

    const alerts = await listAlerts(server, producer);
    expect(alerts).toMatchObject([{ facility: { id }, savedSearch: search, isRead: false }]);
    expect(await client.listPayloads('alert:new')).toEqual([{ alert: alerts[0] }]);
  });

  it.each([
    [{ tolerancePercent: 13 }, { capacityHead: 2712 }, 1],
    [{ tolerancePercent: 13 }, { capacityHead: 2713 }, 0],
    [{ radiusMiles: 50 }, { zip: '51250' }, 0],
    [{ radiusMiles: 300 }, { zip: '56001' }, 1],
    [{ biosecurity: ['shower-in'] }, {}, 0],
    [{ barnTypes: ['nursery'] }, {}, 0],
    [{ startDate: '2030-03-31' }, { availableFrom: '2030-04-01' }, 0],
    [{}, { hidden: true }, 0],
    [{}, { status: 'reserved' }, 0],
  ])('for the search %j and the facility %j makes %i', async (criteria, fields, expectedCount) => {
    const { server, producer, owner } = await setUpSearch(criteria);

    await createFacility(owner, fields);

    expect(await listAlerts(server, producer)).toHaveLength(expectedCount);
  });

  it.each([
    [{ hidden: true }, { hidden: false }],
    [{ status: 'under_contract' }, { status: 'available' }],
    [{ capacityHead: 100 }, { capacityHead: 2400 }],
  ])('alerts when a facility changes from %j to %j', async (fields, changes) => {
    const { server, producer, owner } = await setUpSearch();
    const { id } = await createFacility(owner, fields);
    await runAlertJobs(server.context);

    await owner.patch(`/facilities/${id}`, changes).expect(200);

    expect(await listAlerts(server, producer)).toHaveLength(1);
  });

  it('alerts when a contract ends', async () => {
    const { server, owner, conversation } = await setUpFacilityThread();
    await advanceDeal(owner, conversation, 'under_contract');
    await runAlertJobs(server.context);
    const searcher = createUser(server);
    await createSavedSearch(searcher);

    await advanceDeal(owner, conversation, 'cancelled');

    expect(await listAlerts(server, searcher)).toHaveLength(1);
  });

  it('alerts once for each pair', async () => {
    const { server, producer, owner, facilityPath } = await setUpAlert();

    await owner.patch(facilityPath, { hidden: true }).expect(200);
    await owner.patch(facilityPath, { hidden: false }).expect(200);

    expect(await listAlerts(server, producer)).toHaveLength(1);
  });

  it('alerts every search when there are more than one batch holds', async () => {
    const { server, producer, owner } = await setUpSearch({ headCount: 2400 });
    for (let headCount = 2401; headCount < 2460; headCount += 1) {
      await createSavedSearch(producer, { headCount });
    }

    await createFacility(owner);

    expect(await listAlerts(server, producer)).toHaveLength(60);
  });

  it("does not alert for the searcher's own facility", async () => {
    const { server, producer } = await setUpSearch();

    await createFacility(producer);

    expect(await listAlerts(server, producer)).toEqual([]);
  });

  it('does not alert for a blocked member', async () => {
    const { server, producer, owner } = await setUpSearch();
    await producer.put(`/blocks/${owner.id}`).expect(204);

    await createFacility(owner);

    expect(await listAlerts(server, producer)).toEqual([]);
  });

  it.each([{ realName: 'Sample Renamed' }, { roles: ['owner'] }])(
    'emits nothing to a searcher who lost access through the change %j',
    async (changes) => {
      const { server, producer, owner } = await setUpSearch();
      await producer.patch('/profile', changes).expect(200);
      const client = await connectSocket(server, producer);

      await createFacility(owner);
      await runAlertJobs(server.context);

      expect(await client.listEvents()).toEqual([]);
    },
  );

  it('does not alert when facilityAlerts is off', async () => {
    const { server, producer, owner } = await setUpSearch();
    await producer.patch('/profile', { notificationSettings: { facilityAlerts: false } });

    await createFacility(owner);

    expect(await listAlerts(server, producer)).toEqual([]);
  });
});

describe('alerts for a Wanted post', () => {
  it.each([
    ['open', 1],
    ['closed', 0],
  ])('gives the producer of a post that is %s %i alerts', async (status, expectedCount) => {
    const server = await startTestServer();
    const producer = createUser(server);
    await createWantedPost(producer, { status });

    await createFacility(createUser(server));

    expect(await listAlerts(server, producer)).toHaveLength(expectedCount);
  });

  it.each([
    [{ headCount: 2400 }, {}, 1],
    [{ headCount: 4800 }, {}, 1],
    [{ headCount: 1000 }, {}, 0],
    [{ hidden: true }, {}, 0],
    [{}, { wantedPostAlerts: false }, 0],
  ])(
    'for the post %j gives an owner with the settings %j %i alerts',
    async (fields, notificationSettings, expectedCount) => {
      const server = await startTestServer();
      const owner = createUser(server, { notificationSettings });
      await createFacility(owner, { capacityHead: 2400 });

      await createWantedPost(createUser(server), fields);

      expect(await listAlerts(server, owner)).toHaveLength(expectedCount);
    },
  );
});

describe('the alert list', () => {
  it('omits a facility that was hidden since', async () => {
    const { server, producer, owner, facilityPath } = await setUpAlert();

    await owner.patch(facilityPath, { hidden: true }).expect(200);

    expect(await listAlerts(server, producer)).toEqual([]);
  });

  it('omits facilities after the producer role is dropped', async () => {
    const { server, producer } = await setUpAlert();

    await producer.patch('/profile', { roles: ['owner'] }).expect(200);

    expect(await listAlerts(server, producer)).toEqual([]);
  });

  it('keeps a later alert unread when the earlier ones are marked read', async () => {
    const { server, producer, owner } = await setUpAlert();
    const createdUntil = server.clock.now();
    server.clock.advance(1);
    await createFacility(owner);
    await runAlertJobs(server.context);

    await producer.post('/alerts/read', { createdUntil }).expect(204);

    expect((await producer.read('/unread-counts')).alertCount).toBe(1);
  });
});
