import { isDay } from '@compliance/domain/time/dates';
import { useState } from 'react';
import type { Query } from '../../navigation';
import { Button, DateControl, MultiSelectControl, OptionList, Row, SelectControl, toggled } from '../../ui';
import type { ListFilter } from './filters';

export interface Filtering {
  query: Query;
  setQuery(changes: Readonly<Record<string, string | null>>): void;
}

type FilterProps = Filtering & { filter: ListFilter };

function DayBound({ label, param, query, setQuery }: Filtering & { label: string; param: string }) {
  // A year passes through 0002, 0020 and 0202 as it is typed. Those stay here and out of the address.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  function change(day: string | null) {
    const whole = day !== null && isDay(day);
    setUnfinished(whole ? null : day);
    setQuery({ [param]: whole ? day : null });
  }
  return <DateControl label={label} value={unfinished ?? query[param]} onChange={change} />;
}

/** A filter as one control among others. */
export function FilterControl({ filter, ...filtering }: FilterProps) {
  const { param, label } = filter;
  const given = filtering.query[param];
  const set = (value: string | null) => filtering.setQuery({ [param]: value });
  if (!filter.options) {
    return (
      <Row wrap gap={16} align="flex-start">
        <DayBound label={`${label} from`} param={`${param}From`} {...filtering} />
        <DayBound label={`${label} to`} param={`${param}To`} {...filtering} />
      </Row>
    );
  }
  const { options, multiple, anyLabel = 'Any' } = filter;
  if (!multiple)
    return <SelectControl label={label} options={options} noneLabel={anyLabel} value={given} onChange={set} />;
  return (
    <MultiSelectControl
      label={label}
      options={options}
      placeholder={anyLabel}
      value={given?.split(',')}
      onChange={(values) => set(values.join(','))}
    />
  );
}

/** A filter with a sheet to itself. */
export function FilterChoices({ filter, onDone, ...filtering }: FilterProps & { onDone(): void }) {
  const given = filtering.query[filter.param];
  const set = (value: string) => filtering.setQuery({ [filter.param]: value });
  if (filter.options && !filter.multiple) {
    const pick = (value: string) => {
      set(value);
      onDone();
    };
    return (
      <OptionList
        options={[{ value: '', label: filter.anyLabel ?? 'Any' }, ...filter.options]}
        chosen={[given ?? '']}
        onPick={pick}
      />
    );
  }
  const chosen = given?.split(',') ?? [];
  return (
    <>
      {filter.options ? (
        <OptionList
          multiple
          options={filter.options}
          chosen={chosen}
          onPick={(value) => set(toggled(chosen, value).join(','))}
        />
      ) : (
        <FilterControl filter={filter} {...filtering} />
      )}
      <Button label="Done" kind="primary" onPress={onDone} />
    </>
  );
}
