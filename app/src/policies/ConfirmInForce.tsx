import { type Confirmation, confirmationInput } from '@compliance/domain/policies/inputs';
import { type Policy, policies } from '@compliance/domain/policies/policy';
import { json } from '@compliance/domain/records/fields';
import { check, pick } from '@compliance/domain/records/input';
import { Problem } from '@compliance/domain/records/problem';
import { counted } from '@compliance/domain/records/wording';
import type { Day } from '@compliance/domain/time/dates';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRouter } from '../navigation';
import { DraftForm } from '../records';
import { useSend } from '../sync';
import {
  Button,
  CheckboxControl,
  CheckboxField,
  DateControl,
  DateField,
  Empty,
  Grid,
  Loaded,
  NumberField,
  RuledList,
  Screen,
  Stack,
  Text,
  TextField,
  useAnnouncer,
} from '../ui';
import { useConfirmable } from './notices';

/** What is typed, by policy id, so that it still fits when drafts come or go. Only the ticked rows are checked. */
type Rows = Record<string, Partial<Confirmation> & { ticked: boolean }>;

const anyRows = json<Rows>('Policies').getSchema();

export function ConfirmInForce() {
  const [send, router, { toast }] = [useSend(), useRouter(), useAnnouncer()];

  async function confirm(drafts: Policy[], rows: Rows) {
    const ticked = drafts.filter(({ id }) => rows[id]?.ticked);
    const given = ticked.map(({ id, updatedAt }) => {
      const { ticked: _, ...values } = rows[id] ?? {};
      return { id, updatedAt, ...values };
    });
    try {
      await send('POST', '/policies/confirm', check(confirmationInput, { policies: given }));
    } catch (error) {
      throw error instanceof Problem ? besideRows(error, ticked) : error;
    }
    toast(`${counted(ticked.length, policies.noun)} confirmed.`);
    router.back('/policies');
  }

  return (
    <Screen title="Confirm policies already in force" back="/policies" width="form">
      <Loaded query={useConfirmable()}>
        {(drafts) =>
          drafts.length === 0 ? (
            <Empty
              title="No drafts to confirm"
              message="Add the policies that you already use, and they appear here."
              action={<Button label="Add from files" to="/policies/from-files" />}
            />
          ) : (
            <DraftForm
              key={drafts.map(({ id, updatedAt }) => id + updatedAt).join()}
              draftKey="policies/confirm"
              input={anyRows}
              start={Object.fromEntries(
                drafts.map((draft) => [
                  draft.id,
                  { ticked: false, ...pick(draft, ['title', 'version', 'nextReviewDate']) },
                ]),
              )}
              submitLabel="Confirm as in force"
              onSubmit={(rows) => confirm(drafts, rows)}
            >
              <Text>
                Tick those that your organisation already uses, and give each the version number and dates written on
                it. They become approved and read-only, and the log shows that you confirmed them today.
              </Text>
              <ForAll drafts={drafts} />
              <RuledList label="Draft policies">
                {drafts.map((draft) => (
                  <DraftRow key={draft.id} draft={draft} />
                ))}
              </RuledList>
            </DraftForm>
          )
        }
      </Loaded>
    </Screen>
  );
}

/** Moves a problem with `policies[2].version` to that policy's own field. */
function besideRows({ status, message, extras }: Problem, sent: Policy[]): Problem {
  const errors = extras.errors?.map((error) => {
    const [, index, name] = /^policies\[(\d+)]\.(\w+)$/.exec(error.field) ?? [];
    const policy = sent[Number(index)];
    return policy
      ? { field: `${policy.id}.${name}`, message: `${policy.title}: ${error.message}` }
      : { ...error, field: '' };
  });
  return new Problem(status, message, { errors });
}

function ForAll({ drafts }: { drafts: Policy[] }) {
  const [{ setValue }, rows] = [useFormContext<Rows>(), useWatch<Rows>()];
  const [day, setDay] = useState<Day | null>(null);
  function tick(ticked: boolean) {
    for (const { id } of drafts) setValue(`${id}.ticked`, ticked);
  }
  function date(chosen: Day | null) {
    setDay(chosen);
    if (chosen) for (const { id } of drafts) setValue(`${id}.inForceFrom`, chosen, { shouldValidate: true });
  }
  return (
    drafts.length > 1 && (
      <>
        <DateControl
          label="One start date for all"
          optional
          hint="Fills in each policy's date. You can then change any of them."
          value={day}
          onChange={date}
        />
        <CheckboxControl label="Tick all" value={drafts.every(({ id }) => rows[id]?.ticked)} onChange={tick} />
      </>
    )
  );
}

function DraftRow({ draft: { id, title } }: { draft: Policy }) {
  const ticked = useWatch({ name: `${id}.ticked` }) === true;
  return (
    <Stack gap={4} role="group" aria-label={title}>
      <CheckboxField name={`${id}.ticked`} label={title} />
      {ticked && (
        <Stack gap={12} style={{ paddingBottom: 16 }}>
          <TextField name={`${id}.title`} label="Title" />
          <Grid min={176} gap={12}>
            <DateField name={`${id}.inForceFrom`} label="In force from" />
            <DateField name={`${id}.nextReviewDate`} label="Next review date" />
            <NumberField name={`${id}.version`} label="Version" />
          </Grid>
        </Stack>
      )}
    </Stack>
  );
}
