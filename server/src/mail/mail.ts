import * as field from '@compliance/domain/records/fields';
import { and, is } from '@compliance/domain/records/filter';
import { defineTable, type RowOf } from '@compliance/domain/records/register';
import { users, withAccess } from '@compliance/domain/users/user';
import { asSystem, loadOrganisation, type Work } from '../context';
import type { Feature } from '../feature';
import { enqueue, type Job } from '../jobs';
import type { Message } from '../ports/mailer';
import { idFor, newId } from '../records/ids';
import type { Services } from '../services';

/** Each e-mail to a user. Its address is looked up when it is sent, and never stored here. */
export const mail = defineTable('mail', {
  userId: field.id('Recipient'),
  subject: field.text('Subject'),
  text: field.longText('Text'),
  /** The screen that its link opens: `/incidents/…`. */
  path: field.text('Screen'),
  queuedAt: field.instant('Queued'),
  failedAt: field.optional(field.instant('Last failed')),
  sentAt: field.optional(field.instant('Sent')),
});

export type Mail = RowOf<typeof mail>;

/** Undefined when there is nothing left to send: it has gone, or its recipient has lost access. */
async function compose({ publicUrl }: Services, work: Work, mailId: string): Promise<Message | undefined> {
  const [waiting] = await work.tx.find(mail, { where: and(is('id', mailId), is('sentAt', null)) });
  if (!waiting) return undefined;
  const [user] = await work.tx.find(users, { where: and(is('id', waiting.userId), withAccess(work.today)) });
  if (!user) return undefined;
  const { name } = await loadOrganisation(work);
  return {
    messageId: `<${waiting.id}@${new URL(publicUrl).hostname}>`,
    to: user.email,
    subject: waiting.subject,
    text: `${waiting.text}\n\n${publicUrl}/app${waiting.path}\n\nSent by NDIS Provider Compliance for ${name}.\n`,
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
          found.map((row) => ({ ...row, [time]: now })),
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

/**
 * Sends an e-mail if the transaction commits. It may name a kind, a reference and a time, and never a
 * record's content. With `once`, a user is sent at most one e-mail of that name, ever.
 */
export async function queueMail(
  { tx, now }: Work,
  { once, ...letter }: Pick<Mail, 'userId' | 'subject' | 'text' | 'path'> & { once?: string },
): Promise<void> {
  const id = once ? idFor(letter.userId, once) : newId();
  const row = { id, orgId: tx.orgId, ...letter, queuedAt: now, failedAt: null, sentAt: null };
  if (await tx.putIfAbsent(mail, row)) await enqueue(tx, sendMail, { mailId: id });
}

export const mailFeature: Feature = { jobs: [sendMail] };
