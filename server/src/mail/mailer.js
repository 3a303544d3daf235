import nodemailer from 'nodemailer';
import { SECOND_MS } from '../time.js';

// Below the app's 15 s request timeout, so that a sign-in reports the mail failure itself.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({ from: mailFrom, to: { address: to }, subject, text }),
  };
}
