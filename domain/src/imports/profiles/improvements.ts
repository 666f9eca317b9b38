import { improvementStatuses } from '../../improvements/improvement';
import type { ImprovementInput } from '../../improvements/inputs';
import { buildImprovement } from '../../improvements/rules';
import * as field from '../../records/fields';
import type { Draft, ImportProfile } from '../profile';
import { createStatusDateHint } from '../status-dates';
import { truncate } from '../text';
import { restoreLink } from './concerns';
import { copyIfMissing, dueDateHints, ownerHints } from './shared';
import {
  clearUnlessStatus,
  closedAtHints,
  closedFlagHints,
  closedValues,
  deriveStatus,
  inProgressValues,
  openFlagHints,
  statusFlagFields,
  statusHeadings,
} from './status';

/** The rules require a standard, rating and due date of an audit finding, which few spreadsheets have. */
function downgradeIncompleteFinding(draft: Draft): void {
  const { values } = draft;
  if (values.source === 'audit' && !(values.obligationId && values.rating && values.dueDate)) {
    values.source = 'other';
    draft.keepSource('source');
    draft.addNotice(
      'source',
      'An audit finding needs its standard, rating and due date, so the source is saved as "Other".',
    );
  }
  if (values.source !== 'audit') draft.keepSource('rating');
}

export const improvementProfile: ImportProfile = {
  subjectWords: 'improvement, continuous, quality, ci, cqi, qi',
  identity: ['oldReference', 'title', 'action'],
  virtualFields: {
    ...statusFlagFields,
    incidentId: field.optional(field.text('Incident ID')),
    complaintId: field.optional(field.text('Complaint ID')),
  },
  restoredLinkRegisters: ['incidents', 'complaints'],
  linkedRegisters: ['obligations'],
  hints: {
    oldReference: { headings: '=item, =car number' },
    title: {
      headings: `title, opportunity, =improvement, issue identified, =issue, area for improvement,
        improvement identified, =finding, description, what needs, =problem, =gap, =suggestion, =idea, =summary,
        =details, non conformance, =item, ~name`,
      excludedWords: 'action, source, how',
    },
    source: {
      headings:
        'source, how identified, identified through, identified via, identified from, origin, trigger, came from, raised from, ~type',
      values: {
        incident: 'incidents, incident report, incident review, near miss, accident',
        complaint: 'complaints, grievance',
        risk: 'risk assessment, risk register, risk review, hazard, hazard report',
        obligation: 'legislation, legislative change, regulatory change, practice standards, compliance',
        audit: 'external audit, certification audit, mid term audit, verification audit, ndis audit, auditor',
        feedback:
          'suggestion, survey, participant feedback, staff feedback, family feedback, staff suggestion, compliment, idea',
        review:
          'internal audit, self assessment, management review, policy review, meeting, team meeting, staff meeting, inspection, spot check, file audit',
      },
    },
    obligationId: { headings: 'practice standard, =standard, related standard, =obligation, =clause' },
    rating: {
      headings: '=rating, =finding type, =grade, =audit rating, =classification',
      values: {
        major: 'major nc, major non conformance',
        minor: 'minor nc, minor non conformance',
        observation: 'obs, ofi, opportunity for improvement',
      },
    },
    cause: { headings: 'root cause, cause, =why, =reason, contributing factors' },
    action: {
      headings:
        'action, action required, action taken, corrective action, planned action, action plan, solution, ~what, =strategy, =change made',
    },
    ownerId: ownerHints,
    dueDate: dueDateHints,
    doneOn: {
      ...closedAtHints,
      headings:
        'date completed, completion date, date implemented, implementation date, date done, =completed, =implemented, =done',
      sharedColumn: createStatusDateHint('implemented, actioned, complete, completed, done, finished'),
    },
    checkDate: {
      headings: 'review date, review due, evaluation date, follow up date, check date',
      notBefore: 'doneOn',
    },
    checkedOn: {
      ...closedAtHints,
      headings: 'date checked, date verified, date reviewed, date evaluated, date closed, =closed',
      sharedColumn: createStatusDateHint('closed, closed out, verified, evaluated, signed off, finalised'),
      notBefore: 'doneOn',
    },
    result: {
      headings: '=effective, =effectiveness, =result, =work, =outcome',
      values: {
        worked: 'yes, y, effective, successful',
        partly: 'partial, partially, partially effective, partly effective',
        failed: 'no, n, not effective, ineffective, unsuccessful',
      },
    },
    checkNotes: { headings: 'evaluation, =outcome, verification, effectiveness review, =result, review notes' },
    status: {
      headings: statusHeadings,
      values: {
        open: `${inProgressValues}, new, not started, planned, identified, pending, overdue, on hold, on track, to do,
          active`,
        implemented:
          'actioned, awaiting review, awaiting verification, pending review, under review, monitoring, to be verified',
        closed: `${closedValues}, verified, evaluated, resolved`,
      },
    },
    isClosed: closedFlagHints,
    isCurrent: openFlagHints,
    incidentId: { requiresOneOf: ['sourceId'] },
    complaintId: { requiresOneOf: ['sourceId'] },
  },
  deriveValues(draft, context) {
    restoreLink(draft, 'incidentId', 'incidents', context);
    restoreLink(draft, 'complaintId', 'complaints', context);
    copyIfMissing(draft, 'title', 'action', (text) => truncate(text, field.limits.text));
    deriveStatus(draft, improvementStatuses, 'open', {
      isClosed: 'closed',
      checkedOn: 'closed',
      doneOn: 'implemented',
    });
    clearUnlessStatus(draft, 'doneOn', ['implemented', 'closed']);
    clearUnlessStatus(draft, 'checkedOn', ['closed']);
    clearUnlessStatus(draft, 'result', ['closed']);
    downgradeIncompleteFinding(draft);
  },
  applyRules: (record, { today }) => buildImprovement(record as ImprovementInput, today),
};
