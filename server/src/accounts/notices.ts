import { formatInstant } from '@compliance/domain/time/format';
import type { Work } from '../context';
import type { Letter } from '../mail/mail';

/** Tells a user of a change to how they sign in, so that they can act if it was not theirs. */
export const securityNotice = ({ now, timeZone }: Work, userId: string, subject: string): Letter => ({
  userId,
  subject,
  text: `${subject} on ${formatInstant(now, timeZone)}. If you did not expect this, tell your organisation's admin now.`,
  path: '/settings',
});
