import { describe, expect, it } from 'vitest';
import { createFlag, createModerator, createUser } from '../support/factories.js';
import { createClassified, downloadPhoto, uploadPhoto } from '../support/market-factories.js';
import { startTestServer } from '../support/test-server.js';

async function setUpRemovedClassified() {
  const server = await startTestServer();
  const seller = createUser(server);
  const reporter = createUser(server);
  const photo = await uploadPhoto(seller);
  const classified = await createClassified(seller, { photoUrls: [photo.url] });
  const flag = await createFlag(reporter, 'classified', classified);
  await createModerator(server)
    .put(`/moderation/flags/${flag.id}/resolution`, { resolution: 'removed' })
    .expect(204);
  return { server, seller, reporter, photo };
}

describe("a removed classified's photo", () => {
  it.each(['url', 'thumbnailUrl'])('returns 404 at its %s to another member', async (field) => {
    const { server, reporter, photo } = await setUpRemovedClassified();

    expect(await downloadPhoto(server, reporter, photo[field])).toBeApiError(404, 'not_found');
  });

  it('stays readable by the seller', async () => {
    const { server, seller, photo } = await setUpRemovedClassified();

    expect((await downloadPhoto(server, seller, photo.url)).status).toBe(200);
  });
});
