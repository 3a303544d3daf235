import contract from '../api/contract.json';
import { getToday } from './dates';
import { MESSAGES_BY_REASON } from './errorMessages';
import {
  createIntegerRule,
  createMoneyRule,
  createRequiredRule,
  createTextRule,
  createZipRule,
} from './fieldRules';
import { formatMoneyInput, formatNumber } from './formatters';
import { getUpcomingDate } from './listings';

const LIMITS = contract.FacilityChanges;

export const FACILITY_RULES = {
  label: createTextRule({ ...LIMITS.label, required: 'Name this barn' }),
  zip: createZipRule(),
  capacityHead: createIntegerRule({ ...contract.HeadCount, required: 'Enter the capacity' }),
  availableFrom: createRequiredRule('Choose the day it opens'),
  barnType: createRequiredRule('Choose a barn type'),
  streetPrivate: createTextRule(LIMITS.streetPrivate),
  askingRateCents: createMoneyRule(LIMITS.askingRateCents),
  notes: createTextRule(contract.Notes),
};

export function validateFacility({ availableFrom, availableUntil }) {
  if (availableUntil !== null && availableUntil < availableFrom) {
    return { availableUntil: MESSAGES_BY_REASON.date_order };
  }
  return undefined;
}

/** The editor's values for a saved facility, or for the known fields of a new one. */
export function getFacilityFormValues(facility) {
  return {
    label: facility.label ?? '',
    zip: facility.zip,
    capacityHead: facility.capacityHead ? formatNumber(facility.capacityHead) : '',
    availableFrom: facility.availableFrom ?? null,
    barnType: facility.barnType ?? null,
    availableUntil: facility.availableUntil ?? null,
    askingRateCents: formatMoneyInput(facility.askingRateCents),
    rateIncludes: facility.rateIncludes ?? [],
    ventilation: facility.ventilation ?? null,
    feeding: facility.feeding ?? null,
    biosecurity: facility.biosecurity ?? [],
    streetPrivate: facility.streetPrivate ?? '',
    notes: facility.notes ?? '',
  };
}

/** The fields of a new facility like `facility`. A date that has passed cannot be saved again. */
export function getCopyPrefill(facility) {
  const today = getToday();
  return {
    ...facility,
    label: null,
    availableFrom: facility.availableFrom < today ? today : facility.availableFrom,
    availableUntil: getUpcomingDate(facility.availableUntil),
  };
}
