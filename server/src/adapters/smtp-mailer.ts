import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import type { Mailer } from './types.js';

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ from: config.MAIL_FROM, ...mail });
    },
  };
}
