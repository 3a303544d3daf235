import contract from '../api/contract.json';
import { MESSAGES_BY_REASON } from './errorMessages';
import { createIntegerRule, createZipRule } from './fieldRules';
import { formatNumber } from './formatters';

export function toSearchInputs(criteria) {
  return { ...criteria, headCount: criteria.headCount ? formatNumber(criteria.headCount) : '' };
}

export function createSearchRules({ requiresHeadCount }) {
  return {
    headCount: createIntegerRule({
      ...contract.HeadCount,
      required: requiresHeadCount && 'Enter a head count',
    }),
    zip: createZipRule(),
  };
}

export function validateSearch({ startDate, endDate }) {
  const isReversed = startDate && endDate && endDate < startDate;
  return isReversed ? { endDate: MESSAGES_BY_REASON.date_order } : undefined;
}
