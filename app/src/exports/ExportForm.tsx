import {
  type ExportInput,
  exportInput,
  moduleNames,
  type ShownExport,
  scopeFrom,
} from '@compliance/domain/exports/export';
import { modules } from '@compliance/domain/modules';
import { invalid } from '@compliance/domain/records/problem';
import { capitalised } from '@compliance/domain/records/wording';
import { standardsFor } from '@compliance/domain/standards/scope';
import { midTermStandardIds, standards } from '@compliance/domain/standards/standards';
import { addDays, addMonths } from '@compliance/domain/time/dates';
import { useState } from 'react';
import { useRouter } from '../navigation';
import { RecordsControl, useMoment } from '../records';
import { useSend, useSignedIn } from '../sync';
import {
  CheckboxesField,
  DateField,
  Form,
  Grid,
  MultiSelectField,
  type Option,
  optionsOf,
  RadiosControl,
  useInputForm,
} from '../ui';

type Reach = 'all' | 'midTerm' | 'standards' | 'records';

const reaches: Option<Reach>[] = [
  { value: 'all', label: 'Everything in the period', hint: 'Each record that was created, changed or in force.' },
  { value: 'midTerm', label: 'Mid-term audit', hint: 'Standards 2.1 to 2.9, and any that you add.' },
  { value: 'standards', label: 'Chosen standards' },
  { value: 'records', label: 'Chosen records', hint: 'A sample, with nothing about any other record.' },
];

export function ExportForm() {
  const [send, router, { today }, { organisation }] = [useSend(), useRouter(), useMoment(), useSignedIn()];
  const form = useInputForm(exportInput, {
    from: addDays(addMonths(today, -12), 1),
    to: today,
    modules: Object.keys(moduleNames),
    standardIds: [],
  });
  const [reach, setReach] = useState<Reach>('all');
  const [sample, setSample] = useState<Record<string, string[]>>({});
  const byStandard = reach === 'midTerm' || reach === 'standards';
  const own = standardsFor(organisation);
  const offered = standards.filter(
    (one) => own.length === 0 || own.includes(one) || midTermStandardIds.includes(one.id),
  );

  function changeReach(next: Reach) {
    setReach(next);
    form.clearErrors();
    if (next === 'midTerm') form.setValue('standardIds', midTermStandardIds);
  }

  function narrowed({ from, to, ...chosen }: ExportInput): ExportInput {
    if (reach === 'all') return { from, to, modules: chosen.modules };
    if (byStandard) {
      if (!chosen.standardIds?.length) throw invalid('standardIds', 'Choose at least one standard.');
      return { from, to, ...chosen };
    }
    const sampled = Object.keys(sample).filter((name) => sample[name]?.length);
    if (sampled.length === 0) throw invalid('', 'Choose at least one record.');
    return { from, to, modules: sampled, recordIds: Object.values(sample).flat() };
  }

  async function create(values: ExportInput) {
    const { id } = await send<ShownExport>('POST', '/exports', scopeFrom(narrowed(values)));
    router.go(`/exports/${id}`);
  }

  return (
    <Form form={form} submitLabel="Create export" onSubmit={create}>
      <Grid min={200}>
        <DateField name="from" label="From" />
        <DateField name="to" label="To" />
      </Grid>
      <RadiosControl label="What to include" options={reaches} value={reach} onChange={changeReach} />
      {byStandard && (
        <MultiSelectField
          name="standardIds"
          label="Standards"
          hint="Takes each one's obligation, what that links to, and the registers that usually hold its evidence."
          options={offered.map(({ id, commonNumber, title }) => ({ value: id, label: `${commonNumber} ${title}` }))}
        />
      )}
      {reach === 'records' ? (
        <Grid min={240}>
          {modules.map((register) => (
            <RecordsControl
              key={register.name}
              register={register}
              label={capitalised(register.noun.many)}
              value={sample[register.name] ?? []}
              onChange={(ids) => {
                form.clearErrors();
                setSample({ ...sample, [register.name]: ids });
              }}
            />
          ))}
        </Grid>
      ) : (
        <CheckboxesField name="modules" label="Modules" options={optionsOf(moduleNames)} inColumns />
      )}
    </Form>
  );
}
