import type { Organisation } from '../organisation/organisation';
import type { Field, Fields } from '../records/fields';
import type { Scalar } from '../records/filter';
import type { Moment } from '../time/dates';
import type { User } from '../users/user';
import type { AliasedOption } from './options';

export const organisationLists = [
  'sites',
  'incidentTypes',
  'riskCategories',
  'credentialKinds',
  'onboardingChecklist',
] as const;

/** The organisation's data that matching depends on. It is plain data, so that it can be sent to the parser process. */
export interface ImportContext extends Moment, Pick<Organisation, (typeof organisationLists)[number]> {
  /** The user who imports. */
  userId: string;
  users: (Pick<User, 'id' | 'name' | 'email' | 'role'> & { hasAccess: boolean })[];
  /** The records that a link field can refer to, by register name. */
  links: Record<string, AliasedOption[]>;
  /** Set if the file is the product's own export. Maps `<register>/<exported record ID>` to the record's id here. */
  idsByExportedId?: ReadonlyMap<string, string>;
}

/** The names of a five-step scale's first and last steps, each as alternatives of a regular expression. */
export interface ScaleEnds {
  lowest: string;
  highest: string;
}

/** What a field's declaration does not say about its columns. All vocabulary lists are comma-separated. */
export interface FieldHints {
  /**
   * Synonyms of the label, best first. One that starts with `=` is generic, and must be the whole heading. One that
   * starts with `~` is also weak: it applies only if no other column fits, and the user is asked to check it.
   */
  headings?: string;
  /**
   * Groups of words, best first, that suggest the field anywhere in a heading of any length. They rank below every
   * synonym, the column's values must fit, and the user is asked to check the match.
   */
  keywords?: string;
  /** Words that disqualify a heading which only contains a synonym or keyword. */
  excludedWords?: string;
  /** Synonyms of each stored value. */
  values?: Readonly<Record<string, string>>;
  /** Patterns for each stored value, tested against the normalised text of a cell that matches none of `values`. */
  valuePatterns?: Readonly<Record<string, RegExp>>;
  /** Patterns that decide for a value when a cell names it and another: "Verbal (phone)". */
  tieBreakers?: Readonly<Record<string, RegExp>>;
  /** Words that can precede the date in a cell without changing its meaning: the "Exp" of "Exp 12/3/28". */
  datePrefix?: RegExp;
  /** Of columns that match equally well, the first one to the right of this target's column is used. */
  followsKey?: string;
  /** Disables partial and fuzzy matching of `values`, where a qualifier changes the meaning: "6 monthly". */
  matchesExactly?: boolean;
  /** The target is proposed only together with one of these. */
  requiresOneOf?: readonly string[];
  /** What the values of a text field usually look like. It decides between fields that share a heading. */
  pattern?: RegExp;
  /** Values that count against a column holding this field. */
  unlikelyPattern?: RegExp;
  /** A heading that is not a specific synonym counts only if some values match `pattern`. */
  requiresPattern?: boolean;
  /** Whether a column whose heading matches nothing holds this field, judging by its values. */
  recogniseColumn?(column: Column): boolean;
  /** The record's owner or assignee, which a column of users' names gives if no heading does. */
  isResponsibleUser?: boolean;
  /** Values that mean "no value" in this field only. */
  blankPattern?: RegExp;
  /** The value of a required field that the row does not give. */
  getFallback?(context: ImportContext): Scalar;
  /** Text that equals one of these but for case and punctuation takes its spelling. */
  getSpellings?(context: ImportContext): readonly string[];
  /** Maps text to a canonical name. The user can override each mapping with one of `getSpellings`. */
  getCanonicalName?(text: string, context: ImportContext): string;
  /** A code that Excel corrupts if it parses it as a number or date. */
  isIdentifier?: boolean;
  /** A date that cannot be in the future. */
  isPast?: boolean;
  /** The key of a date that this one cannot precede. */
  notBefore?: string;
  /** The key whose value `deriveValues` copies if this one is missing. The preview names it if there is no column. */
  defaultsTo?: string;
  /** A yes-or-no column in which a date means yes. */
  acceptsDate?: boolean;
  /** Every column that matches is mapped to it, and their cells are concatenated. */
  acceptsManyColumns?: boolean;
  /** A text field that a sheet can give as a tick column for each value, as it can any choice. */
  acceptsTickColumns?: boolean;
  /** Set for a rating that a sheet can number in reverse, or code with letters. */
  scaleEnds?: ScaleEnds;
  /** Where the target has no column, it is read from part of each cell in the column of one of `keys`. */
  sharedColumn?: {
    keys: readonly string[];
    /** Returns an empty string if `cell` has no such part. */
    extractText(cell: string, heading: string): string;
  };
}

