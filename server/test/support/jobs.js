import { deliverDueMail } from '../../src/notifications/mail-queue.js';
import { enqueueUnreadMail } from '../../src/notifications/unread-mail.js';

/** Advances the clock by `delayMs` and runs the jobs that queue and deliver mail. */
export async function runMailJobs({ context, clock }, delayMs) {
  clock.advance(delayMs);
  enqueueUnreadMail(context);
  await deliverDueMail(context);
}
