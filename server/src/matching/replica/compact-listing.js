/**
 * A wide search reads tens of thousands of listings, and its time goes to memory access. A listing
 * that arrives in a message owns a copy of every date and tag. Sharing equal values, of which there
 * are few, and giving every listing one object shape makes a scan several times faster.
 */
import memoize from 'lodash-es/memoize.js';
import { getSiteFields } from '../combinations/sites.js';
import { toSearchCriteria } from '../fit.js';

const internText = memoize((text) => text);
const internList = memoize(
  (texts) => texts.map(internText),
  (texts) => texts.toSorted().join(),
);

export function compactFacility(facility) {
  const { x, y, z, firstDay, lastDay } = getSiteFields(facility);
  return {
    isOnMarket: Boolean(facility.isOnMarket),
    capacityHead: facility.capacityHead,
    barnType: internText(facility.barnType),
    biosecurity: internList(facility.biosecurity),
    availableFrom: internText(facility.availableFrom),
    availableUntil: internText(facility.availableUntil),
    latPublic: facility.latPublic,
    lngPublic: facility.lngPublic,
    x,
    y,
    z,
    firstDay,
    lastDay,
    rowId: facility.rowId,
    id: facility.id,
    authorId: facility.authorId,
  };
}

/** The result is also the post's `SearchCriteria`. */
export function compactWantedPost(wantedPost) {
  const criteria = toSearchCriteria(wantedPost);
  return {
    isOnMarket: Boolean(wantedPost.isOnMarket),
    headCount: criteria.headCount,
    tolerancePercent: criteria.tolerancePercent,
    radiusMiles: criteria.radiusMiles,
    barnTypes: internList(criteria.barnTypes),
    biosecurity: internList(criteria.biosecurity),
    startDate: internText(criteria.startDate),
    endDate: internText(criteria.endDate),
    lat: criteria.lat,
    lng: criteria.lng,
    latPublic: wantedPost.latPublic,
    lngPublic: wantedPost.lngPublic,
    rowId: wantedPost.rowId,
    id: wantedPost.id,
    authorId: wantedPost.authorId,
  };
}
