import { type ManagedUser, type Standing, standingOf, standings } from '@compliance/domain/users/rules';
import { useMoment } from '../records';
import { Badge, type Tone } from '../ui';

const tones: Partial<Record<Standing, Tone>> = { active: 'success', invited: 'info' };

export function StandingBadge({ user }: { user: ManagedUser }) {
  const standing = standingOf(user, useMoment().today);
  if (standing === 'invited' && !user.invitation) return <Badge label="Invitation expired" tone="warning" />;
  if (user.invitation?.mail === 'failed') return <Badge label="Invitation not sent yet" tone="warning" />;
  return <Badge label={standings[standing]} tone={tones[standing]} />;
}
