import { complainantKinds, complaintStatuses, complaints } from '../../complaints/complaint';
import * as field from '../../records/fields';
import type { Draft, ImportProfile } from '../profile';
import { createStatusDateHint } from '../status-dates';
import { quoteCell } from '../text';
import { concernColumnFields, concernColumnHints, deriveConcerns } from './concerns';
import { createNamePartHints, deriveFullName, namePartFields } from './names';
import { createPatternHints, deriveNotes, isProseColumn, notesField, stepDatePrefix } from './shared';
import {
  awaitingReviewPattern,
  clearUnlessStatus,
  closedAtHints,
  closedFlagHints,
  closedValues,
  deriveStatus,
  inProgressValues,
  openFlagHints,
  statusFlagFields,
  statusHeadings,
  statusKeywords,
  waitingPattern,
} from './status';

const afterReceipt = {
  isPast: true,
  notBefore: 'receivedAt',
  blankPattern: closedAtHints.blankPattern,
  datePrefix: stepDatePrefix,
};

/** "Open" does not name a step, so an acknowledgement date decides it. */
function refineOpenStatus(draft: Draft): void {
  const { values } = draft;
  if (values.status !== 'received' || !values.acknowledgedAt || !/^open/i.test(draft.getText('status'))) return;
  values.status = 'acknowledged';
  draft.addNotice('status', 'It is open and has been acknowledged, so it is saved as "Acknowledged".');
}

/** Many providers keep compliments in the same register. */
function warnOfCompliment(draft: Draft): void {
  const text = draft.getText('feedbackType');
  draft.keepSource('feedbackType');
  if (/^(compliment|praise|positive|thank)/i.test(text))
    draft.addNotice('feedbackType', `${quoteCell(text)} is saved as a complaint, unless you leave this row out.`);
}

