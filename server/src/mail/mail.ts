import * as field from '@compliance/domain/records/fields';
import { and, below, is } from '@compliance/domain/records/filter';
import { defineTable, type RowOf } from '@compliance/domain/records/register';
import { isId } from '@compliance/domain/records/schemas';
import { addHours, dayOf } from '@compliance/domain/time/dates';
import { users, withAccess } from '@compliance/domain/users/user';
import { hasExclusion } from '../concerns/exclusions';
import { loadOrganisation, type Work } from '../context';
import type { Feature } from '../feature';
import { enqueue, type Job } from '../jobs';
import type { Message } from '../ports/mailer';
import type { Reader, Transaction } from '../ports/store';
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

/** Returns undefined if the mail has been sent, or its recipient has lost access or is excluded from its record. */
async function composeMessage(services: Services, tx: Reader, mailId: string): Promise<Message | undefined> {
  const { publicUrl, secretKey, clock } = services;
  const [[row], organisation] = await Promise.all([
    tx.find(mail, { where: and(is('id', mailId), is('sentAt', null)) }),
    loadOrganisation({ tx }),
  ]);
  if (!row) return undefined;
  const today = dayOf(clock.now(), organisation.timeZone);
  const linkedId = row.path.split('/').find(isId);
  const [[user], isExcluded] = await Promise.all([
    tx.find(users, { where: and(is('id', row.userId), withAccess(today)), fields: ['email'] }),
    linkedId && hasExclusion(tx, linkedId, row.userId),
  ]);
  if (!user || isExcluded) return undefined;
  // On one line, so that a name cannot add paragraphs of its own to the product's mail.
  const organisationName = organisation.name.replace(/[\s\p{Cc}]+/gu, ' ');
  const { code, to = user.email }: Secrets = row.sealed ? JSON.parse(unseal(secretKey, mailId, row.sealed)) : {};
  const link = `${publicUrl}/app${row.path}${code ? `#code=${code}` : ''}`;
  return {
    messageId: `<${row.id}@${new URL(publicUrl).hostname}>`,
    to,
    subject: row.subject,
    text: `${row.text}\n\n${link}\n\nSent by NDIS Provider Compliance for ${organisationName}.\n`,
  };
}

async function updateMail(tx: Transaction, mailId: string, changes: Partial<Mail>): Promise<void> {
  const [row] = await tx.find(mail, { where: is('id', mailId), lock: true });
  if (row) await tx.put(mail, [{ ...row, ...changes }]);
}

const sendMail: Job<{ mailId: string }> = {
  name: 'send-mail',
  async run(services, { orgId, mailId }) {
    const { store, mailer, clock } = services;
    const recordAttempt = (changes: Partial<Mail>) =>
      store.transaction(orgId, (tx) => updateMail(tx, mailId, changes), { long: true });
    const message = await store.transaction(orgId, (tx) => composeMessage(services, tx, mailId), { long: true });
    if (!message) return;
    try {
      await mailer.send(message);
    } catch (error) {
      await recordAttempt({ failedAt: clock.now() });
      throw error;
    }
    await recordAttempt({ sentAt: clock.now(), sealed: null });
  },
};

async function queue(
  { tx, now }: Work,
  id: string,
  letter: Letter,
  { sealed = null, once = false }: Partial<Pick<Mail, 'sealed'>> & { once?: boolean },
): Promise<void> {
  const row = { id, orgId: tx.orgId, ...letter, sealed, queuedAt: now, failedAt: null, sentAt: null };
  if (!once) await Promise.all([tx.insert(mail, [row]), enqueue(tx, sendMail, { mailId: id })]);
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
