import { getShownDistanceMiles } from '../geo/distance.js';
import { getSearchCenter } from '../geo/zip-codes.js';
import { serializeAuthorOnlyFields } from '../listings/serializers.js';
import { serializeAuthor } from '../profiles/serializers.js';
import { sumContractedHeadCount } from './queries.js';

export function serializePublicWantedPost(wantedPost, viewerId) {
  return {
    id: wantedPost.id,
    producerId: wantedPost.authorId,
    producer: serializeAuthor(wantedPost),
    isOwn: wantedPost.authorId === viewerId,
    headCount: wantedPost.headCount,
    entryWeightLb: wantedPost.entryWeightLb,
    targetWeightLb: wantedPost.targetWeightLb,
    startDate: wantedPost.startDate,
    durationWeeks: wantedPost.durationWeeks,
    endDate: wantedPost.endDate,
    latPublic: wantedPost.latPublic,
    lngPublic: wantedPost.lngPublic,
    areaName: wantedPost.areaName,
    radiusMiles: wantedPost.radiusMiles,
    biosecurity: wantedPost.biosecurity,
    barnTypes: wantedPost.barnTypes,
    notes: wantedPost.notes,
    status: wantedPost.status,
    hidden: wantedPost.hidden,
    confirmedAt: wantedPost.confirmedAt,
    updatedAt: wantedPost.updatedAt,
  };
}

export function serializeOwnWantedPost({ database, clock }, wantedPost) {
  return {
    ...serializePublicWantedPost(wantedPost, wantedPost.authorId),
    ...serializeAuthorOnlyFields('wanted', wantedPost, clock.now()),
    contractedHeadCount: sumContractedHeadCount(database, wantedPost.id),
  };
}

export function serializeWantedPostDetail(context, user, wantedPost, query) {
  const center = getSearchCenter(context.database, user, query.zip);
  return {
    ...(wantedPost.authorId === user.id
      ? serializeOwnWantedPost(context, wantedPost)
      : serializePublicWantedPost(wantedPost, user.id)),
    distanceMiles: getShownDistanceMiles(center, wantedPost),
  };
}
