import type { Document } from '@compliance/domain/documents/document';
import type { Cell, ShownWorker } from '@compliance/domain/screening/standing';
import { type Credential, newestOfEachKind } from '@compliance/domain/workers/credentials';
import { kindKeyOf } from '@compliance/domain/workers/kinds';
import { workers } from '@compliance/domain/workers/worker';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useOpenDocument } from '../documents';
import { hrefOf } from '../navigation';
import { useCan, useMoment } from '../records';
import { StateBadge } from '../screening/badges';
import { useSend } from '../sync';
import { Badge, Button, Row, RuledList, Section, Stack, Text } from '../ui';
import { wordCredential } from './words';

export function Credentials({ worker }: { worker: ShownWorker }) {
  const can = useCan(workers, worker);
  const [earlierShown, showEarlier] = useState(false);
  const newest = newestOfEachKind(worker.credentials);
  const earlier = worker.credentials.filter((credential) => newest.get(kindKeyOf(credential.kind)) !== credential);
  return (
    <Section
      title="Credentials"
      action={
        can('update') && (
          <Button
            label="Add"
            about="credential"
            kind="plain"
            icon={Plus}
            to={`/workers/${worker.id}/credentials/new`}
            needsConnection
          />
        )
      }
    >
      <RuledList label="Credentials">
        {worker.screening?.cells.map(({ kind, state }) => (
          <CredentialRow key={kind} worker={worker} kind={kind} state={state} held={newest.get(kindKeyOf(kind))} />
        ))}
      </RuledList>
      {earlier.length > 0 && (
        <Row>
          <Button
            label={`${earlierShown ? 'Hide' : 'Show'} earlier credentials (${earlier.length})`}
            kind="plain"
            onPress={() => showEarlier(!earlierShown)}
          />
        </Row>
      )}
      {earlierShown && (
        <RuledList label="Earlier credentials">
          {earlier.map((held) => (
            <CredentialRow key={held.id} worker={worker} kind={held.kind} held={held} />
          ))}
        </RuledList>
      )}
    </Section>
  );
}

interface CredentialRowProps {
  worker: ShownWorker;
  kind: string;
  /** Left out for one that a newer credential has replaced. */
  state?: Cell['state'];
  held: Credential | undefined;
}

function CredentialRow({ worker, kind, state, held }: CredentialRowProps) {
  const [can, { today }, send, open] = [useCan(workers, worker), useMoment(), useSend(), useOpenDocument()];
  const path = `/workers/${worker.id}`;
  const renewable = state !== undefined && state !== 'not_required' && can('handIn');
  return (
    <Row wrap style={{ paddingVertical: 8, rowGap: 0, minHeight: 60 }}>
      <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 }}>
        <Row wrap style={{ rowGap: 0 }}>
          <Text bold>{kind}</Text>
          {state ? <StateBadge state={state} /> : <Badge label="Replaced" />}
        </Row>
        {held && (
          <Text size="small" colour="quiet" selectable>
            {wordCredential(held, today)}
          </Text>
        )}
      </Stack>
      <Row gap={0}>
        {held?.documentId && (
          <Button
            label="Open document"
            about={kind}
            kind="plain"
            icon={FileText}
            iconOnly
            needsConnection
            onPress={async () => open(await send<Document>('GET', `/documents/${held.documentId}`))}
          />
        )}
        {held && can('update') && (
          <Button
            label="Correct"
            about={kind}
            kind="plain"
            icon={Pencil}
            iconOnly
            to={`${path}/credentials/${held.id}`}
            needsConnection
          />
        )}
        {renewable && (
          <Button
            label={can('update') ? (held ? 'Renew' : 'Add') : 'Hand in'}
            about={kind}
            kind="plain"
            to={hrefOf(`${path}/${can('update') ? 'credentials' : 'hand-ins'}/new`, { kind })}
            needsConnection
          />
        )}
      </Row>
    </Row>
  );
}
