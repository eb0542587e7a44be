import { startSmtpServer } from '@cinque/dev/testing/smtpServer';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './smtpMailer';

const mail = { to: 'sara@example.com', subject: 'Il codice è 123456', text: 'Scade tra 10 minuti.' };

describe('createSmtpMailer', () => {
  it('delivers a mail to the SMTP server', async () => {
    const smtpServer = await startSmtpServer();
    onTestFinished(smtpServer.close);

    await createSmtpMailer({ SMTP_URL: smtpServer.url, MAIL_FROM: 'hello@cinque.example' }).sendMail(mail);

    expect(smtpServer.receivedMails).toEqual([{ ...mail, from: 'hello@cinque.example' }]);
  });

  it('rejects when the SMTP server is down', async () => {
    const smtpServer = await startSmtpServer();
    await smtpServer.close();

    const mailer = createSmtpMailer({ SMTP_URL: smtpServer.url, MAIL_FROM: 'hello@cinque.example' });

    await expect(mailer.sendMail(mail)).rejects.toThrow('ECONNREFUSED');
  });
});
