import mapValues from 'lodash-es/mapValues.js';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';

const RATE_LIMITS = {
  codesPerEmail: { maxCount: 5, windowSeconds: 15 * 60 },
  codesPerIp: { maxCount: 30, windowSeconds: 15 * 60 },
  signInsPerIp: { maxCount: 60, windowSeconds: 15 * 60 },
  searches: { maxCount: 120, windowSeconds: 60 },
  mapViews: { maxCount: 600, windowSeconds: 60 },
  messages: { maxCount: 120, windowSeconds: 60 },
  conversations: { maxCount: 60, windowSeconds: 60 * 60 },
  uploads: { maxCount: 120, windowSeconds: 60 * 60 },
  flags: { maxCount: 60, windowSeconds: 60 * 60 },
};

export function createRateLimiters(multiplier) {
  return mapValues(
    RATE_LIMITS,
    ({ maxCount, windowSeconds }) =>
      new RateLimiterMemory({ points: Math.ceil(maxCount * multiplier), duration: windowSeconds }),
  );
}

/** Counts one use of the limit `limitName` by `key`: a user id, an email or an IP address. */
export async function consumeRateLimit({ rateLimiters, clock }, limitName, key) {
  try {
    await rateLimiters[limitName].consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const { points, duration } = rateLimiters[limitName];
    throw new ApiError(
      'rate_limited',
      `Rate limit ${limitName} (${points} per ${duration} s) is exceeded`,
      { retryAt: clock.now() + rejection.msBeforeNext },
    );
  }
}
