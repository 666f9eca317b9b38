import type { ConflictInput } from '../../conflicts/inputs';
import { validateConflict } from '../../conflicts/rules';
import type { ImportProfile } from '../profile';
import { deriveFullName, namePartFields, namePartHints } from './names';
import { reviewDateHints } from './shared';
import {
  closedAtHints,
  closedFlagHints,
  currentFlagHints,
  endDateHint,
  requireEndDate,
  statusFlagFields,
} from './status';

export const conflictProfile: ImportProfile = {
  subjectWords: 'conflict, interest, coi',
  identity: ['oldReference', 'person', 'interest', 'declaredOn'],
  virtualFields: { ...namePartFields, ...statusFlagFields },
  hints: {
    ...namePartHints,
    person: {
      headings: `=name, full name, person declaring, person name, declared by, disclosed by, declarant, staff member,
        staff name, employee name, board member, member name, =employee, =worker, =staff, =director, =individual, =who`,
    },
    interest: {
      headings:
        'description, nature of conflict, nature of interest, =details, =interest declared, =conflict, =interest, =nature, =declaration, =situation, =summary',
      excludedWords: 'management, action, steps',
    },
    kind: {
      headings:
        'actual perceived potential, actual perceived, actual potential, =type, =kind, =category, =classification, =nature',
      values: { actual: 'real, existing', perceived: 'apparent, perception', potential: 'possible, future' },
    },
    management: {
      headings: `management, how managed, management plan, management strategy, mitigation, action taken, steps taken,
        controls, =action, =strategy, =resolution, =treatment, dealing with, how handled`,
    },
    declaredOn: {
      headings:
        'date declared, declaration date, date disclosed, disclosure date, date identified, date notified, date raised, date recorded, =date',
      isPast: true,
    },
    reviewDate: reviewDateHints,
    endedOn: {
      ...closedAtHints,
      headings: 'date ended, end date, date ceased, date closed, date resolved, =ceased, =closed',
      notBefore: 'declaredOn',
      sharedColumn: endDateHint,
    },
    isClosed: { ...closedFlagHints, headings: '=closed, =ended, =ceased' },
    isCurrent: currentFlagHints,
  },
  deriveValues(draft) {
    deriveFullName(draft, 'person');
    requireEndDate(draft, 'endedOn');
  },
  applyRules: (record, { today }) => validateConflict(record as ConflictInput, today),
};
