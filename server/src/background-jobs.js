import { setTimeout as delay } from 'node:timers/promises';
import { runAlertJobs } from './alerts/jobs.js';
import { deleteExpiredCredentials } from './auth/queries.js';
import { deleteExpiredIdempotencyKeys } from './http/idempotency.js';
import { deliverDueMail } from './notifications/mail-queue.js';
import { enqueueUnreadMail } from './notifications/unread-mail.js';
import { deleteUnreferencedPhotos } from './photos/service.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from './time.js';

const JOBS = [
  { run: runAlertJobs, intervalMs: SECOND_MS },
  { run: deliverDueMail, intervalMs: SECOND_MS },
  { run: enqueueUnreadMail, intervalMs: MINUTE_MS },
  { run: deleteUnreferencedPhotos, intervalMs: MINUTE_MS },
  { run: deleteExpiredCredentials, intervalMs: HOUR_MS },
  { run: deleteExpiredIdempotencyKeys, intervalMs: HOUR_MS },
];

async function repeatJob(context, { run, intervalMs }, signal) {
  while (!signal.aborted) {
    try {
      await run(context, signal);
    } catch (error) {
      context.logger.error({ err: error, job: run.name }, 'Background job failed');
    }
    // The delay rejects only when the signal aborts, which ends the loop.
    await delay(intervalMs, undefined, { signal }).catch(() => {});
  }
}

/** Returns a function that stops the jobs and resolves when the running ones have finished. */
export function startBackgroundJobs(context) {
  const controller = new AbortController();
  const loops = JOBS.map((job) => repeatJob(context, job, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
