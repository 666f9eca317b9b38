import { type Policy, policies } from '@compliance/domain/policies/policy';
import { type PolicyReader, type PolicyReaders, wordReadership } from '@compliance/domain/policies/readership';
import { counted, formatCount } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useAsAt, useCan } from '../records';
import { useGet, useSend, useSignedIn } from '../sync';
import {
  Button,
  ConfirmButton,
  Loaded,
  Notice,
  Progress,
  Row,
  RuledList,
  SearchControl,
  Section,
  Text,
  useAnnouncer,
} from '../ui';
import { startsLike } from '../ui/form/matching';

const people = { one: 'person', many: 'people' };
const shownAtFirst = 10;
const shownEachTime = 50;

/** Who has and has not acknowledged a version. */
export function Readers({ policy }: { policy: Policy }) {
  const query = useGet<PolicyReaders>(`/policies/${policy.id}/readers`, { asAt: useAsAt() });
  return (
    <Section
      title="Acknowledgements"
      hint={policy.archivedAt ? 'As they stood when this version was archived.' : undefined}
    >
      <Loaded query={query}>{(found) => <Standing policy={policy} {...found} />}</Loaded>
    </Section>
  );
}

function Standing({ policy, readers, workersWithoutUser }: PolicyReaders & { policy: Policy }) {
  const can = useCan(policies, policy);
  const [typed, setTyped] = useState('');
  const required = readers.filter(({ mustRead }) => mustRead).length;
  const waiting = readers.filter(({ ackAt }) => !ackAt).length;
  const acknowledged = required - waiting;
  const fits = startsLike(typed);
  const found = readers.filter(({ name }) => fits(name));
  return (
    <>
      {required > 0 ? (
        <Progress
          label={`Acknowledged by ${wordReadership({ acknowledged, required })} who must read it`}
          fraction={acknowledged / required}
        />
      ) : (
        <Text colour="quiet">No user has to read this version.</Text>
      )}
      {workersWithoutUser > 0 && (
        <Notice tone="neutral">
          {`Not counted: ${counted(workersWithoutUser, { one: 'worker', many: 'workers' })} whose record is not linked to a user.`}
        </Notice>
      )}
      {waiting > 0 && policy.status === 'approved' && can('update') && <Remind policy={policy} />}
      {readers.length > shownAtFirst && <SearchControl label="Find a person" value={typed} onChange={setTyped} />}
      <Names title="Not acknowledged" readers={found.filter(({ ackAt }) => !ackAt)} />
      <Names title="Acknowledged" readers={found.filter(({ ackAt }) => ackAt)} />
      {typed !== '' && found.length === 0 && <Text colour="quiet">Nobody here has that name.</Text>}
    </>
  );
}

function Names({ title, readers }: { title: string; readers: PolicyReader[] }) {
  const { timeZone } = useSignedIn().organisation;
  const [shown, setShown] = useState(shownAtFirst);
  if (readers.length === 0) return null;
  return (
    <Section title={`${title} (${formatCount(readers.length)})`} level={3}>
      <RuledList label={title}>
        {readers.slice(0, shown).map(({ userId, name, mustRead, ackAt }) => (
          <Row key={userId} wrap justify="space-between" style={{ paddingVertical: 8 }}>
            <Text>{mustRead ? name : `${name} (not required)`}</Text>
            {ackAt !== null && (
              <Text size="small" colour="quiet">
                {formatInstant(ackAt, timeZone)}
              </Text>
            )}
          </Row>
        ))}
      </RuledList>
      {readers.length > shown && (
        <Button label="Show more" about={title} kind="plain" onPress={() => setShown(shown + shownEachTime)} />
      )}
    </Section>
  );
}

function Remind({ policy }: { policy: Policy }) {
  const [send, { toast }] = [useSend(), useAnnouncer()];
  async function remind() {
    const { reminded } = await send<{ reminded: number }>('POST', `/policies/${policy.id}/reminders`);
    if (reminded > 0) toast(`Reminding ${counted(reminded, people)} by e-mail.`);
    else toast('Nobody else who has yet to read it can sign in, so no e-mail was sent.', 'warning');
  }
  return (
    <ConfirmButton
      label="Remind the rest"
      icon={Mail}
      title="Send a reminder?"
      confirmLabel="Send reminder"
      needsConnection
      onConfirm={remind}
    >
      Everyone else who must read this version, can sign in and has not acknowledged it gets an e-mail with a link.
      Nobody gets more than one a day for it.
    </ConfirmButton>
  );
}
