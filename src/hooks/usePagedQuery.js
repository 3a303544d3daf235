import { useInfiniteQuery } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';

// A row that moves between two page requests can arrive in both.
const selectItems = ({ pages }) =>
  uniqBy(
    pages.flatMap((page) => page.items),
    (item) => item.id ?? item,
  );

/**
 * An infinite query over a `{ items, nextCursor }` route. `fetchPage(cursor)` loads one page, and
 * `data` is the flat list of items. Other options go to `useInfiniteQuery`.
 */
export function usePagedQuery({ fetchPage, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
}