export interface Column {
  index: number;
  /** The sheet's columns that are joined into this one, which has the index of the first. */
  parts?: readonly Column[];
  heading: string;
  /** The lower cell of a two-row heading. */
  subheading?: string;
  /** The text above the headings. */
  sheetTitle?: string;
  /** Some of its non-blank values. */
  samples: string[];
}

/** A target that is not in the register's declaration, such as the expiry date of one kind of credential. */
export interface DynamicField {
  key: string;
  definition: Field;
  hints: FieldHints;
}

export interface UnmappedCell {
  index: number;
  heading: string;
  text: string;
}

/** One row while it is converted to a record. Keys are target keys. */
export interface Draft {
  readonly values: Record<string, unknown>;
  /** The keys of `values` that were parsed and not derived. Every row of a sheet has the same array. */
  readonly parsedKeys: readonly string[];
  /** Prefixes the row's entries in `otherColumns`. */
  sourceLabel?: string;
  /** The heading of the row's section, if it says that its records are finished: "Closed risks". */
  getClosedSection(): string | undefined;
  hasColumn(key: string): boolean;
  /** The cell's text, or the user's correction of it. */
  getText(key: string): string;
  isCorrected(key: string): boolean;
  listUnmappedCells(): UnmappedCell[];
  /** Whether the value was rejected, even if the user has since chosen to clear it. */
  isRejected(key: string): boolean;
  /** Whether the value was rejected and still blocks the commit. */
  hasProblem(key: string): boolean;
  /** `cause` completes a sentence that starts with the quoted cell. */
  rejectValue(key: string, cause: string): void;
  /** Unlike a rejected optional value, this problem cannot be cleared in bulk. */
  addProblem(key: string, message: string): void;
  /** Adds a problem unless the user has accepted the row as it is. */
  requireAcceptance(message: string, columnIndex?: number): void;
  addNotice(key: string, message: string): void;
  /** Stores the cell in `otherColumns` too. */
  keepSource(key: string): void;
}

export interface ImportProfile {
  /** Set if the rows are appended to this field of existing records. */
  childField?: string;
  /** Words that a heading may add to any synonym: the "incident" of "Incident location". */
  subjectWords?: string;
  /** The fields that identify a record. They exclude those that change over its life, such as its status. */
  identity: readonly string[];
  hints: Readonly<Record<string, FieldHints>>;
  /** Fields that a column can be mapped to, but that only `deriveValues` reads. They replace fields of the same name. */
  virtualFields?: Fields;
  omittedFields?: readonly string[];
  /** The registers that `ImportContext.links` must hold. Links to any other are stored as text. */
  linkedRegisters?: readonly string[];
  /** The registers whose records `idsByExportedId` must hold. */
  restoredLinkRegisters?: readonly string[];
  /** Rewrites, for matching only, the headings whose meaning depends on the sheet's other columns. */
  clarifyHeadings?(columns: readonly Column[], context: ImportContext): readonly Column[];
  dynamicFields?: {
    /** Returns target keys by column index. */
    proposeKeys(columns: readonly Column[], context: ImportContext): Map<number, string>;
    /** Whether `key` was proposed although neither the column's heading nor its values confirm it. */
    isAssumed(column: Column, key: string, context: ImportContext): boolean;
    list(columns: readonly Column[], context: ImportContext): DynamicField[];
  };
  /** Where a row has a value for `trigger` and none for `keys`, it takes `keys` from the row above. */
  fillDown?: { trigger: string; keys: readonly string[] };
  /** Fields by which a sheet may group its rows, giving the value only in the first row of each group. */
  groupKeys?: readonly string[];
  /** The field that headings between the rows give, if no column does. */
  sectionKey?: string;
  /** Whether a sheet's first column holds headings. Set if the register's records can run across a sheet. */
  isHeadingColumn?(texts: readonly string[], context: ImportContext): boolean;
  /** Whether a row is a record although `key` is its only value. */
  isRecordOnItsOwn?(key: string, text: string): boolean;
  deriveValues?(draft: Draft, context: ImportContext): void;
  /** Applies the register's domain rules to a complete record. Throws a `Problem` to reject it. */
  applyRules?(record: Record<string, unknown>, context: ImportContext): object;
}
