import { formatCount } from './formatters';

const DESCRIBERS_BY_CHANGE = {
  radius: ({ radiusMiles }) => ({ action: `Widen to ${radiusMiles} mi`, changes: { radiusMiles } }),
  tolerance: ({ tolerancePercent }) => ({
    action: `Allow ±${tolerancePercent}%`,
    changes: { tolerancePercent },
  }),
  dates: () => ({ action: 'Any dates', changes: { startDate: null, endDate: null } }),
  biosecurity: () => ({ action: 'Any biosecurity', changes: { biosecurity: [] } }),
  barn_types: () => ({ action: 'Any barn type', changes: { barnTypes: [] } }),
};

/** A suggestion's label, such as "Widen to 100 mi: 6 barns", and the criteria that it changes. */
export function describeSuggestion(suggestion) {
  const { action, changes } = DESCRIBERS_BY_CHANGE[suggestion.change](suggestion);
  return { label: `${action}: ${formatCount(suggestion.matchCount, 'barn')}`, changes };
}
