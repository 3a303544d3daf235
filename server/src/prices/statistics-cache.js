// A median needs every report of its period, so each period's statistics are kept until a report
// changes them. A series is one `{ state, category }`.
import { getLatestToday } from '../time.js';
import { getRecentPeriod, listMonthPeriods } from './periods.js';
import { computeStatistics } from './statistics.js';

const cachesByDatabase = new WeakMap();

/** The periods move with the date, so each day starts with an empty cache. */
function getCache({ database, clock }) {
  const today = getLatestToday(clock);
  if (cachesByDatabase.get(database)?.today !== today) {
    cachesByDatabase.set(database, {
      today,
      recentPeriod: getRecentPeriod(today),
      monthPeriods: listMonthPeriods(today),
      statisticsByKey: new Map(),
    });
  }
  return cachesByDatabase.get(database);
}

function getKey({ state, category }, { startDate, endDate }) {
  return `${state} ${category} ${startDate} ${endDate}`;
}

function getStatistics(database, statisticsByKey, series, period) {
  const key = getKey(series, period);
  if (!statisticsByKey.has(key)) {
    statisticsByKey.set(key, computeStatistics(database, series, period));
  }
  return statisticsByKey.get(key);
}

export function getRecentStatistics(context, series) {
  const { statisticsByKey, recentPeriod } = getCache(context);
  return getStatistics(context.database, statisticsByKey, series, recentPeriod);
}

export function listMonthlyStatistics(context, series) {
  const { statisticsByKey, monthPeriods } = getCache(context);
  return monthPeriods.map((period) => ({
    month: period.month,
    statistics: getStatistics(context.database, statisticsByKey, series, period),
  }));
}

/** Drops the statistics of the periods that hold `report`. */
export function invalidateStatistics(context, report) {
  const { statisticsByKey, recentPeriod, monthPeriods } = getCache(context);
  for (const period of [recentPeriod, ...monthPeriods]) {
    if (period.startDate <= report.observedOn && report.observedOn <= period.endDate) {
      statisticsByKey.delete(getKey(report, period));
    }
  }
}
