import { incidentStatuses, incidents } from '../../incidents/incident';
import * as field from '../../records/fields';
import { parseTime } from '../dates';
import { isOpenReportable } from '../import';
import type { Draft, ImportProfile } from '../profile';
import { hasFraction, splitList, truncate } from '../text';
import { concernColumnFields, concernColumnHints, deriveConcerns } from './concerns';
import { createNamePartHints, deriveFullName, namePartFields } from './names';
import { copyIfMissing, createPatternHints, deriveNotes, isProseColumn, notesField } from './shared';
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

const externalParties =
  'commission, ndis, ndia, nqsc, police, family, guardian, nominee, worksafe, safework, regulator, insurer';
const laterEvents = `${externalParties}, reported, report, notified, notification, closed, review, aware, due, birth, entered, logged, completed, investigation, action, dob, modified, updated, created, submitted, informed, told, called, arrived`;

/** A provider is aware of an incident once its management has been told. */
const managementInformedHeadings = splitList('management, manager, key personnel, provider')
  .flatMap((person) => splitList('informed, notified, advised, told').map((verb) => `~date ${person} ${verb}`))
  .join();

const notReportablePattern = /^(no|(not|non)[- ]?reportable)$/i;

/** A sheet may give only the reportable category. */
function deriveReportable(draft: Draft): void {
  const { values } = draft;
  if (draft.hasColumn('reportable')) return;
  if (values.category) values.reportable ??= true;
  else if (notReportablePattern.test(draft.getText('category'))) values.reportable ??= false;
}

