import { once } from 'node:events';

import type { Mail } from '@cinque/server/adapters/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getListeningPort, LOOPBACK_ADDRESS } from '../network';

interface LocalSmtpServer {
  url: string;
  receivedMails: Partial<Mail & { from: string }>[];
  close: () => Promise<void>;
}

export async function startSmtpServer(): Promise<LocalSmtpServer> {
  const receivedMails: LocalSmtpServer['receivedMails'] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        receivedMails.push({
          from: mail.from?.value[0]?.address,
          to: session.envelope.rcptTo[0]?.address,
          subject: mail.subject,
          text: mail.text?.trim(),
        });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${getListeningPort(smtpServer.server)}`,
    receivedMails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
