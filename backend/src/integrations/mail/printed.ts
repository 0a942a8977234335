/** Mail for local mode, printed in the terminal that runs the server. */

import type { Mailer } from './mailer';

export const printedMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
};
