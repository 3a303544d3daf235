import { randomInt } from 'node:crypto';
import { hashWithSecret } from '../crypto.js';
import { ApiError } from '../errors.js';
import { MINUTE_MS } from '../time.js';
import { deleteSignInCode, recordSignInAttempt, replaceSignInCode } from './queries.js';
import { createSession } from './sessions.js';

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

function hashCredentials({ hmacSecret }, email, code) {
  return {
    emailHash: hashWithSecret(hmacSecret, 'email', email),
    codeHash: hashWithSecret(hmacSecret, 'sign-in-code', `${email}:${code}`),
  };
}

/** Sends at once, bypassing the mail queue, which would have to store the code unhashed. */
export async function sendSignInCode({ database, clock, mailer, settings }, email) {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  try {
    await mailer.send({
      to: email,
      subject: 'Your Headroom sign-in code',
      text: [
        `Your Headroom sign-in code is ${code}`,
        `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  } catch (cause) {
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail', { cause });
  }
  // Stored last, so that a failed mail leaves the previous code valid.
  replaceSignInCode(database, {
    ...hashCredentials(settings, email, code),
    expiresAt: clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  });
}

/** Returns a new session's tokens. Must not run in a transaction, which would undo the attempt. */
export function redeemSignInCode(context, email, code) {
  const { database, clock, settings } = context;
  const { emailHash, codeHash } = hashCredentials(settings, email, code.replace(/\s/g, ''));
  const storedCode = database.transaction(() => recordSignInAttempt(database, emailHash));
  const isValid =
    storedCode?.codeHash === codeHash &&
    storedCode.attemptCount <= MAX_ATTEMPT_COUNT &&
    storedCode.expiresAt > clock.now();
  if (!isValid) {
    throw new ApiError('invalid_code', 'code is incorrect, used or expired', { field: 'code' });
  }
  return database.transaction(() => {
    deleteSignInCode(database, emailHash);
    return createSession(context, email);
  });
}
