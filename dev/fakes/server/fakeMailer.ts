import type { Mail, Mailer } from '@cinque/server/adapters/mailer';

export interface FakeMailer extends Mailer {
  sentMails: Mail[];
  /** Returns the 6-digit code in the latest mail to `email`. */
  getLatestCode(email: string): string;
}

export function createFakeMailer(onMail?: (mail: Mail) => void): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    sendMail(mail) {
      sentMails.push(mail);
      onMail?.(mail);
      return Promise.resolve();
    },
    getLatestCode(email) {
      const code = sentMails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0];
      if (code === undefined) {
        throw new Error(`no code was mailed to ${email}`);
      }
      return code;
    },
  };
}
