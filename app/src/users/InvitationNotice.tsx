import { formatNearInstant } from '@compliance/domain/time/format';
import type { ManagedUser } from '@compliance/domain/users/rules';
import { useMoment } from '../records';
import { useGet } from '../sync';
import { Notice } from '../ui';

/** How often to look again while the mail has not left. */
const pollMs = { waiting: 1000, failed: 10_000, sent: undefined };

export function InvitationNotice({ user: { id, invitation } }: { user: ManagedUser }) {
  const moment = useMoment();
  useGet(`/users/${id}`, {}, { pollMs: invitation ? pollMs[invitation.mail] : undefined });
  if (!invitation)
    return (
      <Notice tone="warning" title="The invitation has expired">
        Resend it to give them a new link.
      </Notice>
    );
  const lasts = `Its link works until ${formatNearInstant(invitation.expiresAt, moment)}.`;
  if (invitation.sentAt) {
    return <Notice title={`The invitation was sent ${formatNearInstant(invitation.sentAt, moment)}`}>{lasts}</Notice>;
  }
  if (invitation.mail === 'waiting') return <Notice title="Sending the invitation…">{lasts}</Notice>;
  return (
    <Notice tone="warning" title="The invitation has not been sent yet">
      The mail server has not accepted it, and it will be tried again. Check the address. If it is right and this lasts,
      tell whoever runs your server.
    </Notice>
  );
}
