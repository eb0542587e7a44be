import { once } from 'node:events';

import type { Mail } from '@cinque/server/adapters/mailer';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { getListeningPort, LOOPBACK_ADDRESS } from '../network';

interface LocalSmtpServer {
  url: string;
  receivedMails: Partial<Mail & { from: string }>[];
  /** While `isAvailable` is false, each connection is refused with status 421. */
  setAvailable: (isAvailable: boolean) => void;
  close: () => Promise<void>;
}

export async function startSmtpServer(): Promise<LocalSmtpServer> {
  const receivedMails: LocalSmtpServer['receivedMails'] = [];
  let connectionError: Error | undefined;
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(connectionError),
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
    setAvailable(isAvailable) {
      connectionError = isAvailable
        ? undefined
        : Object.assign(new Error('unavailable'), { responseCode: 421 });
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
