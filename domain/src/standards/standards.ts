import data from './data/practice-standards.json' with { type: 'json' };

export interface Module {
  id: string;
  title: string;
  appliesWhen: string;
}

export interface Standard {
  id: string;
  module: string;
  /** Its place in the Rules. */
  ref: string;
  commonNumber: string;
  title: string;
  summary: string;
  typicalEvidence: string[];
  /** Its section of the Quality Indicators Guidelines. */
  indicatorSection: string;
  indicatorCount: number;
  /** The registers that usually hold its evidence. */
  registers: string[];
  /** Set where the Rules apply it to only some of the providers that its module covers. */
  onlyWhen?: string;
}

/** The legislation that the data was taken from, with the date of each compilation. */
export const standardsSource = data.source;

export const standardModules: readonly Module[] = data.modules;

export const standards: readonly Standard[] = data.standards;

export const standardWithId = (id: string | null) => standards.find((standard) => standard.id === id);

/** Core standards 2.1 to 2.9, which every mid-term audit covers (Registration Rules s 13B(5)). */
export const midTermStandardIds = standards
  .filter(({ commonNumber }) => commonNumber.startsWith('2.'))
  .map(({ id }) => id);
