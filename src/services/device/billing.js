/**
 * Headroom sells nothing. With no offers, Profile shows no Membership section.
 *
 * @type {import('../interfaces').Billing}
 */
export const billing = {
  getOffers: async () => [],
  purchase: async (offerId) => {
    throw new Error(`offerId (${offerId}) is not an offer`);
  },
  restore: async () => [],
  entitlements: async () => [],
};
