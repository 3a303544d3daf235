import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP listener on loopback. Set `refusalCode` to make it refuse recipients, and `isDown` to
 * make it refuse connections.
 */
export async function startMailbox() {
  const mailbox = { mails: [], refusalCode: null, isDown: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(session, callback) {
      callback(mailbox.isDown && Object.assign(new Error('Unavailable'), { responseCode: 421 }));
    },
    onRcptTo(address, session, callback) {
      const responseCode = mailbox.refusalCode;
      const refusal = new Error(`Recipient ${address.address} refused`);
      callback(responseCode && Object.assign(refusal, { responseCode }));
    },
    async onData(stream, session, callback) {
      const { subject, text } = await simpleParser(stream);
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      mailbox.mails.push({ recipients, subject, text });
      callback();
    },
  });
  // A client that is killed in mid-delivery resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const listMail = (email) => mailbox.mails.filter(({ recipients }) => recipients.includes(email));
  return Object.assign(mailbox, {
    smtpUrl: `smtp://127.0.0.1:${server.server.address().port}`,
    listMail,
    getLatestCode: (email) => listMail(email).at(-1).text.match(/\d{6}/)[0],
    stop: () => new Promise((resolve) => server.close(resolve)),
  });
}
