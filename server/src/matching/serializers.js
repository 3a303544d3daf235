import max from 'lodash-es/max.js';
import min from 'lodash-es/min.js';
import sum from 'lodash-es/sum.js';
import { getRateFields } from '../facilities/rates.js';
import { serializePublicFacility } from '../facilities/serializers.js';
import {
  getDistanceMiles,
  getPublicPoint,
  getShownDistanceMiles,
  roundDistanceMiles,
} from '../geo/distance.js';
import { createPage } from '../http/pagination.js';
import { serializePublicWantedPost } from '../wanted-posts/serializers.js';

/** Pages the worker's entries, leaving out those that are missing from `listingsById`. */
export function serializePage(entries, listingsById, serialize) {
  const { items, nextCursor } = createPage(entries, {
    getKey: ({ key }) => key,
    serialize: (entry) =>
      listingsById.has(entry.id) && serialize(listingsById.get(entry.id), entry),
  });
  return { items: items.filter(Boolean), nextCursor };
}

export function serializeFoundFacility(context, facility, { user, criteria }) {
  return {
    ...serializePublicFacility(facility, user.id),
    ...getRateFields(context, facility, criteria),
    distanceMiles: getShownDistanceMiles(criteria, facility),
  };
}

export function serializeFoundWantedPost(wantedPost, { user, center }) {
  return {
    ...serializePublicWantedPost(wantedPost, user.id),
    distanceMiles: getShownDistanceMiles(center, wantedPost),
  };
}

export function serializeSingleMatch(context, facility, search) {
  return {
    ...serializeFoundFacility(context, facility, search),
    headDifference: facility.capacityHead - search.criteria.headCount,
  };
}

export function serializeNearMatch(
  context,
  facility,
  { reason, dayCount, excessMiles, tag },
  search,
) {
  return {
    facility: serializeSingleMatch(context, facility, search),
    reason,
    dayCount,
    excessMiles: excessMiles && roundDistanceMiles(excessMiles),
    tag,
  };
}

function getSpreadMiles(facilities) {
  const points = facilities.map(getPublicPoint);
  return max(points.flatMap((from) => points.map((to) => getDistanceMiles(from, to))));
}

export function serializeCombinedMatch(context, sites, search) {
  const facilities = sites.map((site) => serializeFoundFacility(context, site, search));
  const listValues = (field) => facilities.map((facility) => facility[field]);
  const totalCapacityHead = sum(listValues('capacityHead'));
  const costsCents = listValues('estimatedCostCents');
  return {
    facilities,
    totalCapacityHead,
    headDifference: totalCapacityHead - search.criteria.headCount,
    spreadMiles: roundDistanceMiles(getSpreadMiles(facilities)),
    distanceMiles: max(listValues('distanceMiles')),
    availableFrom: max(listValues('availableFrom')),
    // lodash's min skips the null of an open-ended window.
    availableUntil: min(listValues('availableUntil')) ?? null,
    hasMixedBarnTypes: new Set(listValues('barnType')).size > 1,
    estimatedCostCents: costsCents.includes(null) ? null : sum(costsCents),
  };
}
