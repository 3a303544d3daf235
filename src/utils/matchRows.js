import { formatNumber } from './formatters';

/** Enough exact matches to choose from, with the sections below them still within reach. */
const COLLAPSED_EXACT_MATCH_COUNT = 5;

function createSection(title, count, rows) {
  if (count === 0) return [];
  return [{ type: 'title', id: title, title: `${title} (${formatNumber(count)})` }, ...rows];
}

function createExactRows(matches, { isExpanded, hasNextPage }) {
  const { exactMatches, exactMatchCount, combinedMatches, nearMatches } = matches;
  const isCollapsed =
    !isExpanded &&
    exactMatches.length > COLLAPSED_EXACT_MATCH_COUNT &&
    combinedMatches.length + nearMatches.length > 0;
  const shownMatches = isCollapsed
    ? exactMatches.slice(0, COLLAPSED_EXACT_MATCH_COUNT)
    : exactMatches;
  const rows = shownMatches.map((facility) => ({ type: 'exact', id: facility.id, facility }));

  if (!isCollapsed && !hasNextPage) return rows;
  const remainingCount = Math.max(exactMatchCount - shownMatches.length, 1);
  return [...rows, { type: 'more', id: 'more', remainingCount, isCollapsed }];
}

/** The rows of Match Results, in order. Each has an `id` and a `type`. */
export function createMatchRows(matches, paging) {
  const { exactMatchCount, combinedMatches, nearMatches, suggestions } = matches;
  const isEmpty = exactMatchCount === 0 && combinedMatches.length === 0;
  const combinedRows = combinedMatches.map((match) => ({
    type: 'combined',
    id: match.facilities.map((facility) => facility.id).join(),
    match,
  }));
  const nearRows = nearMatches.map((match) => ({
    type: 'near',
    id: `near ${match.facility.id}`,
    match,
  }));

  return [
    ...(isEmpty ? [{ type: 'empty', id: 'empty', suggestions }] : []),
    ...createSection('One barn fits', exactMatchCount, createExactRows(matches, paging)),
    ...createSection('Combine barns', combinedRows.length, combinedRows),
    ...createSection('Close, but not quite', nearRows.length, nearRows),
  ];
}
