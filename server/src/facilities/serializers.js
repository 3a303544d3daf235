import { getShownDistanceMiles } from '../geo/distance.js';
import { getSearchCenter } from '../geo/zip-codes.js';
import { serializeAuthorOnlyFields } from '../listings/serializers.js';
import { serializeAuthor } from '../profiles/serializers.js';
import { assertDateOrder } from '../time.js';
import { getRateFields } from './rates.js';

export function serializePublicFacility(facility, viewerId) {
  return {
    id: facility.id,
    ownerId: facility.authorId,
    owner: serializeAuthor(facility),
    isOwn: facility.authorId === viewerId,
    latPublic: facility.latPublic,
    lngPublic: facility.lngPublic,
    areaName: facility.areaName,
    state: facility.state,
    capacityHead: facility.capacityHead,
    barnType: facility.barnType,
    ventilation: facility.ventilation,
    feeding: facility.feeding,
    biosecurity: facility.biosecurity,
    availableFrom: facility.availableFrom,
    availableUntil: facility.availableUntil,
    status: facility.status,
    hidden: facility.hidden,
    notes: facility.notes,
    askingRateCents: facility.askingRateCents,
    rateIncludes: facility.rateIncludes,
    confirmedAt: facility.confirmedAt,
    updatedAt: facility.updatedAt,
  };
}

export function serializeOwnFacility({ clock }, facility) {
  return {
    ...serializePublicFacility(facility, facility.authorId),
    ...serializeAuthorOnlyFields('facility', facility, clock.now()),
    label: facility.label,
    streetPrivate: facility.streetPrivate,
    needsNextOpenDate: facility.needsNextOpenDate,
  };
}

export function serializeFacilityDetail(context, user, facility, query) {
  assertDateOrder(query, 'startDate', 'endDate');
  const center = getSearchCenter(context.database, user, query.zip);
  return {
    ...(facility.authorId === user.id
      ? serializeOwnFacility(context, facility)
      : serializePublicFacility(facility, user.id)),
    ...getRateFields(context, facility, query),
    distanceMiles: getShownDistanceMiles(center, facility),
  };
}
