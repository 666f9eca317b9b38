import { sameValue } from '@compliance/domain/audit-log/canonical';
import { referencesIn } from '@compliance/domain/records/references';
import { type BaseRecord, type Register, valueAt } from '@compliance/domain/records/register';
import { getRecordWording, wordValue } from '@compliance/domain/records/wording';
import { formatInstant } from '@compliance/domain/time/format';
import { Badge, Button, Row, RuledList, Stack, Text } from '../ui';
import { useWording, WithNames } from './wording';

interface ConflictViewProps {
  register: Register;
  /** The version that the form started from. */
  base: BaseRecord;
  /** The version now on the server. */
  current: BaseRecord;
  /** The fields that the user changed. */
  changes: object;
  onReload(keepChanges: boolean): void;
}

export function ConflictView({ register: { fields, noun }, base, current, changes, onReload }: ConflictViewProps) {
  const wording = useWording();
  const mine = { ...base, ...changes };
  const differ = (name: string, one: object, other: object) => !sameValue(valueAt(one, name), valueAt(other, name));
  const differing = Object.entries(fields).filter(([name, field]) => !field.internal && differ(name, mine, current));
  const versions = Object.entries({ 'Your version': mine, 'Saved version': current });
  return (
    <>
      <Text>{`This ${noun.one} was changed on ${formatInstant(current.updatedAt, wording.timeZone)}, while you were editing it. Your changes are not saved yet. Reload, check them and save again.`}</Text>
      <WithNames references={[mine, current].flatMap((version) => referencesIn(fields, version))} wording={wording}>
        {(named) => (
          <RuledList label="Differences">
            {differing.map(([name, field]) => (
              <Stack key={name} gap={4} style={{ paddingVertical: 12 }}>
                <Row wrap>
                  <Text bold>{field.label}</Text>
                  {name in changes && differ(name, base, current) && <Badge label="Changed in both" tone="warning" />}
                </Row>
                <Row gap={16} align="flex-start">
                  {versions.map(([title, version]) => (
                    <Stack key={title} gap={0} grow>
                      <Text size="small" colour="quiet">
                        {title}
                      </Text>
                      <Text selectable>
                        {wordValue(field, valueAt(version, name), getRecordWording(named, current)) ||
                          (field.kind === 'id' && valueAt(version, name) ? 'A different one' : 'Blank')}
                      </Text>
                    </Stack>
                  ))}
                </Row>
              </Stack>
            ))}
          </RuledList>
        )}
      </WithNames>
      <Row wrap>
        <Button label="Reload and keep my changes" kind="primary" onPress={() => onReload(true)} />
        <Button label="Reload without them" onPress={() => onReload(false)} />
      </Row>
    </>
  );
}
