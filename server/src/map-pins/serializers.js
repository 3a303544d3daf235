/** All that a pending account may see. */
export function serializeAnonymousPin({ lat, lng, count }) {
  return { lat, lng, count };
}

export function serializePin(cluster, viewer) {
  const { listing, bounds } = cluster;
  if (!listing) return { ...serializeAnonymousPin(cluster), bounds };
  return {
    ...serializeAnonymousPin(cluster),
    listingId: listing.id,
    headCount: listing.capacityHead ?? listing.headCount,
    isOwn: listing.authorId === viewer.id,
  };
}
