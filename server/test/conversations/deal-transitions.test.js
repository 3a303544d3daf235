import { describe, expect, it } from 'vitest';
import {
  advanceDeal,
  getConversation,
  listMessages,
  requestDealStatus,
  setUpFacilityThread,
  startConversation,
} from '../support/conversations.js';
import { createFacility, createUser } from '../support/factories.js';
import { connectSocket } from '../support/socket-client.js';

const DEAL_STATUSES = ['open', 'reserved', 'under_contract', 'closed', 'cancelled'];

/** Each state, the steps that reach it, and what each participant may set in it. */
const STATES = [
  {
    state: 'open',
    steps: ['owner'],
    owner: ['reserved', 'under_contract', 'cancelled'],
    producer: ['reserved', 'cancelled'],
  },
  {
    state: 'reserved without a reservation',
    steps: ['producer', 'reserved'],
    owner: ['reserved', 'under_contract', 'cancelled'],
    producer: ['cancelled'],
  },
  {
    state: 'reserved with a reservation',
    steps: ['owner', 'reserved'],
    owner: ['under_contract', 'cancelled'],
    producer: ['cancelled'],
  },
  {
    state: 'under_contract',
    steps: ['owner', 'under_contract'],
    owner: ['closed', 'cancelled'],
    producer: ['closed', 'cancelled'],
  },
  { state: 'closed', steps: ['owner', 'under_contract', 'closed'], owner: [], producer: [] },
  { state: 'cancelled', steps: ['owner', 'cancelled'], owner: [], producer: [] },
];

describe.each(STATES)('a facility deal that is $state', (row) => {
  const [stepActor, ...stepStatuses] = row.steps;

  async function createDeal(users) {
    const facility = await createFacility(users.owner);
    const conversation = await startConversation(users.producer, 'facility', facility);
    return advanceDeal(users[stepActor], conversation, ...stepStatuses);
  }

  it.each(['owner', 'producer'])('offers the %s only the allowed statuses', async (actor) => {
    const users = await setUpFacilityThread();
    const deal = await createDeal(users);

    expect((await getConversation(users[actor], deal)).allowedDealStatuses).toEqual(row[actor]);
  });

  it.each(['owner', 'producer'])('returns 409 when the %s sets any other', async (actor) => {
    const users = await setUpFacilityThread();

    const outcomes = [];
    for (const status of DEAL_STATUSES) {
      const deal = await createDeal(users);
      const { body } = await requestDealStatus(users[actor], deal, status, deal.dealStatus);
      outcomes.push(body.error?.code ?? body.dealStatus);
    }

    expect(outcomes).toEqual(
      DEAL_STATUSES.map((status) => (row[actor].includes(status) ? status : 'invalid_transition')),
    );
  });
});

describe('a transition', () => {
  it('posts a status message', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();

    await advanceDeal(owner, conversation, 'under_contract');

    const [message] = await listMessages(producer, conversation);
    const expected = { kind: 'status', dealStatus: 'under_contract', senderId: owner.id };
    expect(message).toMatchObject(expected);
  });

  it('emits status:change to both participants, each with their own view', async () => {
    const { server, owner, producer, conversation } = await setUpFacilityThread();
    const ownerClient = await connectSocket(server, owner);
    const producerClient = await connectSocket(server, producer);

    await advanceDeal(producer, conversation, 'reserved');

    expect(await ownerClient.listPayloads('status:change')).toEqual([
      { conversation: await getConversation(owner, conversation) },
    ]);
    expect(await producerClient.listPayloads('status:change')).toEqual([
      { conversation: await getConversation(producer, conversation) },
    ]);
  });

  it('returns 409 and changes nothing for a stale expectedStatus', async () => {
    const { owner, producer, conversation } = await setUpFacilityThread();
    const contract = await advanceDeal(owner, conversation, 'under_contract');

    const response = await requestDealStatus(producer, conversation, 'cancelled', 'open');

    expect(response).toBeApiError(409, 'stale_deal_status');
    expect(await getConversation(owner, conversation)).toEqual(contract);
  });

  it('lets exactly one of two simultaneous contracts on a facility win', async () => {
    const { server, owner, facility, conversation } = await setUpFacilityThread();
    const otherThread = await startConversation(createUser(server), 'facility', facility);

    const responses = await Promise.all(
      [conversation, otherThread].map((thread) =>
        requestDealStatus(owner, thread, 'under_contract', 'open'),
      ),
    );

    const outcomes = responses.map(({ body }) => body.error?.code ?? body.dealStatus);
    expect(outcomes.sort()).toEqual(['listing_under_contract', 'under_contract']);
  });

  it('does not offer a contract while another thread holds one', async () => {
    const { server, owner, facility, conversation } = await setUpFacilityThread();
    const otherThread = await startConversation(createUser(server), 'facility', facility);

    await advanceDeal(owner, conversation, 'under_contract');

    const { allowedDealStatuses } = await getConversation(owner, otherThread);
    expect(allowedDealStatuses).toEqual(['reserved', 'cancelled']);
  });

  it.each([
    ['closed', 1],
    ['cancelled', 0],
  ])('counts a %s contract as %i closed deals for both', async (status, expectedCount) => {
    const { owner, producer, facility, conversation } = await setUpFacilityThread();

    const { otherMember } = await advanceDeal(owner, conversation, 'under_contract', status);

    expect(otherMember.closedDealCount).toBe(expectedCount);
    expect((await producer.read(`/facilities/${facility.id}`)).owner).toMatchObject({
      closedDealCount: expectedCount,
      memberSince: '2030-03',
    });
  });
});
