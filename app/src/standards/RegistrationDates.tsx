import { midTermExemption, registrationDates } from '@compliance/domain/standards/key-dates';
import type { Registration } from '@compliance/domain/standards/registration';
import { formatDay } from '@compliance/domain/time/format';
import { ListItem, RuledList, Text } from '../ui';

/** The mid-term audit and the renewal window, each with its working. */
export function RegistrationDates({ registration }: { registration: Registration }) {
  const exemption = midTermExemption(registration);
  return (
    <>
      <RuledList label="Registration dates">
        {registrationDates(registration).map(({ kind, day, title, working }) => (
          <ListItem key={kind} title={`${formatDay(day)}: ${title}`} detail={working} />
        ))}
      </RuledList>
      {exemption !== undefined && (
        <Text
          size="small"
          colour="quiet"
        >{`No mid-term audit is shown, because ${exemption} (Registration Rules s 13B).`}</Text>
      )}
    </>
  );
}
