import { type State, states, timeZones, usualTimeZone } from '@compliance/domain/organisation/places';
import { useFormContext } from 'react-hook-form';
import { optionsOf, SelectControl, SelectField, useField } from '../ui';

/** Choosing a state suggests its time zone. `prefix` is where the form keeps the two. */
export function PlaceFields({ prefix = '' }: { prefix?: string }) {
  const { setValue } = useFormContext();
  const { field, fieldState } = useField(`${prefix}state`);
  function choose(state: State | null) {
    if (!state || state === field.value) return;
    field.onChange(state);
    setValue(`${prefix}timeZone`, usualTimeZone[state]);
  }
  return (
    <>
      <SelectControl
        ref={field.ref}
        label="State or territory"
        hint="Its public holidays are left out when business days are counted."
        options={optionsOf(states)}
        value={field.value}
        error={fieldState.error?.message}
        onChange={choose}
      />
      <SelectField
        name={`${prefix}timeZone`}
        label="Time zone"
        hint="Every date and time is shown in it, on every device."
        options={optionsOf(timeZones)}
      />
    </>
  );
}
