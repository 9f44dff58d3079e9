import type { Mailer } from '../backend/src/services/accounts/mailer';

/** Prints each message in the terminal instead of sending it. */
export const printingMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};
