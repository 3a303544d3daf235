import { MINUTE_MS } from '../time.js';
import { MAIL_TEMPLATES } from './mail-templates.js';
import { deleteQueuedMail, findDueMail, insertQueuedMail, postponeMail } from './queries.js';

const MAX_RETRY_DELAY_MINUTES = 30;
// A failed login or a relay policy refuses every recipient, until the operator corrects it.
const SENDER_REFUSAL = /^(530|5\d\d[ -]5\.7\.)/;

/** Call it in the transaction of the change that the mail reports. */
export function enqueueMail({ database, clock }, userId, template) {
  const { topic = null } = MAIL_TEMPLATES[template];
  insertQueuedMail(database, { userId, template, topic, dueAt: clock.now() });
}

function isRecipientRefused(error) {
  return (
    error.command === 'RCPT TO' && error.responseCode >= 500 && !SENDER_REFUSAL.test(error.response)
  );
}

/** Returns false when the mail stays queued for a retry. */
async function deliverMail({ database, clock, mailer, logger }, mail) {
  try {
    await mailer.send({ to: mail.email, ...MAIL_TEMPLATES[mail.template] });
  } catch (error) {
    logger.warn({ err: error, template: mail.template }, 'Mail delivery failed');
    if (!isRecipientRefused(error)) {
      const delayMinutes = Math.min(2 ** mail.attemptCount, MAX_RETRY_DELAY_MINUTES);
      postponeMail(database, mail.rowId, clock.now() + delayMinutes * MINUTE_MS);
      return false;
    }
  }
  deleteQueuedMail(database, mail.rowId);
  return true;
}

/** Stops at the first failure, because the next mail would meet the same SMTP server. */
export async function deliverDueMail(context, stopSignal) {
  while (!stopSignal?.aborted) {
    const mail = findDueMail(context.database, context.clock.now());
    if (!mail || !(await deliverMail(context, mail))) return;
  }
}