export const incidentProfile: ImportProfile = {
  subjectWords: 'incident, event, accident, occurrence, occurred, allegation',
  identity: ['oldReference', 'occurredAt', 'description', 'peopleInvolved'],
  // Setting `reporterId` from a name would give that user access to the record.
  omittedFields: ['reporterId', 'reviewedBy', 'concernedHandlerId', 'closedAs', 'complaintId'],
  virtualFields: {
    reportedAt: field.optional(incidents.own.reportedAt),
    awareAt: field.optional(incidents.own.awareAt),
    ...namePartFields,
    ...concernColumnFields,
    notes: notesField,
    ...statusFlagFields,
  },
  hints: {
    ...concernColumnHints,
    ...createNamePartHints('participant, client, resident'),
    oldReference: {
      headings: 'incident number, incident id, incident reference, ir number, =incident, =ir, =item, =entry',
    },
    occurredAt: {
      headings: `incident date, incident date time, date occurred, date time occurred, event date, occurrence date,
        accident date, when occurred, =occurred, =date time,
        =date, =when, =day, =doi`,
      keywords: 'occurred, incident, event, accident',
      excludedWords: laterEvents,
      isPast: true,
    },
    'occurredAt.time': {
      headings: `incident time, time occurred, event time, what time,
        approx time, approximate time, time of day, =time, =occurred, =hour`,
      recogniseColumn: ({ heading, samples }) =>
        !/report|notif|end|finish|duration/i.test(heading) &&
        hasFraction(samples, 0.6, (text) => /:|m$/i.test(text) && !parseTime(text).error),
      excludedWords: laterEvents,
      blankPattern: /^(unknown|not (known|recorded))$/i,
    },
    location: {
      headings: `location, where, place, site, venue, =address, =house, =home, =setting, =facility, =premises,
        =property, =residence, =outlet, =service location, =sil house, ~area, =room, ~branch, ~service, ~program,
        =centre, =sil home, =group home, =office, =worksite, =workplace, =sil, =accommodation, =dwelling, =cottage, =hub, =campus, =clinic, ~unit`,
      keywords: 'house, address, suburb, area, program',
      excludedWords: 'injury, body, file, document, evidence, manager',
      getSpellings: ({ sites }) => sites,
    },
    type: {
      headings: `incident type, =type, incident category, =category, classification, =nature, =kind, =class, what type,
        what kind, primary category, main category, type category, =sort, ~sub type, ~subcategory`,
      ...createPatternHints(
        /\b(injury|fall|illness|medication|behaviou?r|abuse|neglect|restrictive|missing|abscond|property|near miss|assault|seizure|vehicle)/i,
      ),
      keywords: 'type, category, kind, nature, best describe',
      excludedWords: 'reportable, risk, severity, sub, secondary, service, support, shift, person, funding',
      getSpellings: ({ incidentTypes }) => incidentTypes,
      acceptsTickColumns: true,
    },
    description: {
      headings: `description, what occurred, description what occurred, =details, summary, narrative, circumstances,
        brief details, full details, =account, =particulars, =overview, =incident, =event, ~what, =issue, ~report,
        ~notes, ~comments, occurred before during after`,
      keywords: 'account, sequence event, explain, what saw, what observed, story',
      recogniseColumn: isProseColumn,
      excludedWords:
        'injury, action, outcome, investigation, location, witness, damage, treatment, before, after, response, best',
      getFallback: () => 'Not recorded',
    },
    peopleInvolved: {
      headings: `people involved, person involved, who involved, participant involved, client involved, party involved,
        individual involved, participant name, client name, resident name, person affected, affected participant,
        impacted person, injured person, person with disability, participant initials, client initials, =participant,
        =client, =resident, =customer, =consumer, =service user, =person supported, involved, =initials, =people, =individual,
        =person, ~who, ~name, ~participant id, ~client id, who affected, client affected, who hurt, who injured,
        participant concerned, participant code, client code, impacted participant, impacted client, =ndis participant,
        =young person, =tenant, =guest, =patient, =care recipient, =pwd, injured party, =party, =participant details,
        =client details, ~participant identifier, ~member, ~member name`,
      keywords: 'affected, which participant, who participant, name person',
      excludedWords:
        'reporting, completing, filling, notified, police, vehicle, equipment, body, witness, form, report, area, support',
    },
    immediateActions: {
      headings: `immediate action, immediate action taken, immediate response, initial action, initial response,
        action taken, first response, what done, =what did, =what did do, =what did staff do, straight away,
        immediately, staff response, steps taken, =action, =response, =first aid given, =treatment given,
        action taken at the time, immediate, =first aid action, =staff action, =worker action, initial management,
        strategies used, de escalation`,
      keywords: 'what did, respond, responded, response, intervention, first aid, treatment, how managed, how handled',
      excludedWords: 'corrective, further, follow, prevent, preventive, manager',
    },
    reportable: {
      headings: `reportable, ndis reportable, reportable to commission, reportable to ndis commission, notifiable,
        notification required, commission report required, ndis report required, mandatory report, =ri,
        =report to commission, =report to ndis, =report to ndis commission, ~reported to ndis commission,
        ~reported to commission, ~reported to ndis, ~ndis commission notified, ~commission notified, ~ndis notified,
        ~ndis commission, ~nqsc, need reported, must reported, require notification, need notified,
        commission notifiable, required notify, =notify commission, =notify ndis commission, =notify ndis,
        ~ndis report, ~ndis, =reportability, ~ndis notification type, ~notification type, mandatory reporting, ~external reporting required`,
      keywords: 'commission, ndis, nqsc, qsc, ndisqsc, external report',
      excludedWords:
        'participant, funded, plan, family, guardian, manager, insurer, breach, workcover, category, type, police, worksafe, safework, sure',
      valuePatterns: {
        true: /^yes (?!.*\b(no|not|if)\b)|^report(ed|able) to (the )?(ndis|commission|ndis commission)$/,
        false: /^(not|non) (a |an )?(ndis )?reportable\b/,
      },
      values: {
        true: 'required, reportable, reportable incident, ndis reportable, ndis reportable incident, notifiable, ri, 24 hours, 24 hour, 24 hr, 24 hrs, 5 days, 5 day, 5 business days, reported, notified',
        false:
          'not reportable, non reportable, nonreportable, not notifiable, internal, internal only, internal incident, nr',
      },
    },
    category: {
      headings: '=reportable category, =reportable type, =ndis category, =commission category, =ri category, =ri type',
      blankPattern: notReportablePattern,
      values: {
        death: 'death',
        'abuse-or-neglect': 'abuse, neglect',
        'unlawful-contact-or-assault': 'assault, unlawful contact, unlawful physical contact, unlawful sexual contact',
        'sexual-misconduct': 'sexual misconduct, grooming',
        'unauthorised-restrictive-practice':
          'restrictive practice, unauthorised restrictive practice, unauthorised rp, urp',
      },
    },
    status: {
      headings: `${statusHeadings}, investigation status`,
      keywords: statusKeywords,
      excludedWords: `${externalParties}, notification, reportable, action`,
      valuePatterns: { reported: awaitingReviewPattern, under_investigation: waitingPattern },
      tieBreakers: { under_investigation: /^open\b/i, closed: /^closed ?[-–(:]/i },
      values: {
        reported:
          'open, opened, new, logged, lodged, submitted, received, recorded, raised, not started, unresolved, outstanding, active, to do, todo',
        under_investigation: `${inProgressValues}, investigating, investigation, being investigated, under review,
          in review, reviewing, open under investigation, open investigating, follow up, monitoring, escalated,
          action required, actions pending, actions outstanding, looking into, looked into, being reviewed`,
        closed: `${closedValues}, resolved`,
      },
    },
    reportedAt: {
      headings: `date reported, date time reported, report date, date logged, date entered, date recorded,
        date submitted, date lodged, =reported, =submitted, =logged, =timestamp, =completion time, =created,
        =created date, =date received, =entry date, date form received, =submission date, =date raised, =lodged,
        =entered, =recorded, =date added, =date registered, =date opened, =todays date, =date form completed,
        =date report completed, date report received, =report completed`,
      defaultsTo: 'occurredAt',
      excludedWords: `${externalParties}, final, day, hr, hour, due`,
      isPast: true,
      notBefore: 'occurredAt',
    },
    'reportedAt.time': { headings: '=time reported, =report time, =time logged' },
    awareAt: {
      headings: `became aware, date aware, made aware, =aware, awareness date, ~date identified, ~date discovered, ${managementInformedHeadings}`,
      keywords: 'aware',
      defaultsTo: 'reportedAt',
      excludedWords: externalParties,
      isPast: true,
      notBefore: 'occurredAt',
    },
    closedAt: {
      ...closedAtHints,
      headings: `${closedAtHints.headings}, date resolved, resolution date, =resolved`,
      excludedWords: `${closedAtHints.excludedWords}, investigation, action, notification`,
      notBefore: 'occurredAt',
    },
    isClosed: closedFlagHints,
    isCurrent: openFlagHints,
    notes: {
      headings:
        'investigation notes, investigation details, investigation summary, =investigation, manager comments, manager notes, review notes',
      // Without another column for the description, "Notes" holds it.
      requiresOneOf: ['description'],
      acceptsManyColumns: true,
    },
    // "Injured?" is no synonym: a person can be harmed without an injury, and harm decides a deadline.
    harm: {
      headings: `=anyone harmed, =harm, =harm caused, =harm to participant, =participant harmed`,
    },
    impact: {
      headings: `=impact, =harm, injury details, injury description, =injury sustained, nature of injury, =injury, =injury type,
        extent of injury, =harm caused, =impact on participant, =impact on person, =effect on participant`,
    },
    supportGiven: { headings: 'support provided, support given, support offered, support to, assistance provided' },
    consultation: { headings: 'consultation, =participant consulted, =participant views' },
    findingsShared: { headings: 'given findings, findings shared, findings provided' },
    reporterContact: {
      headings: 'reporter contact, contact details person making record, contact details person reporting',
    },
    preventability: { headings: 'could prevented, =preventable' },
    remedialAction: {
      headings: `corrective action, follow up action, further action, preventive action, preventative action,
        remedial action, prevent recurrence, =follow up, lessons learned, =recommendations, =action taken,
        prevent reoccurrence, preventative measures, preventive measures, =prevention, =future prevention, =next steps,
        =action plan, =action required, =follow up required, =improvements identified, =changes made, =learnings, =capa`,
    },
    othersToNotify: {
      headings: `=who notified, =people notified, =person notified, =party notified, =notifications, =others notified,
        =who informed, =person informed, =stakeholders notified, =agencies notified, =external agencies notified,
        =notified to, =reported to`,
    },
    investigator: {
      headings: `investigator, investigated by, investigating officer, investigating manager, investigation lead,
        person investigating, investigation conducted by`,
    },
    outcome: {
      headings: `outcome, investigation outcome, findings, =resolution, =result, root cause, investigation result,
        =resolution details, =conclusion`,
    },
    state: { headings: '=jurisdiction' },
  },
  deriveValues(draft, context) {
    const { values } = draft;
    deriveStatus(draft, incidentStatuses, 'reported', { isClosed: 'closed', closedAt: 'closed' });
    clearUnlessStatus(draft, 'closedAt', ['closed']);
    deriveNotes(draft, context);
    deriveConcerns(draft, context);
    deriveFullName(draft, 'peopleInvolved');
    deriveReportable(draft);
    copyIfMissing(draft, 'type', 'category', () => truncate(draft.getText('category'), field.limits.text));
    values.reportedAt ??= values.occurredAt;
    values.awareAt ??= values.reportedAt;
    if (isOpenReportable(values)) {
      draft.addNotice(
        'reportable',
        'This reportable incident is still open. No deadline is counted until a manager reviews it.',
      );
    }
  },
};
