import { barInput, liftInput } from '@compliance/domain/screening/inputs';
import { type Bar, barKinds } from '@compliance/domain/screening/particulars';
import { formatDay } from '@compliance/domain/time/format';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import Ban from 'lucide-react-native/icons/ban';
import { DocumentField, DocumentList } from '../documents';
import { DraftForm, useCan, useMoment } from '../records';
import { useSend } from '../sync';
import {
  CheckboxField,
  DateField,
  LongTextField,
  Notice,
  optionsOf,
  RadiosField,
  SheetButton,
  Stack,
  Text,
  TextField,
  useAnnouncer,
} from '../ui';

/** The bars that stand. */
export function Bars({ worker }: { worker: Worker }) {
  const can = useCan(workers, worker);
  const standing = worker.bars.filter(({ liftedOn }) => !liftedOn);
  if (standing.length === 0) return null;
  return (
    <Stack gap={8}>
      {standing.map((bar) => (
        <Notice
          key={bar.id}
          tone="danger"
          icon={Ban}
          title={`${barKinds[bar.kind]} since ${formatDay(bar.imposedOn)}`}
          actions={can('update') && <LiftButton worker={worker} bar={bar} />}
        >
          <Text>Not cleared until this is lifted, whatever clearance or application is on the record.</Text>
          {bar.response !== '' && <Text>{bar.response}</Text>}
          {bar.documentId !== null && <DocumentList ids={[bar.documentId]} />}
        </Notice>
      ))}
    </Stack>
  );
}

export function RecordBarButton({ worker }: { worker: Worker }) {
  const [path, send, { today }, { toast }] = [`/workers/${worker.id}/bars`, useSend(), useMoment(), useAnnouncer()];
  return (
    <SheetButton label="Record a bar" icon={Ban} needsConnection>
      {(close) => (
        <DraftForm
          draftKey={path}
          input={barInput}
          start={{ kind: null, imposedOn: today }}
          submitLabel="Record bar"
          onSubmit={async (values) => {
            await send('POST', path, values);
            close();
            toast('Bar recorded.');
          }}
        >
          <RadiosField name="kind" label="Decision" options={optionsOf(barKinds)} />
          <DateField name="imposedOn" label="Date of decision" />
          <LongTextField name="response" label="What the organisation did" optional hint="The worker can see this." />
          <DocumentField name="documentId" label="Notice" optional />
        </DraftForm>
      )}
    </SheetButton>
  );
}

function LiftButton({ worker, bar }: { worker: Worker; bar: Bar }) {
  const [send, { today }, { toast }] = [useSend(), useMoment(), useAnnouncer()];
  const path = `/workers/${worker.id}/bars/${bar.id}/lift`;
  return (
    <SheetButton label="Lift" about={barKinds[bar.kind]} title="Lift this bar" needsConnection>
      {() => (
        <DraftForm
          draftKey={path}
          input={liftInput}
          start={{ liftedOn: today, liftedBecause: '', inError: false }}
          submitLabel="Lift bar"
          onSubmit={(values) => send('POST', path, values).then(() => toast('Bar lifted.'))}
        >
          <DateField name="liftedOn" label="Date lifted" hint="The first day on which it no longer applies." />
          <TextField name="liftedBecause" label="Reason for lifting" />
          <CheckboxField name="inError" label="It was recorded in error, and never applied" />
        </DraftForm>
      )}
    </SheetButton>
  );
}
