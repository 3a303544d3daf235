/**
 * What differs between the kinds of listing, keyed by the API's `listingType`.
 *
 * - `authorAccess`, `viewerAccess`: the access level needed to post one and to see another's.
 * - `statusesByStrength`: for listings with deals, from "on the market" to the strongest status.
 * - `summarize`: the public summary that a thread shows.
 */
export const LISTING_TYPES = {
  facility: {
    table: 'facilities',
    authorAccess: 'owner',
    viewerAccess: 'producer',
    statusesByStrength: ['available', 'reserved', 'under_contract'],
    summarize: ({ areaName, capacityHead, barnType }) => ({
      areaName,
      headCount: capacityHead,
      barnType,
    }),
  },
  wanted: {
    table: 'wanted_posts',
    authorAccess: 'producer',
    viewerAccess: 'owner',
    statusesByStrength: ['open', 'reserved', 'under_contract', 'closed'],
    summarize: ({ areaName, headCount }) => ({ areaName, headCount }),
  },
  classified: {
    table: 'classifieds',
    authorAccess: 'verified',
    viewerAccess: 'verified',
    summarize: ({ areaName, title }) => ({ areaName, title }),
  },
};

export const DEAL_LISTING_TYPES = ['facility', 'wanted'];
