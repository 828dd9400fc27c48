import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { formatLoopbackUrl, LOOPBACK_HOST } from '../ports';
import type { MailMessage } from './mailMessage';

/** Mail to an address that starts with this bounces. */
const REFUSED_ADDRESS_PREFIX = 'bounce';

interface MailSink {
  smtpPort: number;
  /** `GET /?to=<address>` lists the messages, oldest first; `to` is optional. */
  inboxUrl: string;
  clearInbox: () => void;
  stop: () => Promise<void>;
}

/** Starts an SMTP server that keeps mail in memory. Both listeners bind to loopback only. */
export async function startMailSink(
  corsOrigins: string[],
  onMessage?: (message: MailMessage) => void,
): Promise<MailSink> {
  const messages: MailMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      const refusal = Object.assign(new Error('No such user'), {
        responseCode: 550,
      });
      callback(address.startsWith(REFUSED_ADDRESS_PREFIX) ? refusal : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const receivedAt = new Date().toISOString();
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text, receivedAt };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`Mail sink: ${error.message}`));

  const inboxServer = createServer((request, response) => {
    const { origin } = request.headers;
    if (origin && corsOrigins.includes(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    const to = new URLSearchParams(request.url?.split('?')[1]).get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(
      JSON.stringify(messages.filter(message => !to || message.to === to)),
    );
  });

  await Promise.all([
    once(smtpServer.listen(0, LOOPBACK_HOST), 'listening'),
    once(inboxServer.listen(0, LOOPBACK_HOST), 'listening'),
  ]);

  return {
    smtpPort: (smtpServer.server.address() as AddressInfo).port,
    inboxUrl: formatLoopbackUrl((inboxServer.address() as AddressInfo).port),
    clearInbox: () => messages.splice(0),
    stop: async () => {
      inboxServer.close().closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
