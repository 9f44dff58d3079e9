import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from '../services/accounts/mailer';

/** Connects for each message, so the server starts and runs while the mail server is down. */
export function createSmtpMailer({ smtpUrl, from }: Config['mail']): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
