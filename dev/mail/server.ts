import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { PORTS } from '../ports';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/**
 * Starts an SMTP server on loopback that accepts every message, and an HTTP inbox that lists the
 * messages for an address at `/?to=<address>`. Returns the function that stops both.
 */
export async function startMailServer(onMail?: (mail: ReceivedMail) => void): Promise<() => void> {
  const receivedMails: ReceivedMail[] = [];

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (credentials, _session, callback) => callback(null, { user: credentials.username }),
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const recipient of session.envelope.rcptTo) {
          const mail = { to: recipient.address, subject, text, html: html || '' };
          receivedMails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });

  const inboxServer = createServer((request, response) => {
    const address = new URL(request.url ?? '/', 'http://localhost').searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(receivedMails.filter((mail) => mail.to === address)));
  });

  await Promise.all([
    once(smtpServer.listen(PORTS.smtp, '127.0.0.1'), 'listening'),
    once(inboxServer.listen(PORTS.inbox, '127.0.0.1'), 'listening'),
  ]);
  return () => {
    smtpServer.close();
    inboxServer.close();
  };
}
