export interface Message {
  /** The same on every try, so that a message delivered twice can be recognised. */
  messageId: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(message: Message): Promise<void>;
}
