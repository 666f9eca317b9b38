import { isUnfinished } from '@compliance/domain/exports/run';
import { findingNoun, type ShownCheck, type ShownFinding, wordPlace } from '@compliance/domain/integrity/check';
import { modules } from '@compliance/domain/modules';
import { counted, formatCount } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import { Fingerprint } from '../exports/Fingerprint';
import { useRun } from '../exports/useRun';
import { usePeople } from '../records';
import { useSignedIn } from '../sync';
import { Facts, ListItem, Loaded, Notice, Progress, RuledList, Text } from '../ui';

export function wordResult({ status, findingCount }: Pick<ShownCheck, 'status' | 'findingCount'>): string {
  if (status !== 'ready') return status === 'failed' ? 'The check could not finish' : 'Under way';
  return findingCount === 0 ? 'No problems found' : `${counted(findingCount, findingNoun)} found`;
}

const pathOf = ({ register, recordId }: ShownFinding) =>
  modules.some(({ name }) => name === register) ? `/${register}/${recordId}` : undefined;

function Findings({ check }: { check: ShownCheck }) {
  if (check.findingCount === 0) {
    return (
      <Notice tone="success" title={wordResult(check)}>
        The log is unbroken, the records and their past versions agree with it, and each file matches its fingerprint.
      </Notice>
    );
  }
  const unlisted = check.findingCount - check.findings.length;
  return (
    <>
      <Notice tone="danger" title={wordResult(check)}>
        Something was changed or lost outside the app. Tell whoever runs your server, and keep your backups and earlier
        audit packs.
      </Notice>
      {check.findings.length > 0 && (
        <RuledList label="Problems">
          {check.findings.map((finding, index) => (
            <ListItem
              key={index}
              title={wordPlace(finding)}
              detail={<Text>{finding.problem}</Text>}
              to={pathOf(finding)}
            />
          ))}
        </RuledList>
      )}
      {unlisted > 0 && (
        <Text colour="quiet">
          {`Not listed: ${counted(unlisted, findingNoun)}. The list leaves out records that you cannot open, and stops at 100. Whoever runs your server can see more.`}
        </Text>
      )}
    </>
  );
}

function Result({ check }: { check: ShownCheck }) {
  const [{ nameOf }, { timeZone }] = [usePeople(), useSignedIn().organisation];
  if (isUnfinished(check))
    return <Progress label="Checking the log, records and files" fraction={check.progress / 100} />;
  if (!check.head) {
    return (
      <Notice tone="danger" title={wordResult(check)}>
        Try again. If it fails again, tell whoever runs your server.
      </Notice>
    );
  }
  return (
    <>
      <Findings check={check} />
      <Facts
        items={[
          { label: 'Checked by', value: `${nameOf(check.userId)}, ${formatInstant(check.requestedAt, timeZone)}` },
          { label: 'Log entries', value: formatCount(check.head.seq) },
          { label: 'Last link', value: <Fingerprint label="Last link" value={check.head.link} /> },
        ]}
      />
    </>
  );
}

export function CheckResult({ id }: { id: string }) {
  return (
    <Loaded query={useRun<ShownCheck>(`/integrity-checks/${id}`, wordResult)}>
      {(check) => <Result check={check} />}
    </Loaded>
  );
}
