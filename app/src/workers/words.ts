import type { Day } from '@compliance/domain/time/dates';
import { formatDay, formatNearDay } from '@compliance/domain/time/format';
import type { Credential } from '@compliance/domain/workers/credentials';

export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

export const wordExpiry = (expiresAt: Day | null, today: Day) =>
  expiresAt ? `${expiresAt < today ? 'Expired' : 'Expires'} ${formatNearDay(expiresAt, today)}` : 'No expiry';

export const wordCredential = ({ number, issuedAt, expiresAt }: Credential, today: Day) =>
  dotted(number && `No. ${number}`, issuedAt && `Issued ${formatDay(issuedAt)}`, wordExpiry(expiresAt, today));
