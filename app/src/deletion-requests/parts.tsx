import { type DeletionRequest, deletionStatuses } from '@compliance/domain/deletion-requests/deletion-request';
import { Badge, Facts } from '../ui';

const tones = { pending: 'warning', completed: 'success', rejected: 'neutral' } as const;

export const RequestBadge = ({ status }: Pick<DeletionRequest, 'status'>) => (
  <Badge label={deletionStatuses[status]} tone={tones[status]} />
);

const consequences = [
  {
    label: 'What goes',
    value: "The account's name, e-mail address, password, sign-ins and waiting mail. The account is disabled for good.",
  },
  {
    label: 'What stays',
    value:
      'Incidents, complaints, policy acknowledgements and history, shown under "Former user". The worker record stays as it is, name included, and so does a name that anyone typed into a record. Earlier exports and backups are not changed.',
  },
  { label: 'Why', value: 'A registered provider must keep these records for audit.' },
];

/** Told in the same words to the user who asks and to the admin who decides. */
export const Consequences = () => <Facts items={consequences} />;
