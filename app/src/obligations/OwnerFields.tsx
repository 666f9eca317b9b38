import { managers } from '@compliance/domain/users/roles';
import { PersonField } from '../records';
import { DateField } from '../ui';

/** Who answers for an obligation or a risk, and when they next look at it. */
export const OwnerFields = () => (
  <>
    <PersonField name="ownerId" label="Owner" optional roles={managers} hint="A director or compliance manager." />
    <DateField name="reviewDate" label="Review date" optional />
  </>
);
