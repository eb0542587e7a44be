import { createTransport } from 'nodemailer';
import * as z from 'zod';

import { type Environment, parseEnvironment } from '../config';
import type { Mailer } from './mailer';

// A sign-in request waits for the SMTP server, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 10_000;

const smtpConfigSchema = z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.email() });

export function createSmtpMailer(environment: Environment): Mailer {
  const config = parseEnvironment(smtpConfigSchema, environment);
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ from: { name: 'Cinque', address: config.MAIL_FROM }, ...mail });
    },
  };
}
