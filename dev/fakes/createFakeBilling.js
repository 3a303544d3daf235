const SAMPLE_OFFERS = [
  {
    id: 'supporter-monthly',
    title: 'Monthly supporter',
    description: 'A sample offer. Nothing is charged.',
    priceLabel: '$9.99 / month',
  },
  {
    id: 'supporter-yearly',
    title: 'Yearly supporter',
    description: 'A sample offer. Nothing is charged.',
    priceLabel: '$99.00 / year',
  },
];

/**
 * A `Billing` whose store is in memory.
 *
 * @param {{ offers?: typeof SAMPLE_OFFERS, restorableOfferIds?: string[] }} [options]
 *   `restorableOfferIds` were bought on another phone, and become active on `restore`.
 * @returns {import('../../src/services/interfaces').Billing}
 */
export function createFakeBilling({ offers = SAMPLE_OFFERS, restorableOfferIds = [] } = {}) {
  const activeOfferIds = new Set();

  async function entitlements() {
    return offers
      .filter((offer) => activeOfferIds.has(offer.id))
      .map((offer) => ({ offerId: offer.id, title: offer.title }));
  }

  return {
    getOffers: async () => offers,
    purchase: async (offerId) => {
      if (!offers.some((offer) => offer.id === offerId)) {
        throw new Error(`offerId (${offerId}) is not an offer`);
      }
      activeOfferIds.add(offerId);
      return entitlements();
    },
    restore: async () => {
      restorableOfferIds.forEach((offerId) => activeOfferIds.add(offerId));
      return entitlements();
    },
    entitlements,
  };
}