export const complaintProfile: ImportProfile = {
  subjectWords: 'complaint, feedback, grievance, concern, compliment',
  identity: ['oldReference', 'receivedAt', 'summary', 'complainantName'],
  omittedFields: ['reporterId', 'concernedHandlerId', 'closedAs', 'acknowledgeBy', 'resolveBy'],
  virtualFields: {
    reportedAt: field.optional(complaints.own.reportedAt),
    ...namePartFields,
    ...concernColumnFields,
    notes: notesField,
    ...statusFlagFields,
    isAcknowledged: field.optional(field.yesNo('Acknowledged (yes or no)')),
    isResolved: field.optional(field.yesNo('Resolved (yes or no)')),
    feedbackType: field.optional(field.text('Complaint or compliment')),
  },
  hints: {
    ...concernColumnHints,
    ...createNamePartHints('complainant, contact'),
    oldReference: { headings: 'complaint number, complaint id, complaint reference, =item, =entry' },
    receivedAt: {
      headings: `date received, date time received, complaint date, receipt date, date lodged, date raised, date made,
        feedback date, when received, =received, =lodged, =raised, =date, =date time, =when, date reported,
        date submitted, date logged, date opened, =opened, =submitted, =logged, ~timestamp, =created, =created date`,
      keywords: 'received, lodged, raised, made, complained, complaint, first contact',
      excludedWords:
        'commission, ndis, response, outcome, closed, resolved, acknowledged, due, occurred, event, incident, birth, dob, modified, updated',
      isPast: true,
    },
    'receivedAt.time': { headings: 'time received, time lodged, =time' },
    channel: {
      headings: `channel, how received, received via, method, contact method, mode, how made, how lodged, how raised,
        how submitted, medium, =via, =how, =received by, =format, =source, =contact type, =type, =origin, how told,
        how contacted, how came`,
      keywords: 'via, how, way, source',
      excludedWords: 'preferred, response, resolution, acknowledged',
      values: {
        verbal:
          'verbally, face to face, f2f, spoken, oral, orally, conversation, meeting, walk in, visit, home visit, told, front desk, to staff',
        written: `writing, letter, post, mail, form, complaint form, complaints form, feedback form, paper, note,
          feedback box, complaints box, suggestion box, web form, webform, online form, website form, survey, fax, card, hard copy`,
        email: 'emailed, emails',
        phone:
          'telephone, call, phone call, phoned, called, rang, tel, ph, mobile, voicemail, voice mail, voice message, hotline',
        other:
          'social media, facebook, google review, sms, text, text message, website, web, online, portal, app, ndis commission, third party',
      },
      valuePatterns: { verbal: /^(came|dropped|popped|walked) (in$|by$|(in ?)?to )/ },
      tieBreakers: { phone: /^verbal(ly)? ?([-–(:]|by|via)/i, email: /^(written|in writing) ?([-–(:]|by|via)/i },
      getFallback: () => 'other',
    },
    complainantKind: {
      headings: `complainant type, complainant category, complainant role, relationship to participant, relationship,
        relation, stakeholder type, source type, =contact type, =type, =source, =stakeholder, =role, =capacity, =complainant,
        =who complained, =raised by, =made by, =lodged by, =received from, =from, =who, =who raised, =who made`,
      ...createPatternHints(
        /^(a |the )?(participant|client|resident|family|parent|mother|father|mum|dad|sister|brother|carer|advocate|guardian|nominee|worker|staff|support|provider|public|member|community|neighbour|self|relative|friend|plan manager|anon|other)/i,
      ),
      requiresPattern: true,
      keywords: 'connection, role, capacity, complainant who',
      excludedWords: 'category, about, against, staff, handler',
      getSpellings: () => complainantKinds,
    },
    feedbackType: {
      headings: '=type, =category, =kind',
      ...createPatternHints(/^(complaint|compliment|suggestion|feedback|concern|praise|positive|negative|thank)/i),
      requiresPattern: true,
    },
    complainantName: {
      headings: `complainant name, =complainant, person making, person complaining, =who complained, =raised by,
        =made by, =lodged by, =submitted by, =received from, =from, =name, =full name, =contact name, ~who,
        =who raised, =who made, person raised, person lodged, ~participant name, ~participant, person providing,
        person giving, =from whom, =who from, =provided by, =given by, =caller, =who told, =originator, ~reported by, ~person`,
      keywords: 'complainant, name person, who complaining, who gave',
      excludedWords:
        'staff, about, against, responsible, received, handling, satisfied, satisfaction, advised, informed, form',
    },
    complainantContact: {
      headings:
        'contact details, complainant contact, =contact, =contact number, =phone, phone number, =email, =mobile, =email address, =phone email, contact info, contact information',
      keywords: 'phone, mobile, email, how contact, reach',
      excludedWords: 'staff, agent, manager, method',
      pattern: /@|\d{3}/,
      acceptsManyColumns: true,
    },
    summary: {
      headings: `summary, description, =details, nature of complaint, complaint details, brief details, what happened,
        =what about, ~nature, =issue, issue raised, issue details, =complaint, =concern, =feedback, ~what, ~subject,
        =matter, =problem, =narrative, =message, ~comments, ~notes, concern raised, outline, particulars, =like to tell, what went wrong,
        what said, substance`,
      keywords: 'tell us, unhappy, issue, problem, allegation',
      recogniseColumn: isProseColumn,
      excludedWords: 'outcome, action, resolution, investigation, response, contact, complainant, next, after',
    },
    outcomeSought: {
      headings: `outcome sought, desired outcome, outcome requested, outcome wanted, expected outcome,
        preferred outcome, resolution sought, desired resolution, requested resolution, remedy sought,
        action requested, what want, what wanted, would like, =request, =wants, preferred resolution,
        expected resolution, asked for, expectations, sought, desired, =remedy, requested remedy, =like us to do,
        =like to occur, =want to occur, suggested solution`,
      keywords: 'want, hoping, put right, make right, suggested',
      excludedWords: 'tell, contacted, anonymous, advocate',
    },
    acknowledgedAt: {
      headings: '=acknowledged, acknowledged sent, date acknowledged, first response date, initial response date',
      keywords:
        'acknowledged, got back, replied, reply, responded, first response, complainant contacted, initial contact',
      excludedWords: 'due, by, target, deadline, final, outcome',
      sharedColumn: createStatusDateHint('acknowledged, ack'),
      ...afterReceipt,
    },
    resolution: {
      headings: `resolution, outcome, outcome resolution, final outcome, how resolved, how fixed, how sorted, =result, =decision, ~response,
        resolution action taken, outcome action taken, =final response, =response given, remedy provided, =conclusion,
        =fix, =solution`,
      keywords: 'resolved, fixed, solution, result, how ended',
      excludedWords: 'sought, preferred, desired, requested, wanted, expected, satisfied, days',
    },
    resolvedAt: {
      headings: 'date resolved, resolution date, outcome date, =resolved, date sorted, date fixed',
      keywords: 'resolved, resolution, res',
      excludedWords: 'target, expected, due, deadline, planned, proposed, estimated, by',
      ...afterReceipt,
    },
    closedAt: { ...closedAtHints, ...afterReceipt },
    isClosed: {
      ...closedFlagHints,
      headings:
        '=closed, =closed out, =closed off, =complete, =completed, =finalised, =done, =finished, =matter closed, =file closed',
    },
    isCurrent: openFlagHints,
    isAcknowledged: { headings: '=acknowledged, =acknowledged sent' },
    isResolved: { headings: '=resolved, =sorted, =fixed', values: { false: 'not yet, ongoing, in progress' } },
    status: {
      headings: statusHeadings,
      keywords: statusKeywords,
      valuePatterns: { received: awaitingReviewPattern, investigating: waitingPattern },
      tieBreakers: { investigating: /^open\b/i, closed: /^closed ?[-–(:]/i },
      values: {
        received:
          'open, opened, new, logged, lodged, submitted, registered, raised, not started, awaiting acknowledgement, pending acknowledgement, unresolved, outstanding, active',
        acknowledged: 'ack, ackd, acknowledgement sent, open acknowledged',
        investigating: `${inProgressValues}, under investigation, investigation, being investigated, under review,
          in review, reviewing, open investigating, open under investigation, escalated, looked into, looking into`,
        resolved: 'settled, fixed, addressed, actioned, sorted, rectified, solved',
        closed: `${closedValues}, withdrawn, resolved and closed, resolved closed, closed resolved`,
      },
    },
    notes: {
      headings: `investigation notes, action taken, =investigation, investigation details, findings, =action,
        steps taken, progress notes, =what did, investigation summary, =follow up action, =corrective action, =what occurred next`,
      requiresOneOf: ['summary'],
      acceptsManyColumns: true,
    },
  },
  deriveValues(draft, context) {
    const { values } = draft;
    deriveStatus(draft, complaintStatuses, 'received', {
      isClosed: 'closed',
      closedAt: 'closed',
      isResolved: 'resolved',
      resolvedAt: 'resolved',
      acknowledgedAt: 'acknowledged',
      isAcknowledged: 'acknowledged',
    });
    refineOpenStatus(draft);
    warnOfCompliment(draft);
    if (values.status === 'resolved' && values.closedAt && !values.resolvedAt) {
      Object.assign(values, { resolvedAt: values.closedAt, closedAt: null });
    }
    clearUnlessStatus(draft, 'closedAt', ['closed']);
    clearUnlessStatus(draft, 'resolvedAt', ['resolved', 'closed']);
    deriveNotes(draft, context);
    deriveConcerns(draft, context);
    deriveFullName(draft, 'complainantName');
    values.reportedAt ??= values.receivedAt;
  },
};
