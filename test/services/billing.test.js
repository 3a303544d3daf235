import { billing } from '../../src/services/device/billing';

describe('production billing', () => {
  it.each(['getOffers', 'restore', 'entitlements'])(
    'resolves %s to an empty list',
    async (method) => {
      expect(await billing[method]()).toEqual([]);
    },
  );

  it('rejects a purchase', async () => {
    await expect(billing.purchase('monthly')).rejects.toThrow('offerId (monthly) is not an offer');
  });
});
