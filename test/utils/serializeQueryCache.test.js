import { MAX_CACHE_LENGTH, serializeQueryCache } from '../../src/utils/serializeQueryCache';

function buildQuery(queryKey, state) {
  return { queryKey, state: { data: {}, dataUpdatedAt: 1, status: 'success', ...state } };
}

function getStoredQueries(queries) {
  return JSON.parse(serializeQueryCache({ clientState: { queries } })).clientState.queries;
}

function buildLargeQueries() {
  return Array.from({ length: 30 }, (_, index) =>
    buildQuery(['map-pins', index], { data: 'x'.repeat(100_000), dataUpdatedAt: 10 + index }),
  );
}

it('keeps the stored queries within MAX_CACHE_LENGTH', () => {
  const storedQueries = getStoredQueries(buildLargeQueries());

  expect(JSON.stringify(storedQueries).length).toBeLessThanOrEqual(MAX_CACHE_LENGTH);
});

it("keeps an old query of one resource before another resource's surplus", () => {
  const conversations = buildQuery(['conversations'], { data: 'x'.repeat(100_000) });

  const storedQueries = getStoredQueries([conversations, ...buildLargeQueries()]);

  expect(storedQueries.map((query) => query.queryKey)).toContainEqual(['conversations']);
});

it('keeps the first three pages of an infinite query', () => {
  const data = { pages: [1, 2, 3, 4], pageParams: [null, 'a', 'b', 'c'] };

  const [storedQuery] = getStoredQueries([buildQuery(['facilities'], { data })]);

  expect(storedQuery.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'a', 'b'] });
});

it('stores a query whose refetch failed without its error', () => {
  const failedQuery = buildQuery(['facilities'], { status: 'error', error: { code: 'timeout' } });

  const [storedQuery] = getStoredQueries([failedQuery]);

  expect(storedQuery.state).toMatchObject({ status: 'success', error: null });
});
