import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { getPhotoDirectory } from '../../src/data-directory.js';
import { deleteUnreferencedPhotos } from '../../src/photos/service.js';
import { MAX_PHOTO_BYTES } from '../../src/photos/upload.js';
import { DAY_MS } from '../../src/time.js';
import { createUser } from '../support/factories.js';
import {
  buildClassifiedFields,
  createClassified,
  createImage,
  downloadPhoto,
  listPhotoFiles,
  postPhoto,
  uploadPhoto,
} from '../support/market-factories.js';
import { startTestServer } from '../support/test-server.js';

async function startWithUser(settings) {
  const server = await startTestServer(settings);
  return { server, user: createUser(server) };
}

async function readMetadata(server, user, url) {
  return sharp((await downloadPhoto(server, user, url).expect(200)).body).metadata();
}

describe('POST /photos', () => {
  it.each(['jpeg', 'png', 'webp'])('re-encodes a %s file as JPEG', async (format) => {
    const { server, user } = await startWithUser();

    const { url } = await uploadPhoto(user, createImage().toFormat(format));

    expect(await readMetadata(server, user, url)).toMatchObject({ format: 'jpeg', width: 40 });
  });

  it('rotates the pixels by the EXIF orientation', async () => {
    const { server, user } = await startWithUser();

    const { url } = await uploadPhoto(user, createImage().withMetadata({ orientation: 6 }).jpeg());

    expect(await readMetadata(server, user, url)).toMatchObject({ width: 30, height: 40 });
  });

  it('strips EXIF metadata', async () => {
    const { server, user } = await startWithUser();
    const image = createImage().withExif({ IFD3: { GPSLatitude: '42/1 2/1 0/1' } });

    const { url } = await uploadPhoto(user, image.jpeg());

    expect((await readMetadata(server, user, url)).exif).toBeUndefined();
  });

  it('scales a large image and its thumbnail down', async () => {
    const { server, user } = await startWithUser();

    const { url, thumbnailUrl } = await uploadPhoto(user, createImage(2000, 1500).jpeg());

    expect((await readMetadata(server, user, url)).width).toBe(1600);
    expect((await readMetadata(server, user, thumbnailUrl)).width).toBe(640);
  });

  it.each([
    ['text', async () => Buffer.from('Not an image')],
    ['empty', async () => Buffer.alloc(0)],
    [
      'SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['truncated', async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 1500)],
  ])('returns not_an_image for a %s file', async (kind, createFile) => {
    const { server, user } = await startWithUser();

    const response = await postPhoto(user, await createFile()).expect(400);

    expect(response.body.error).toMatchObject({ field: 'photo', reason: 'not_an_image' });
    expect(listPhotoFiles(server)).toEqual([]);
  });

  it('returns 400 when photo is a text field', async () => {
    const { user } = await startWithUser();

    const response = await user.post('/photos').field('photo', 'text').expect(400);

    expect(response.body.error.field).toBe('photo');
  });

  it('returns too_many_pixels above 50 megapixels', async () => {
    const { user } = await startWithUser();
    const file = await createImage(8000, 6251).jpeg().toBuffer();

    const response = await postPhoto(user, file).expect(400);

    expect(response.body.error.reason).toBe('too_many_pixels');
  });

  it('returns 413 above the size limit', async () => {
    const { user } = await startWithUser();

    const response = await postPhoto(user, Buffer.alloc(MAX_PHOTO_BYTES + 1)).expect(413);

    expect(response.body.error.code).toBe('payload_too_large');
  });

  it('returns 429 past the upload rate limit', async () => {
    const { user } = await startWithUser({ rateLimitMultiplier: 0.001 });
    await uploadPhoto(user);

    const response = await postPhoto(user, await createImage().jpeg().toBuffer());

    expect(response.status).toBe(429);
  });

  it('keeps no record when the disk write fails', async () => {
    const { server, user } = await startWithUser();
    const { database, settings } = server.context;
    writeFileSync(getPhotoDirectory(settings.dataDirectory), 'A file in place of the directory');

    const response = await postPhoto(user, await createImage().jpeg().toBuffer());

    expect(response.body.error.code).toBe('storage_unavailable');
    expect(database.all('SELECT * FROM photos')).toEqual([]);
  });
});

describe('GET /photos/{fileName}', () => {
  it('returns 401 without a token', async () => {
    const { server, user } = await startWithUser();
    const { url } = await uploadPhoto(user);

    expect((await supertest(server.origin).get(url)).status).toBe(401);
  });

  it('returns 403 to a pending account', async () => {
    const { server, user } = await startWithUser();
    const { url } = await uploadPhoto(user);
    const applicant = createUser(server, { verification: 'pending' });

    expect((await downloadPhoto(server, applicant, url)).status).toBe(403);
  });

  it('omits the disk path from a 404', async () => {
    const { server, user } = await startWithUser();

    const response = await user.get('/photos/abc.jpg').expect(404);

    expect(response.text).not.toContain(server.context.settings.dataDirectory);
  });
});

describe('photo references', () => {
  it("refuses to attach another member's upload", async () => {
    const { server, user } = await startWithUser();
    const { url } = await uploadPhoto(createUser(server));

    const response = await user.post('/classifieds', buildClassifiedFields({ photoUrls: [url] }));

    expect(response.body.error).toMatchObject({ field: 'photoUrls', reason: 'photo_not_found' });
  });

  it('keeps an unattached upload for a day and then deletes it', async () => {
    const { server, user } = await startWithUser();
    await uploadPhoto(user);

    server.clock.advance(DAY_MS - 1);
    deleteUnreferencedPhotos(server.context);
    expect(listPhotoFiles(server)).toHaveLength(2);

    server.clock.advance(1);
    deleteUnreferencedPhotos(server.context);
    expect(listPhotoFiles(server)).toEqual([]);
  });

  it('deletes only the photo that an edit dropped', async () => {
    const { server, user } = await startWithUser();
    const [kept, dropped] = [await uploadPhoto(user), await uploadPhoto(user)];
    const { id } = await createClassified(user, { photoUrls: [kept.url, dropped.url] });

    await user.patch(`/classifieds/${id}`, { photoUrls: [kept.url] }).expect(200);
    deleteUnreferencedPhotos(server.context);

    expect((await downloadPhoto(server, user, kept.url)).status).toBe(200);
    expect((await downloadPhoto(server, user, dropped.url)).status).toBe(404);
  });

  it('keeps a photo that a second classified still uses', async () => {
    const { server, user } = await startWithUser();
    const photoUrls = [(await uploadPhoto(user)).url];
    const { id } = await createClassified(user, { photoUrls });
    await createClassified(user, { photoUrls });

    await user.delete(`/classifieds/${id}`).expect(204);
    deleteUnreferencedPhotos(server.context);

    expect(listPhotoFiles(server)).toHaveLength(2);
  });

  it('deletes attached and unattached photos with the account', async () => {
    const { server, user } = await startWithUser();
    await createClassified(user, { photoUrls: [(await uploadPhoto(user)).url] });
    await uploadPhoto(user);

    await user.delete('/profile').expect(204);

    expect(listPhotoFiles(server)).toEqual([]);
  });
});
