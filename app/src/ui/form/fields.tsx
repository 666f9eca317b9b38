import { type ComponentType, memo, useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { CheckboxControl, CheckboxesControl, RadiosControl } from './choices';
import { DateControl, DateTimeControl } from './dates';
import { problemsIn } from './problems';
import { SuggestControl } from './SuggestControl';
import { MultiSelectControl, SelectControl } from './selects';
import { FieldNamesContext } from './submit';
import { EmailControl, LongTextControl, NumberControl, PasswordControl, TextControl } from './text';

/** `useController` that also registers `name`, so that the error summary lists fields in their order on screen. */
export function useField(name: string) {
  const fieldNames = useContext(FieldNamesContext);
  useEffect(() => void fieldNames?.add(name), [fieldNames, name]);
  return useController({ name });
}

/** Binds a control to the value called `name` in the `Form` around it. */
export function asField<P extends object>(Control: ComponentType<P>) {
  function Field({ name, ...props }: Omit<P, 'value' | 'onChange' | 'error' | 'ref'> & { name: string }) {
    const { field, fieldState } = useField(name);
    const error = problemsIn(fieldState.error)[0]?.message;
    return <Control {...({ ...props, value: field.value, onChange: field.onChange, ref: field.ref, error } as P)} />;
  }
  // react-hook-form renders a form's owner a second time as soon as it has mounted.
  return memo(Field);
}

export const TextField = asField(TextControl);
export const LongTextField = asField(LongTextControl);
export const EmailField = asField(EmailControl);
export const PasswordField = asField(PasswordControl);
export const NumberField = asField(NumberControl);
export const SuggestField = asField(SuggestControl);
export const DateField = asField(DateControl);
export const DateTimeField = asField(DateTimeControl);
export const RadiosField = asField(RadiosControl);
export const CheckboxField = asField(CheckboxControl);
export const CheckboxesField = asField(CheckboxesControl);
export const SelectField = asField(SelectControl);
export const MultiSelectField = asField(MultiSelectControl);
