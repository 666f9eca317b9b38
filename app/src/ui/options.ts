export interface Option<V = string> {
  value: V;
  label: string;
  hint?: string;
}

/** Options from stored values and their names, as a choice field declares them. */
export const optionsOf = <V extends string>(names: Readonly<Record<V, string>>): Option<V>[] =>
  (Object.keys(names) as V[]).map((value) => ({ value, label: names[value] }));

export const yesOrNo: readonly Option<boolean>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** The list with the value added, or taken out if it was there. */
export const toggled = <V>(values: readonly V[], value: V) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
