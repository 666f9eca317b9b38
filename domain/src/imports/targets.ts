import * as field from '../records/fields';
import { memoise } from '../records/memoise';
import type { Register } from '../records/register';
import type { Day } from '../time/dates';
import { isDateText } from './dates';
import type { TargetSummary } from './import';
import {
  type AliasedOption,
  addNameAliases,
  booleanOptions,
  createNameMatcher,
  createOptionMatcher,
  type OptionMatcher,
} from './options';
import type { DynamicField, FieldHints, ImportContext, ImportProfile } from './profile';
import { removeStatusDate, statusKeys } from './status-dates';
import { hasFraction, normaliseText, splitList, truncate } from './text';

export interface Target extends TargetSummary, DynamicField {
  matchOption?: OptionMatcher;
  /** Set for a date that cannot be in the future. */
  latestDay?: Day;
  /** The result of `hints.getSpellings`, by normalised text. */
  spellings: ReadonlyMap<string, string>;
}

export const isDateTarget = ({ type }: Target) => type === 'date' || type === 'instant';

/** The columns by which the product's own CSVs identify a record and mark it deleted. */
const exportFields = {
  sourceId: field.optional(field.text('Record ID')),
  deletedAt: field.optional(field.instant('Deleted')),
};

const commonHints: Readonly<Record<string, FieldHints>> = {
  oldReference: {
    headings: `reference number, =reference, =id, =number, =id number, reference id, reference code, =record number,
      =register number, =report number, =case number, =log number, =item number, =entry number, =file number,
      =ticket number, =form number, =serial number, =tracking number, =report id, =case id, =ticket id, =record id,
      =unique id, =response id, =submission id, =our reference, =internal reference, =identifier, =code, =ticket,
      =case, =reg number, =sr number, =internal id, =form id, =entry id, =uid, =seq, =sequence, =log id,
      =register id, =report reference, =sn, =sl number`,
    excludedWords: 'commission, ndis, police, participant, client, policy, standard, evidence, claim, related, linked',
    pattern: /^\S*\s?\d\S*$/,
    recogniseColumn: ({ index, samples }) =>
      index === 0 &&
      new Set(samples).size === samples.length &&
      hasFraction(samples, 0.8, (text) => /^([A-Z]{1,5}[-#_ /]?){0,2}#?\d{1,8}([-/]\d{1,6})?$/.test(text)),
    isIdentifier: true,
  },
  sourceId: { pattern: /^[0-9a-f]{8}-[0-9a-f-]{27}$/ },
};

export const timeSuffix = '.time';

/** The record's field that a target is part of. */
export const getFieldName = (key: string) => (key.endsWith(timeSuffix) ? key.slice(0, -timeSuffix.length) : key);

function listOptions({ definition, hints }: DynamicField, context: ImportContext): AliasedOption[] | undefined {
  const addAliases = ({ value, label, aliases = [] }: Omit<AliasedOption, 'aliases'> & Partial<AliasedOption>) => ({
    value,
    label,
    aliases: [...aliases, ...splitList(hints.values?.[String(value)])],
    pattern: hints.valuePatterns?.[String(value)],
    tieBreaker: hints.tieBreakers?.[String(value)],
  });
  switch (definition.kind) {
    case 'boolean':
      return booleanOptions.map(addAliases);
    case 'choice':
      return Object.entries(definition.choices).map(([value, label]) => addAliases({ value, label }));
    case 'integer':
      return (
        definition.names &&
        Object.entries(definition.names).map(([step, name]) =>
          addAliases({ value: Number(step), label: `${step} ${name}`, aliases: [name] }),
        )
      );
    case 'user':
      return context.users
        .filter(({ role, hasAccess }) => !definition.roles || (hasAccess && definition.roles.includes(role)))
        .map(({ id, name, email }) => ({ value: id, label: name, aliases: [email] }));
    case 'link':
      return context.links[definition.register] ?? [];
    default:
      return (
        hints.getCanonicalName && hints.getSpellings?.(context).map((name) => addAliases({ value: name, label: name }))
      );
  }
}

function createMatcher(
  { key, definition, hints }: DynamicField,
  options: AliasedOption[],
  context: ImportContext,
): OptionMatcher {
  const { getCanonicalName } = hints;
  if (getCanonicalName) return memoise((text) => [truncate(getCanonicalName(text, context), field.limits.text)]);
  if (definition.kind === 'user') return createNameMatcher(() => options.map(addNameAliases));
  if (definition.kind === 'link') return createNameMatcher(() => options);
  const matchOption = createOptionMatcher(options, { isFuzzy: definition.kind !== 'boolean' && !hints.matchesExactly });
  if (statusKeys.includes(key)) return memoise((text) => matchOption(removeStatusDate(text)));
  return hints.acceptsDate ? memoise((text) => (isDateText(text) ? [true] : matchOption(text))) : matchOption;
}

function getValueType({ key, definition: { kind } }: DynamicField): Target['type'] {
  if (key.endsWith(timeSuffix)) return 'time';
  return kind === 'date' || kind === 'instant' || kind === 'integer' ? kind : 'text';
}

export function createTarget(source: DynamicField, context: ImportContext): Target {
  const target = {
    ...source,
    label: source.definition.label,
    isRequired: !('blank' in source.definition),
    latestDay: source.hints.isPast ? context.today : undefined,
    spellings: new Map(source.hints.getSpellings?.(context).map((name) => [normaliseText(name), name])),
  };
  const options = listOptions(source, context);
  if (!options) return { ...target, type: getValueType(source) };
  return {
    ...target,
    type: 'option',
    options: options.map(({ value, label }) => ({ value, label })),
    matchOption: createMatcher(source, options, context),
  };
}

function isReadable(definition: field.Field, { linkedRegisters = [] }: ImportProfile): boolean {
  if (definition.internal) return false;
  if (definition.kind === 'link') return linkedRegisters.includes(definition.register);
  return ['text', 'date', 'instant', 'boolean', 'integer', 'choice', 'user'].includes(definition.kind);
}

/** The targets that follow from the register's field declarations. */
export function listTargets(register: Register, profile: ImportProfile, context: ImportContext): Target[] {
  const omitted = new Set(['reference', ...(profile.omittedFields ?? [])]);
  const definitions = Object.entries<field.Field>({ ...register.own, ...profile.virtualFields, ...exportFields })
    .filter(([name, definition]) => !omitted.has(name) && isReadable(definition, profile))
    .flatMap(([name, definition]): [string, field.Field][] => {
      if (!profile.hints[name + timeSuffix]) return [[name, definition]];
      const time = field.optional(field.text(`${definition.label}: time of day`));
      return [
        [name, definition],
        [name + timeSuffix, time],
      ];
    });
  return definitions.map(([key, definition]) => {
    const [common, own] = [commonHints[key], profile.hints[key]];
    const hints = { ...common, ...own, headings: [own?.headings, common?.headings].join() };
    return createTarget({ key, definition, hints }, context);
  });
}
