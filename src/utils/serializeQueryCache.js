import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import zip from 'lodash/zip';

// AsyncStorage on Android cannot read a value over 2 MB.
export const MAX_CACHE_LENGTH = 1_000_000;
const MAX_PAGE_COUNT = 3;

function truncatePages(data) {
  if (!data?.pages) return data;
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function toStoredQuery({ state, ...query }) {
  const settledState = { status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, ...settledState, data: truncatePages(state.data) } };
}

// Takes each resource's newest query, then each one's second newest, and so on, so that many map
// viewports cannot evict the profile or the chat list.
function orderByPriority(queries) {
  const newestFirst = orderBy(queries, (query) => query.state.dataUpdatedAt, 'desc');
  const queriesByResource = groupBy(newestFirst, (query) => query.queryKey[0]);
  return zip(...Object.values(queriesByResource))
    .flat()
    .filter(Boolean);
}

/** Serializes a persisted React Query client, keeping the queries that fit MAX_CACHE_LENGTH. */
export function serializeQueryCache({ clientState, ...metadata }) {
  const queries = [];
  let totalLength = 0;

  for (const query of orderByPriority(clientState.queries).map(toStoredQuery)) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      totalLength += queryLength;
    }
  }
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}
