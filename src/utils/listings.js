import isEqual from 'lodash/isEqual';
import lowerFirst from 'lodash/lowerFirst';
import pickBy from 'lodash/pickBy';
import { getToday } from './dates';
import { formatOpening } from './facilityFormatters';
import { formatDateRange, joinDetails } from './formatters';
import { LABELS, STATUS_TONES } from './labels';

/** What differs between an own barn and an own Wanted post, by the API's `listingType`. */
export const LISTING_TYPES = {
  facility: {
    path: '/facilities',
    noun: 'barn',
    role: 'owner',
    icon: 'barn',
    createLabel: 'List a barn',
    createDescription: 'Show producers the space you have open.',
    audience: 'producers',
    statusEnumName: 'FacilityStatus',
    marketStatus: 'available',
    endDateField: 'availableUntil',
    statusDescriptions: {
      available: 'Producers can find it in search.',
      reserved: "You're holding it for someone. It leaves search.",
      under_contract: 'It is filled or signed for. It leaves search.',
    },
  },
  wanted: {
    path: '/wanted-posts',
    noun: 'Wanted post',
    role: 'producer',
    icon: 'pig',
    createLabel: 'Post Wanted',
    createDescription: 'Tell barn owners what space your pigs need.',
    audience: 'barn owners',
    statusEnumName: 'WantedPostStatus',
    marketStatus: 'open',
    endDateField: 'endDate',
    statusDescriptions: {
      open: 'Barn owners can find it and answer.',
      reserved: 'A barn is being held for you. It leaves search.',
      under_contract: 'You signed for space. It leaves search.',
      closed: 'You no longer need space.',
    },
  },
};

export const OWN_BADGE = { label: 'Yours', tone: 'blue' };

export function getStatusLabel(listingType, status) {
  return LABELS[LISTING_TYPES[listingType].statusEnumName][status];
}

/** Badge props for a listing's status. "Hidden" replaces only the status that puts it on the market. */
export function getListingBadge(listingType, { status, hidden, isRemoved }) {
  if (isRemoved) return { label: 'Removed', tone: STATUS_TONES.removed };
  if (hidden && status === LISTING_TYPES[listingType].marketStatus) {
    return { label: 'Hidden', tone: STATUS_TONES.hidden };
  }
  return { label: getStatusLabel(listingType, status), tone: STATUS_TONES[status] };
}

export function isOnMarket(listingType, { status, hidden, isRemoved }) {
  return status === LISTING_TYPES[listingType].marketStatus && !hidden && !isRemoved;
}

/** False for an own listing as a search returns it, which lacks the fields that only its author gets. */
export function isCompleteListing({ isOwn, zip }) {
  return !isOwn || zip !== undefined;
}

/** The server treats a sent `availableFrom` as the next open date, so an edit sends no unchanged field. */
export function getChangedFields(listing, fields) {
  return pickBy(fields, (value, name) => !isEqual(value, listing[name]));
}

/** A new listing cannot have a date in the past, so such a `date` becomes null. */
export function getUpcomingDate(date) {
  return date !== null && date >= getToday() ? date : null;
}

function formatOpenDates({ availableFrom, availableUntil }) {
  if (!availableUntil) return lowerFirst(formatOpening({ availableFrom }));
  return formatDateRange(availableFrom > getToday() ? availableFrom : null, availableUntil);
}

/** "Finisher · open Mar 1", "Nursery · through Jun 30" */
export function formatOwnFacilitySummary(facility) {
  const hasDates = facility.status === 'available' || facility.availableUntil !== null;
  return joinDetails(LABELS.BarnType[facility.barnType], hasDates && formatOpenDates(facility));
}
