import { commissionContact } from '@compliance/domain/complaints/commission';
import { isEveryManagerConcerned } from '@compliance/domain/records/concerns';
import { roleNames } from '@compliance/domain/users/roles';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { Linking } from 'react-native';
import type { Person } from '../records/people';
import { Button, MultiSelectField, Notice, Text } from '../ui';

const callCommission = () => Linking.openURL(`tel:${commissionContact.phone.replace(/ /g, '')}`);

/** Edits `concernsUserIds`, and warns when a chosen admin will or may still see the report. */
export const ConcernsQuestion = memo(function ConcernsQuestion({ people }: { people: readonly Person[] }) {
  const selectedIds: string[] = useWatch({ name: 'concernsUserIds' }) ?? [];
  // Disabled managers are offered, because one who is stood down may be enabled again.
  const options = people
    .filter(({ id, role, active }) => selectedIds.includes(id) || (role !== 'auditor' && (active || role !== 'staff')))
    .map(({ id, name, role, active }) => ({ value: id, label: name, hint: active ? roleNames[role] : 'Disabled' }));
  return (
    <>
      <MultiSelectField
        name="concernsUserIds"
        label="Is it about a manager or colleague?"
        hint="It is hidden from anyone you choose."
        placeholder="No"
        options={options}
        optional
      />
      <ConcernedAdminWarning selectedIds={selectedIds} people={people} />
    </>
  );
});

function ConcernedAdminWarning({ selectedIds, people }: { selectedIds: string[]; people: readonly Person[] }) {
  const activePeople = people.filter(({ active, joined }) => active && joined);
  const [admin, ...otherAdmins] = activePeople.filter(({ id, role }) => role === 'admin' && selectedIds.includes(id));
  if (!admin) return null;
  const willBeSeen = isEveryManagerConcerned(selectedIds, activePeople);
  const adminName = otherAdmins.length > 0 ? 'One of the admins you chose' : admin.name;
  return (
    <Notice
      urgent
      tone={willBeSeen ? 'warning' : 'info'}
      title={willBeSeen ? `${adminName} will see this` : `${adminName} could see this later`}
      actions={<Button label={`Call ${commissionContact.phone}`} icon={Phone} onPress={callCommission} />}
    >
      <Text>
        {willBeSeen ? 'There is no other manager to handle it.' : 'That happens only if no other manager is left.'} You
        can also tell the NDIS Commission, by phone or at {commissionContact.website}.
      </Text>
    </Notice>
  );
}
