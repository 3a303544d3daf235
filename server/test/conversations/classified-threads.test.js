import { describe, expect, it } from 'vitest';
import {
  getConversation,
  requestConversation,
  requestDealStatus,
  startConversation,
} from '../support/conversations.js';
import { createUser } from '../support/factories.js';
import { createClassified } from '../support/market-factories.js';
import { startTestServer } from '../support/test-server.js';

const WITHOUT_CONSENT = { shareIdentity: false };

async function setUpClassifiedThread() {
  const server = await startTestServer();
  const [seller, buyer] = [createUser(server), createUser(server)];
  const classified = await createClassified(seller);
  const conversation = await startConversation(buyer, 'classified', classified, WITHOUT_CONSENT);
  return { seller, buyer, classified, conversation };
}

describe('a thread about a classified', () => {
  it('starts with pseudonyms only', async () => {
    const { seller, conversation } = await setUpClassifiedThread();

    expect(conversation.otherIdentity).toBeNull();
    expect((await getConversation(seller, conversation)).otherIdentity).toBeNull();
  });

  it('has no deal', async () => {
    const { seller, conversation } = await setUpClassifiedThread();

    const response = await requestDealStatus(seller, conversation, 'reserved', 'open');

    expect(response).toBeApiError(409, 'invalid_transition');
  });

  it('is the active thread again after a block is lifted', async () => {
    const { seller, buyer, classified, conversation } = await setUpClassifiedThread();
    await seller.put(`/blocks/${buyer.id}`).expect(204);
    await seller.delete(`/blocks/${buyer.id}`).expect(204);

    const { body } = await requestConversation(buyer, 'classified', classified, WITHOUT_CONSENT);

    expect(body).toMatchObject({ id: conversation.id, readOnlyReason: null });
  });
});
