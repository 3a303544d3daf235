import uniqBy from 'lodash/uniqBy';
import { findMatches } from '../api/matches';
import { usePagedQuery } from './usePagedQuery';

function selectMatches({ pages }) {
  const exactMatches = pages.flatMap((page) => page.exactMatches.items);
  return { ...pages[0], exactMatches: uniqBy(exactMatches, 'id') };
}

/** `data` is the Matches body, with the loaded pages of `exactMatches` as one array. */
export function useMatches(criteria) {
  return usePagedQuery({
    queryKey: ['matches', criteria],
    fetchPage: (cursor) => findMatches(criteria, cursor),
    getNextPageParam: (lastPage) => lastPage.exactMatches.nextCursor,
    select: selectMatches,
  });
}
