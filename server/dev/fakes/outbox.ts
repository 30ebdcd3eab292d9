import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { SmsSender } from '../../src/adapters/types.js';
import { getListeningPort } from '../../src/lib/listening-port.js';

export interface OutboxMessage {
  recipient: string;
  body: string;
}

export interface Outbox {
  smtpUrl: string;
  smsSender: SmsSender;
  /** Newest first. */
  listMessages: (recipient: string) => OutboxMessage[];
  close: () => Promise<void>;
}

/** Receives email on a real SMTP server on loopback, and SMS through a fake sender. */
export async function startOutbox(onMessage?: (message: OutboxMessage) => void): Promise<Outbox> {
  const messages: OutboxMessage[] = [];
  function addMessage(message: OutboxMessage) {
    messages.unshift(message);
    onMessage?.(message);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        session.envelope.rcptTo.forEach(({ address }) =>
          addMessage({ recipient: address, body: mail.text?.trim() ?? '' }),
        );
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${getListeningPort(listener)}`,
    smsSender: {
      sendSms: ({ to, text }) => Promise.resolve(addMessage({ recipient: to, body: text })),
    },
    listMessages: (recipient) => messages.filter((message) => message.recipient === recipient),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
