import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

/** Plain text only, so that users' text can never become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
  close(): void;
}

export function createSmtpMailer(settings: Settings): Mailer {
  const url = new URL(settings.SMTP_URL);
  url.searchParams.set('pool', 'true');
  const transport = createTransport(url.href, { from: settings.MAIL_FROM });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
