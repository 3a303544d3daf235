import { getShownDistanceMiles } from '../geo/distance.js';
import { getPhotoUrl, getThumbnailUrl } from '../photos/urls.js';
import { serializeAuthor } from '../profiles/serializers.js';

export function serializePublicClassified(classified, viewerId) {
  return {
    id: classified.id,
    sellerId: classified.authorId,
    seller: serializeAuthor(classified),
    isOwn: classified.authorId === viewerId,
    category: classified.category,
    title: classified.title,
    body: classified.body,
    priceCents: classified.priceCents,
    photoUrls: classified.photoIds.map(getPhotoUrl),
    thumbnailUrls: classified.photoIds.map(getThumbnailUrl),
    latPublic: classified.latPublic,
    lngPublic: classified.lngPublic,
    areaName: classified.areaName,
    status: classified.isRemoved ? 'removed' : classified.status,
    createdAt: classified.createdAt,
  };
}

/** Adds the distance from `center`, and the ZIP code when the viewer is the seller. */
export function serializeClassified(classified, viewerId, center) {
  return {
    ...serializePublicClassified(classified, viewerId),
    distanceMiles: getShownDistanceMiles(center, classified),
    ...(classified.authorId === viewerId && { zip: classified.zip }),
  };
}
