import { obligationStatuses } from '../../obligations/obligation';
import { memoiseByIdentity } from '../../records/memoise';
import { standardModules } from '../../standards/standards';
import type { Draft, ImportContext, ImportProfile } from '../profile';
import { normaliseText, quoteCell } from '../text';
import { copyIfMissing, isProseColumn, ownerHints, reviewDateHints } from './shared';
import {
  closedFlagHints,
  deriveStatus,
  inProgressValues,
  openFlagHints,
  readClosedFlag,
  statusFlagFields,
  statusHeadings,
} from './status';

/** Maps each normalised alias of a stored obligation to its label. */
const getLabelIndex = memoiseByIdentity(({ links }: ImportContext) => {
  const index = new Map<string, string>();
  for (const { label, aliases } of links.obligations ?? []) {
    for (const alias of [label, ...aliases]) index.set(normaliseText(alias), label);
  }
  return index;
});

/** A provider's own sheet often lists the Practice Standards that it has already loaded. */
function noteExistingTitle(draft: Draft, context: ImportContext): void {
  const title = normaliseText(draft.getText('title'));
  const label = title && getLabelIndex(context).get(title);
  if (label)
    draft.addNotice(
      'title',
      `${quoteCell(label)} is already here. This row is saved beside it, unless you leave it out.`,
    );
}

export const obligationProfile: ImportProfile = {
  subjectWords: 'obligation, compliance, ndis',
  identity: ['oldReference', 'number', 'title', 'requirement'],
  groupKeys: ['module', 'number', 'title'],
  sectionKey: 'module',
  linkedRegisters: ['obligations'],
  virtualFields: statusFlagFields,
  hints: {
    module: {
      headings: `module, practice standard module, =division, =category, =area, =domain, =framework, legislation, =act,
        =source, =regulation, =instrument, =practice standard, =standard, ~topic, ~type, ~regulator, =law,
        ~authority, source document`,
      getSpellings: () => standardModules.map(({ title }) => title),
    },
    number: {
      headings:
        'standard number, standard reference, clause, section number, indicator number, outcome number, =section, =standard, =indicator, outcome reference, indicator reference, =provision, =qi',
      pattern: /^\S{0,8} ?\d\S*$/,
      isIdentifier: true,
    },
    title: {
      headings:
        'title, =name, standard name, short name, outcome name, outcome title, =outcome, =practice standard, =standard, =topic, =subject, =obligation',
    },
    requirement: {
      headings: `requirement, description, what required, what must, what need, quality indicator, =details,
        =summary, =obligation, =indicator, =duty, =criteria, =criterion, =expectation, =condition, =item`,
      keywords: 'look for, must, expected',
      recogniseColumn: isProseColumn,
      excludedWords: 'evidence, action, gap, met',
    },
    status: {
      headings: `${statusHeadings}, =compliant, =compliance, =met, =requirement met, self assessment, =assessment,
        =rating, =result, conformity, conformance, =in place, =comply, =meet`,
      keywords: 'comply, complying, compliant, meet, met',
      excludedWords: 'how, not, non, evidence',
      values: {
        not_started:
          'not yet started, to do, todo, not assessed, not yet assessed, not commenced, new, planned, yet to start',
        in_progress: `${inProgressValues}, partial, partly, partially, partially met, partly met, part met,
          partially compliant, partly compliant, working towards, under review, in development, developing, draft,
          amber, partially implemented, mostly compliant, substantially compliant, needs improvement, on track`,
        met: 'c, compliant, fully compliant, complies, yes, y, true, complete, completed, done, achieved, conforms, conforming, conformity, fully met, in place, ok, green, implemented, fully implemented, meets, meeting, satisfactory, best practice, lodged, submitted, up to date',
        not_met: `non compliant, noncompliant, not compliant, non compliance, no, n, false, unmet, gap, not achieved,
          fail, failed, breach, non conformity, non conformance, non conforming, minor non conformity,
          major non conformity, nc, minor nc, major nc, red, does not comply, not meeting, not in place, not implemented,
          non conformant, minor non conformance, major non conformance, overdue`,
      },
    },
    isClosed: closedFlagHints,
    isCurrent: openFlagHints,
    ownerId: ownerHints,
    reviewDate: reviewDateHints,
  },
  deriveValues(draft, context) {
    // The evidence is not `isClosed`, because a section such as "Archived" does not show that an obligation is met.
    draft.values.isMet = readClosedFlag(draft);
    deriveStatus(draft, obligationStatuses, 'not_started', { isMet: 'met' });
    copyIfMissing(draft, 'requirement', 'title');
    noteExistingTitle(draft, context);
  },
};
