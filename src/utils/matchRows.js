import { formatNumber } from './formatters';

/** Enough matches to choose from, with the sections below them still within reach. */
const COLLAPSED_MATCH_COUNT = 3;

function getSections({ exactMatches, exactMatchCount, combinedMatches, nearMatches }) {
  return [
    {
      type: 'exact',
      title: 'One barn fits',
      totalCount: exactMatchCount,
      rows: exactMatches.map((facility) => ({ id: facility.id, facility })),
    },
    {
      type: 'combined',
      title: 'Combine barns',
      totalCount: combinedMatches.length,
      rows: combinedMatches.map((match) => ({
        id: match.facilities.map((facility) => facility.id).join(),
        match,
      })),
    },
    {
      type: 'near',
      title: 'Close, but not quite',
      totalCount: nearMatches.length,
      rows: nearMatches.map((match) => ({ id: `near ${match.facility.id}`, match })),
    },
  ];
}

function createSectionRows({ type, title, totalCount, rows }, { isExpanded, hasNextPage }) {
  // A button that hides a single row would take the space of that row.
  const isCollapsed = !isExpanded && rows.length > COLLAPSED_MATCH_COUNT + 1;
  const shownRows = isCollapsed ? rows.slice(0, COLLAPSED_MATCH_COUNT) : rows;
  const moreRow = {
    type: 'more',
    id: `more ${type}`,
    sectionType: type,
    isCollapsed,
    remainingCount: Math.max(totalCount - shownRows.length, 1),
  };

  return [
    { type: 'title', id: title, title: `${title} (${formatNumber(totalCount)})` },
    ...shownRows.map((row) => ({ ...row, type })),
    ...(isCollapsed || hasNextPage ? [moreRow] : []),
  ];
}

/**
 * The rows of Match Results, in order. Each has an `id` and a `type`. Where there are several
 * sections, those whose type is not in `expandedTypes` show only their first matches.
 */
export function createMatchRows(matches, { expandedTypes, hasNextPage }) {
  const sections = getSections(matches).filter(({ totalCount }) => totalCount > 0);
  const rows = sections.flatMap((section) =>
    createSectionRows(section, {
      isExpanded: sections.length === 1 || expandedTypes.includes(section.type),
      hasNextPage: section.type === 'exact' && hasNextPage,
    }),
  );

  const hasMatch = sections.some(({ type }) => type !== 'near');
  if (hasMatch) return rows;
  return [{ type: 'empty', id: 'empty', suggestions: matches.suggestions }, ...rows];
}
