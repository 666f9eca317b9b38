import * as field from '@compliance/domain/records/fields';
import { and, below, is } from '@compliance/domain/records/filter';
import { defineTable, type RowOf } from '@compliance/domain/records/register';
import { isId } from '@compliance/domain/records/schemas';
import { addHours } from '@compliance/domain/time/dates';
import { users, withAccess } from '@compliance/domain/users/user';
import { hasExclusion } from '../concerns/exclusions';
import { asSystem, loadOrganisation, type Work } from '../context';
import type { Feature } from '../feature';
import { enqueue, type Job } from '../jobs';
import type { Message } from '../ports/mailer';
import { idFor, newId } from '../records/ids';
import { seal, unseal } from '../sealing';
import type { Services } from '../services';

/** Each e-mail to a user. Their address is looked up when it is sent. */
export const mail = defineTable('mail', {
  userId: field.id('Recipient'),
  subject: field.text('Subject'),
  text: field.longText('Text'),
  /** The screen that its link opens: `/incidents/…`. */
  path: field.text('Screen'),
  /** Its `Secrets`, encrypted. They are kept only until it has gone. */
  sealed: field.optional(field.longText('Secrets')),
  queuedAt: field.instant('Queued'),
  failedAt: field.optional(field.instant('Last failed')),
  sentAt: field.optional(field.instant('Sent')),
});

export type Mail = RowOf<typeof mail>;

/** What a waiting e-mail must remember, and the database must not show. */
interface Secrets {
  /** Goes into the link, the same on every try. */
  code?: string;
  /** An address that is no longer, or not yet, the user's own. */
  to?: string;
}

export type Letter = Pick<Mail, 'userId' | 'subject' | 'text' | 'path'>;

/** Undefined when there is nothing left to send: it has gone, or its recipient has lost access. */
async function compose({ publicUrl, secretKey }: Services, work: Work, mailId: string): Promise<Message | undefined> {
  const [waiting] = await work.tx.find(mail, { where: and(is('id', mailId), is('sentAt', null)) });
  if (!waiting) return undefined;
  const [user] = await work.tx.find(users, { where: and(is('id', waiting.userId), withAccess(work.today)) });
  if (!user) return undefined;
  const linkedId = waiting.path.split('/').find(isId);
  if (linkedId && (await hasExclusion(work.tx, linkedId, user.id))) return undefined;
  // On one line, so that a name cannot add paragraphs of its own to the product's mail.
  const name = (await loadOrganisation(work)).name.replace(/[\s\p{Cc}]+/gu, ' ');
  const { code, to = user.email }: Secrets = waiting.sealed
    ? JSON.parse(unseal(secretKey, mailId, waiting.sealed))
    : {};
  const link = `${publicUrl}/app${waiting.path}${code ? `#code=${code}` : ''}`;
  return {
    messageId: `<${waiting.id}@${new URL(publicUrl).hostname}>`,
    to,
    subject: waiting.subject,
    text: `${waiting.text}\n\n${link}\n\nSent by NDIS Provider Compliance for ${name}.\n`,
  };
}

const sendMail: Job<{ mailId: string }> = {
  name: 'send-mail',
  async run(services, { orgId, mailId }) {
    const mark = (time: 'sentAt' | 'failedAt') =>
      asSystem(services, orgId, async ({ tx, now }) => {
        const found = await tx.find(mail, { where: is('id', mailId), lock: true });
        await tx.put(
          mail,
          found.map((row) => ({ ...row, [time]: now, sealed: time === 'sentAt' ? null : row.sealed })),
        );
      });
    const message = await asSystem(services, orgId, (work) => compose(services, work, mailId));
    if (!message) return;
    try {
      await services.mailer.send(message);
    } catch (error) {
      await mark('failedAt');
      throw error;
    }
    await mark('sentAt');
  },
};

async function queue(
  { tx, now }: Work,
  id: string,
  letter: Letter,
  { sealed = null, once = false }: Partial<Pick<Mail, 'sealed'>> & { once?: boolean },
): Promise<void> {
  const row = { id, orgId: tx.orgId, ...letter, sealed, queuedAt: now, failedAt: null, sentAt: null };
  if (!once) await Promise.all([tx.put(mail, [row]), enqueue(tx, sendMail, { mailId: id })]);
  else if (await tx.putIfAbsent(mail, row)) await enqueue(tx, sendMail, { mailId: id });
}

/**
 * Sends an e-mail if the transaction commits. It may name a kind, a reference and a time, and never a
 * record's content. With `once`, a user is sent at most one e-mail of that name within `mailRetentionDays`.
 */
export const queueMail = (work: Work, { once, ...letter }: Letter & { once?: string }) =>
  queue(work, once ? idFor(letter.userId, once) : newId(), letter, { once: Boolean(once) });

/** Sends an e-mail that carries a code, or that goes to a former address. Answers its id. */
export async function queueSealedMail(
  { secretKey }: Services,
  work: Work,
  letter: Letter,
  secrets: Secrets,
): Promise<string> {
  const id = newId();
  await queue(work, id, letter, { sealed: seal(secretKey, id, JSON.stringify(secrets)) });
  return id;
}

const mailRetentionDays = 90;

export const removeOldMail = ({ tx, now }: Work) =>
  tx.remove(mail, below('queuedAt', addHours(now, -24 * mailRetentionDays)));

export const mailFeature: Feature = { jobs: [sendMail] };
