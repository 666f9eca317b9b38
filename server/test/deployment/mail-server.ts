import { startSmtpInbox } from '../../../dev/smtp-inbox';

/** An SMTP server that can be restarted on the same port. */
export class MailServer {
  messages = [];
  /** While true, a message goes to `stalledMessages` and its sender gets no response. */
  isStalling = false;
  stalledMessages = [];

  constructor(port) {
    this.port = port;
    this.url = `smtp://127.0.0.1:${port}`;
  }

  async start() {
    this.inbox = await startSmtpInbox((message) => {
      if (!this.isStalling) return this.messages.push(message);
      this.stalledMessages.push(message);
      return new Promise(() => {});
    }, this.port);
  }

  stop() {
    return this.inbox.close();
  }

  listMessagesTo({ email }) {
    return this.messages.filter(({ to }) => to === email);
  }
}
