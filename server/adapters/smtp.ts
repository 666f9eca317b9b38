import { createTransport } from 'nodemailer';
import type { Mailer } from '../src/ports/mailer';
import { isLocalHost } from './local-host';

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  // nodemailer reads its options from the URL's query, so the operator's own settings there win.
  const url = new URL(smtpUrl);
  const defaults = { connectionTimeout: '20000', greetingTimeout: '20000', socketTimeout: '60000' };
  const tlsIsStated = ['requireTLS', 'ignoreTLS'].some((option) => url.searchParams.has(option));
  if (!tlsIsStated) url.searchParams.set(isLocalHost(url.hostname) ? 'ignoreTLS' : 'requireTLS', 'true');
  for (const [option, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, value);
  }
  const transport = createTransport(url.href);

  return {
    async send({ to, ...message }) {
      await transport.sendMail({
        ...message,
        from,
        // As an object, the address is never parsed as a list.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
