import { Piscina } from 'piscina';
import { getEarliestToday, SECOND_MS } from '../../time.js';
import { listListingChanges } from './queries.js';

/** Bounds how long one batch of changes holds the main thread. */
const CHANGE_BATCH_SIZE = 1000;

/** The app has stopped waiting by then, and other members' queries are queued behind this one. */
const QUERY_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Runs searches on a worker thread, so that a heavy one never delays chat. The worker keeps its own
 * copy of the listings, which works with an in-memory database too. Each query carries the changes
 * logged since the previous one, so it sees every write that committed before it.
 */
export function createMarketReplica(database) {
  // A single thread receives the tasks, and so the changes, in order.
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
  });
  let sentSequence = 0;

  return {
    /** Aborting `signal` during the query ends the thread, and the next query fills a new one. */
    async runQuery(name, parameters, signal) {
      for (;;) {
        const afterSequence = sentSequence;
        const changes = listListingChanges(database, afterSequence, CHANGE_BATCH_SIZE);
        sentSequence = changes.at(-1)?.sequence ?? afterSequence;
        const query = changes.length < CHANGE_BATCH_SIZE ? { name, parameters } : null;

        const { resumeAfter, result } = await pool.run(
          { afterSequence, changes, query },
          { signal },
        );
        if (resumeAfter !== undefined) sentSequence = resumeAfter;
        else if (query) return result;
      }
    },

    close: () => pool.destroy(),
  };
}

const replicasByContext = new WeakMap();

/**
 * Runs a query in the server's search worker, which starts on first use.
 *
 * @param {string} name A key of `QUERIES` in worker.js.
 * @param {object} parameters The query also receives `today`.
 */
export function queryMarket(context, name, parameters) {
  if (!replicasByContext.has(context)) {
    const replica = createMarketReplica(context.database);
    replicasByContext.set(context, replica);
    context.shutdownHooks.push(replica.close);
  }
  const today = getEarliestToday(context.clock);
  return replicasByContext
    .get(context)
    .runQuery(name, { ...parameters, today }, AbortSignal.timeout(QUERY_TIMEOUT_MS));
}
