import { existsSync, readdirSync } from 'node:fs';
import sharp from 'sharp';
import supertest from 'supertest';
import { getPhotoDirectory } from '../../src/data-directory.js';
import { createUser } from './factories.js';
import { TODAY } from './test-server.js';

export function buildClassifiedFields(overrides) {
  return {
    category: 'equipment',
    title: 'Stainless feeders',
    body: 'Five holes a side, in good shape.',
    zip: '50010',
    priceCents: 22500,
    ...overrides,
  };
}

export async function createClassified(seller, overrides) {
  return (await seller.post('/classifieds', buildClassifiedFields(overrides)).expect(201)).body;
}

/** A sharp pipeline that yields an image of one colour. */
export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function postPhoto(user, buffer) {
  return user.post('/photos').attach('photo', buffer, 'photo.jpg');
}

export async function uploadPhoto(user, image = createImage().jpeg()) {
  return (await postPhoto(user, await image.toBuffer()).expect(201)).body;
}

export function downloadPhoto(server, user, url) {
  return supertest(server.origin).get(url).auth(user.accessToken, { type: 'bearer' });
}

export function listPhotoFiles(server) {
  const directory = getPhotoDirectory(server.context.settings.dataDirectory);
  return existsSync(directory) ? readdirSync(directory) : [];
}

export function buildPriceReportFields(overrides) {
  return {
    state: 'IA',
    category: 'feeder_pig',
    amountCents: 9000,
    unit: 'per_head',
    observedOn: TODAY,
    ...overrides,
  };
}

/** Reports each of `amountsCents` as a different new member. */
export async function reportPrices(server, amountsCents, overrides) {
  for (const amountCents of amountsCents) {
    const fields = buildPriceReportFields({ ...overrides, amountCents });
    await createUser(server).post('/price-reports', fields).expect(201);
  }
}
