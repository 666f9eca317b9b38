import { appendFile, readFile } from 'node:fs/promises';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Message } from '../server/src/ports/mailer';
import { startSmtpInbox } from './smtp-inbox';

export const mailboxPath = '/dev/mailbox';

const renderMessage = ({ to, subject, text }: Message) => `<article>
  <h2>${escapeHtml(subject)}</h2>
  <p>To ${escapeHtml(to)}</p>
  <pre>${escapeHtml(text).replace(/^https?:\/\/\S+$/gm, '<a href="$&">$&</a>')}</pre>
</article>`;

const renderPage = (messages: Message[]) => `<!doctype html>
<html lang="en-AU">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Dev mailbox</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui; }
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
  article { border-top: 1px solid GrayText; }
  h2 { font-size: 1.1rem; margin-bottom: 0; }
  h2 + p { margin-top: 0; }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
</style>
<h1>Dev mailbox</h1>
<p>Everything that the dev server has sent, newest first. None of it leaves this machine. Reload to see more.</p>
${messages.map(renderMessage).join('\n') || '<p>No mail yet.</p>'}`;

/** Takes the server's mail over SMTP and keeps it in a file, so that it outlives a reload. */
export async function openMailbox(file: string) {
  await appendFile(file, '');
  const { url } = await startSmtpInbox((message) => appendFile(file, `${JSON.stringify(message)}\n`));
  const readNewestFirst = async () =>
    (await readFile(file, 'utf8'))
      .split('\n')
      .filter(Boolean)
      .map((line): Message => JSON.parse(line))
      .reverse();
  return {
    smtpUrl: url,
    serveOn(http: FastifyInstance) {
      http.get(mailboxPath, async (_, reply) => reply.type('text/html').send(renderPage(await readNewestFirst())));
    },
  };
}
