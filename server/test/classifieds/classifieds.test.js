import { describe, expect, it } from 'vitest';
import { getDistanceMiles, getPublicPoint } from '../../src/geo/distance.js';
import { getZipCode } from '../../src/geo/zip-codes.js';
import { createUser } from '../support/factories.js';
import {
  buildClassifiedFields,
  createClassified,
  uploadPhoto,
} from '../support/market-factories.js';
import { startTestServer } from '../support/test-server.js';

async function startMarket() {
  const server = await startTestServer();
  return { server, seller: createUser(server), buyer: createUser(server) };
}

function messageSeller(buyer, listingId) {
  const request = { listingType: 'classified', listingId, shareIdentity: false };
  return buyer.post('/conversations', request);
}

async function flagClassified(reporter, targetId) {
  const flag = { targetType: 'classified', targetId, reason: 'Misleading' };
  return (await reporter.post('/flags', flag).expect(201)).body;
}

describe('creating a classified', () => {
  it("places it within 5 miles of the ZIP code's centroid", async () => {
    const { server, seller } = await startMarket();

    const classified = await createClassified(seller);

    const centroid = getZipCode(server.context.database, '50010');
    expect(getDistanceMiles(centroid, getPublicPoint(classified))).toBeLessThan(5);
  });

  it('returns the ZIP code to the seller only', async () => {
    const { seller, buyer } = await startMarket();
    const { id } = await createClassified(seller);

    expect((await seller.get(`/classifieds/${id}`)).body.zip).toBe('50010');
    expect((await buyer.get(`/classifieds/${id}`).expect(200)).body).not.toHaveProperty('zip');
  });

  it.each(['title', 'body'])("refuses the seller's real name in %s", async (field) => {
    const { seller } = await startMarket();
    const fields = buildClassifiedFields({ [field]: `Call ${seller.realName.toUpperCase()}` });

    const response = await seller.post('/classifieds', fields).expect(400);

    expect(response.body.error).toMatchObject({ field, reason: 'contains_identity' });
  });

  it('returns zip_not_found for an unknown ZIP code', async () => {
    const { seller } = await startMarket();

    const response = await seller.post('/classifieds', buildClassifiedFields({ zip: '00000' }));

    expect(response.body.error.code).toBe('zip_not_found');
  });

  it('makes one record for a repeated Idempotency-Key', async () => {
    const { seller } = await startMarket();
    const post = () =>
      seller.post('/classifieds', buildClassifiedFields()).set('Idempotency-Key', 'key-1');

    await post().expect(201);
    await post().expect(201);

    expect((await seller.get('/classifieds')).body.items).toHaveLength(1);
  });
});

describe('changing a classified', () => {
  it('keeps the photos and the public point when the price changes', async () => {
    const { seller } = await startMarket();
    const photoUrls = [(await uploadPhoto(seller)).url, (await uploadPhoto(seller)).url];
    const classified = await createClassified(seller, { photoUrls });

    const response = await seller.patch(`/classifieds/${classified.id}`, { priceCents: 100 });

    expect(response.body).toEqual({ ...classified, photoUrls, priceCents: 100 });
  });

  it.each(['patch', 'delete'])("returns 404 to another member's %s", async (method) => {
    const { seller, buyer } = await startMarket();
    const { id } = await createClassified(seller);

    expect((await buyer[method](`/classifieds/${id}`, { priceCents: 1 })).status).toBe(404);
  });

  it('keeps a sold classified in the feed', async () => {
    const { seller, buyer } = await startMarket();
    const { id } = await createClassified(seller);

    await seller.patch(`/classifieds/${id}`, { status: 'sold' }).expect(200);

    expect((await buyer.get('/classifieds')).body.items).toMatchObject([{ id, status: 'sold' }]);
  });

  it('refuses a new thread on a sold classified', async () => {
    const { seller, buyer } = await startMarket();
    const { id } = await createClassified(seller, { status: 'sold' });

    expect((await messageSeller(buyer, id)).body.error.code).toBe('listing_unavailable');
  });

  it("keeps the title in a deleted classified's thread", async () => {
    const { seller, buyer } = await startMarket();
    const { id, title } = await createClassified(seller);
    const conversationId = (await messageSeller(buyer, id)).body.id;

    await seller.delete(`/classifieds/${id}`).expect(204);

    const conversation = (await buyer.get(`/conversations/${conversationId}`)).body;
    expect(conversation.listing).toMatchObject({ title, isDeleted: true });
  });

  it("erases a deleted account's words from the search index", async () => {
    const { server, seller } = await startMarket();
    const { id } = await createClassified(seller, { body: 'zqxjkvw' });
    await seller.patch(`/classifieds/${id}`, { priceCents: 1 }).expect(200);

    await seller.delete('/profile').expect(204);

    expect(server.context.database.connection.serialize().includes('qxjkvw')).toBe(false);
  });
});

describe('moderating a classified', () => {
  it('shows a flagged classified in the review queue', async () => {
    const { server, seller, buyer } = await startMarket();
    const { id, title } = await createClassified(seller);
    await flagClassified(buyer, id);

    const response = await createUser(server, { isModerator: true }).get('/moderation/flags');

    expect(response.body.items).toMatchObject([{ classified: { id, title } }]);
  });

  describe('after a removal', () => {
    async function startWithRemovedClassified() {
      const { server, seller, buyer } = await startMarket();
      const { id } = await createClassified(seller);
      const flag = await flagClassified(buyer, id);
      await createUser(server, { isModerator: true })
        .put(`/moderation/flags/${flag.id}/resolution`, { resolution: 'removed' })
        .expect(204);
      return { seller, buyer, id };
    }

    it('leaves it out of the feed', async () => {
      const { buyer } = await startWithRemovedClassified();

      expect((await buyer.get('/classifieds')).body.items).toEqual([]);
    });

    it('lists it as removed for the seller', async () => {
      const { seller, id } = await startWithRemovedClassified();

      const response = await seller.get('/classifieds', { scope: 'own' });

      expect(response.body.items).toMatchObject([{ id, status: 'removed' }]);
    });

    it('refuses to restore it', async () => {
      const { seller, id } = await startWithRemovedClassified();

      const response = await seller.patch(`/classifieds/${id}`, { status: 'active' });

      expect(response.body.error.code).toBe('listing_removed');
    });
  });
});
