import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Message } from '../server/src/ports/mailer';

/** A real SMTP server on loopback, which hands each message to `receive` and delivers none. */
export async function startSmtpInbox(receive: (message: Message) => unknown, port = 0) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ messageId = '', subject = '', text = '' }) => receive({ messageId, to, subject, text }))
        .then(() => done(), done);
    },
  });
  // A sender that hangs up is no fault of the inbox.
  smtp.on('error', () => {});
  const listening = smtp.listen(port, '127.0.0.1');
  await once(listening, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listening.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
