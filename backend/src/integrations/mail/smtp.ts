/** Mail through the operator's own SMTP server. */

import { SECOND } from '@outage/contract';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

const TIMEOUT = 10 * SECOND;

export function smtpMailer(url: string, address: string): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT },
    { from: { name: 'Outage Checker', address } },
  );
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}
