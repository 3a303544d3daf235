import { MailDev } from 'maildev';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts a local SMTP server with a web page for reading what it receives. */
export async function startInbox({ smtpPort, webPort, mailDirectory }) {
  const maildev = new MailDev({
    smtp: smtpPort,
    web: webPort,
    ip: LOOPBACK_ADDRESS,
    webIp: LOOPBACK_ADDRESS,
    hideExtensions: ['STARTTLS'],
    mailDirectory,
    silent: true,
  });
  const { smtp, api } = await maildev.start();

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.getPort()}`,
    webUrl: `http://${LOOPBACK_ADDRESS}:${api.getPort()}`,
    stop: () => maildev.stop(),

    /** Newest first. */
    async listMail(recipient) {
      const emails = await smtp.getAllEmails();
      return emails
        .filter(({ to }) => to.some(({ address }) => address === recipient))
        .map(({ subject, text }) => ({ subject, text }))
        .reverse();
    },
  };
}
