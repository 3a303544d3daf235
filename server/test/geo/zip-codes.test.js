import { describe, expect, it } from 'vitest';
import { createUser } from '../support/factories.js';
import { startTestServer } from '../support/test-server.js';

describe('ZIP codes', () => {
  it.each([
    ['50010', 'Ames', 'Story County, IA'],
    ['00501', 'Holtsville', 'Suffolk County, NY'],
    ['70501', 'Lafayette', 'Lafayette Parish, LA'],
  ])('geocodes %s', async (zip, town, areaName) => {
    const user = createUser(await startTestServer());

    expect(await user.read(`/zip-codes/${zip}`)).toMatchObject({ zip, town, areaName });
  });

  it('returns "ZIP code not found" for 00000', async () => {
    const user = createUser(await startTestServer());

    const response = await user.get('/zip-codes/00000');

    expect(response).toBeApiError(400, 'zip_not_found', { message: 'ZIP code not found' });
  });

  it('finds the ZIP code nearest to a point', async () => {
    const user = createUser(await startTestServer());

    expect((await user.read('/nearest-zip-code', { lat: 43.08, lng: -96.18 })).zip).toBe('51250');
  });

  it('returns zip_not_found for a point outside the US', async () => {
    const user = createUser(await startTestServer());

    const response = await user.get('/nearest-zip-code', { lat: 0, lng: 0 });

    expect(response).toBeApiError(400, 'zip_not_found');
  });
});
