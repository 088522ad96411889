import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './emulatorSettings';

const WAIT_TIMEOUT_MS = 15_000;

export interface ReceivedMail {
  /** The envelope's recipients. */
  recipients: string[];
  subject: string;
  text: string;
  html: string | null;
  /** The first six-digit number in `text`. */
  code: string | null;
}

export interface MailSink {
  smtpUrl: string;
  /** Every message so far, oldest first. */
  messages: ReceivedMail[];
  /** Resolves with the oldest message to `recipient` that no earlier call has returned. */
  waitForMessage(recipient: string): Promise<ReceivedMail>;
  getLastCode(): string | null;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps messages in memory. Port 0 takes a free port. */
export async function startMailSink(port = 0): Promise<MailSink> {
  const messages: ReceivedMail[] = [];
  const returnedMessages = new Set<ReceivedMail>();
  const events = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        const code = text.match(/\b\d{6}\b/)?.[0] ?? null;
        messages.push({ recipients, subject, text, html: html || null, code });
        events.emit('message');
        callback();
      }, callback);
    },
  });
  // A client that drops its connection raises an error event, which must not end the process.
  smtpServer.on('error', () => {});
  const server = smtpServer.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  async function waitForMessage(recipient: string): Promise<ReceivedMail> {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    for (;;) {
      const message = messages.find(
        (mail) => mail.recipients.includes(recipient) && !returnedMessages.has(mail),
      );
      if (message) {
        returnedMessages.add(message);
        return message;
      }
      await once(events, 'message', { signal }).catch(() => {
        throw new Error(`No message for ${recipient} arrived within ${WAIT_TIMEOUT_MS} ms.`);
      });
    }
  }

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    messages,
    waitForMessage,
    getLastCode: () => messages.findLast(({ code }) => code)?.code ?? null,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
