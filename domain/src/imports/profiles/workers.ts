import * as field from '../../records/fields';
import { credentialFields } from '../../workers/credentials';
import { checklistFields } from '../../workers/onboarding';
import type { ImportContext, ImportProfile } from '../profile';
import { hasFraction } from '../text';
import { isAssumedKey, listCredentialFields, proposeCredentialKeys } from './credential-columns';
import { clarifyCredentialHeadings } from './credential-headings';
import { findCredentialKind } from './credential-kinds';
import { credentialParts, kindHints } from './credential-targets';
import { deriveChecklist, deriveCredentials } from './credentials';
import { deriveFullName, namePartFields, namePartHints, otherPeopleWords } from './names';
import { createPatternHints } from './shared';
import { currentFlagField, currentFlagHints, endDateHint, requireEndDate } from './status';
import { checkUnmappedCells, departurePattern } from './worker-warnings';

const relabel = (label: string, definition: field.Field) => field.optional({ ...definition, label });

const personNamePattern =
  /^\p{Lu}[\p{L}'’.-]*\p{Ll},?( \p{L}[\p{L}'’.-]*){0,2} \p{Lu}[\p{L}'’.-]*$|^\p{Lo}+( \p{Lo}+)*$/u;
const groupWords =
  /\b(staff|team|workers?|volunteers?|casuals?|contractors?|employees?|management|managers?|office|house|region|services?|program|support|admin\w*|time|health|leaders?|starters?|north|south|east|west|street|road|centre)\b/i;
const isPersonName = (text: string) => text.length < 60 && personNamePattern.test(text) && !groupWords.test(text);

const credentialWords =
  'check, screening, certificate, course, training, licence, card, qualification, credential, document, visa';

/** The application fields are those of the NDIS check alone. */
const otherCheckWords = 'wwcc, wwc, children, blue, ochre, police, visa, job';

/** Matches the name of a credential, but not the name of a file that holds one. */
const credentialNamePattern =
  /(check|aid|cpr|wwc|screening|licen[cs]e|cert|training|module|card|diploma|clearance|hltaid|orientation|handling|competen)(?!.*\.\w{3,4}$)/i;

/** A class of credentials, or how a course is delivered. */
const credentialClassPattern =
  /^(check|clearance|licen[cs]e|cert\w*|training|qualification|module|course|compliance|internal|external|in[- ]house|online|e-?learning|face to face|mandatory|optional)s?$/i;

/** A status column can mix these with "Terminated". */
const employmentTypePattern =
  /^(casual|permanent|(full|part)\W?time|fixed term|contractor|volunteer)( (full|part)\W?time)?$/i;

/** Headings name several kinds of credential. Unlike the cells of a sheet with a row for each credential, none repeats. */
function isHeadingColumn(texts: readonly string[], context: ImportContext): boolean {
  const kindTexts = texts.filter((text) => findCredentialKind(text, context));
  return kindTexts.length > 1 && new Set(kindTexts).size === kindTexts.length;
}

export const workerProfile: ImportProfile = {
  subjectWords: 'worker, staff, employee, member, personnel, person, learner, team, user',
  identity: ['name', 'firstName', 'lastName', 'staffId'],
  // Linking a user gives them access to the record, the percentage is computed, and `staffId` is the reference.
  omittedFields: ['userId', 'onboardingPercentage', 'oldReference'],
  virtualFields: {
    ...namePartFields,
    isCurrent: currentFlagField,
    notRequired: field.optional(field.text('Not required', { max: 2000 })),
    'credentials.kind': relabel('Credential in this row: kind', credentialFields.kind),
    'credentials.number': relabel('Credential in this row: number', credentialFields.number),
    'credentials.issuedAt': relabel('Credential in this row: issue date', credentialFields.issuedAt),
    'credentials.expiresAt': relabel('Credential in this row: expiry date', credentialFields.expiresAt),
    'credentials.isHeld': relabel('Credential in this row: held (yes or no)', credentialParts.isHeld.definition),
    'checklist.item': relabel('Checklist item in this row', checklistFields.item),
    'checklist.done': relabel('Checklist item in this row: done', checklistFields.done),
    'checklist.doneAt': relabel('Checklist item in this row: date', checklistFields.doneAt),
  },
  hints: {
    ...namePartHints,
    name: {
      headings: `full name, worker name, staff name, employee name, =name, =worker, =employee, =staff, =staff member,
        =team member, legal name, =person, =person name, =support worker, =support worker name, =carer, =carer name,
        =display name, =volunteer, =contractor, =who, =support staff, =attendee, =trainee, =learner, =practitioner, =clinician,
        =card holder, =holder, =applicant, =candidate, ~contact person, ~contact name`,
      recogniseColumn: ({ index, samples }) => index <= 2 && hasFraction(samples, 0.6, isPersonName),
      excludedWords: `${otherPeopleWords}, ${credentialWords}, first, last, given, family, business, company, trading, organisation`,
    },
    staffId: {
      headings:
        'staff id, employee id, worker id, staff number, employee number, payroll number, payroll id, personnel number, worker number, employee code, =id, =id number, =code, =payroll, =eid, employee reference, staff reference, =external id, =badge number, =hr id, =export code',
      excludedWords: `${credentialWords}, ndis, phone, mobile, contact`,
      isIdentifier: true,
    },
    position: {
      headings:
        'position, role, job title, position title, =job, designation, occupation, =discipline, =profession, office held, ~title, ~classification',
      ...createPatternHints(
        /\b(worker|leader|manager|coordinator|nurse|driver|officer|assistant|director|therapist|volunteer|supervisor|dsw|mentor|carer)\b/i,
      ),
      unlikelyPattern: /\b(check|screening|clearance)\b/i,
      blankPattern: /^(mr|mrs|ms|miss|mx|dr)\.?$/i,
      excludedWords: 'description, key',
    },
    startDate: {
      headings: `start date, employment start date, commencement date, date commenced, date started, hire date,
        date hired, date joined, joining date, date employed, employment date, engagement date, employed since,
        first day, =commenced, =commencement, =started, =start, =hired, =joined, date engaged, employed from, =doh, =doj, ~doe, ~doc,
        employment commenced, employment start, =commence date, =first shift`,
      keywords:
        'start, started, began, since, commenced, commencement, joined, hired, engaged, appointed, appointment, onboarded',
      excludedWords: `${credentialWords}, exception, leave, link, probation`,
    },
    endDate: {
      headings: `=end date, employment end date, termination date, finish date, date left, leaving date, exit date,
        date ceased, cessation date, separation date, resignation date, last day, =left, =terminated, =finished,
        =ceased, =finish, =end, =exit, =resigned, =offboarded, =term date, employment end, departure date,
        date resigned, date terminated, =date finished`,
      excludedWords: `${credentialWords}, probation`,
      blankPattern: /^(current|ongoing|present|active|still employed)$/i,
      notBefore: 'startDate',
      sharedColumn: endDateHint,
    },
    email: {
      headings: 'email, email address, work email',
      ...createPatternHints(/^\S+@\S+$/),
      excludedWords: otherPeopleWords,
      blankPattern: /^(-|n\/?a|none|nil)$/i,
    },
    phone: {
      headings: 'mobile, mobile number, phone, phone number, mobile phone, contact number, =contact, =cell',
      excludedWords: otherPeopleWords,
      isIdentifier: true,
    },
    dateOfBirth: { headings: 'date of birth, dob, birthday, birthdate, =born', isPast: true },
    address: {
      headings: 'address, home address, residential address, =street',
      excludedWords: `${otherPeopleWords}, email`,
    },
    suppliedBy: { headings: '=agency, =agency name, labour hire, =supplier, =contractor company, ~business name' },
    secondaryEmployment: { headings: 'secondary employment, other employment, other employer, second job' },
    applicationNumber: {
      headings: 'application number, application id, application reference',
      excludedWords: otherCheckWords,
      isIdentifier: true,
    },
    appliedOn: {
      headings: 'application date, date applied',
      keywords: 'applied, application',
      excludedWords: otherCheckWords,
      isPast: true,
    },
    conductNotes: { headings: 'misconduct allegations, =misconduct', blankPattern: /^(no|none|nil|n\/?a)$/i },
    exceptionStart: { headings: 'exception start' },
    exceptionEnd: { headings: 'exception end' },
    isCurrent: {
      ...currentFlagHints,
      headings: '=employment status, =active, =employed, =working, =with us, =active inactive, =status, ~current',
      valuePatterns: { true: employmentTypePattern, false: departurePattern },
      unlikelyPattern: employmentTypePattern,
    },
    'credentials.kind': {
      headings: `credential type, credential name, qualification name, qualification type, check type, document type,
        document name, certificate type, certificate name, training name, course name, compliance item, =credential,
        =qualification, =check, =certificate, =certification, =training, =course, =requirement, =clearance type,
        =licence type, =check training, =check certificate, =training course, =training module, =competency, =kind,
        =document, =type, =item, document category, course title, =category, certification name, certification type,
        check name, licence name, skill name, =topic, training title, training topic, qualification title, document title`,
      keywords: 'credential, qualification, course, training, certificate, competency, module, skill, learning',
      excludedWords: 'provider, file, result, outcome, number, status, note, comment',
      pattern: credentialNamePattern,
      unlikelyPattern: credentialClassPattern,
      recogniseColumn: ({ samples }) =>
        hasFraction(samples, 0.6, (text) => text.length < 80 && credentialNamePattern.test(text)),
      ...kindHints,
      requiresOneOf: ['credentials.expiresAt', 'credentials.issuedAt'],
    },
    'credentials.number': {
      ...credentialParts.number.hints,
      headings: `certificate number, credential number, document number, card number, check number, =licence number,
        =registration number, =clearance number, =certificate id, =reference number, =number reference, =number,
        =reference, document reference, certificate reference, accreditation number,
        qualification number, credential id, =identifier`,
      pattern: /\d{3}/,
      requiresOneOf: ['credentials.kind'],
    },
    'credentials.issuedAt': {
      ...credentialParts.issuedAt.hints,
      headings:
        'issue date, date issued, date completed, completion date, date obtained, date attained, valid from, =issued, =completed, =obtained, =training date, =date, date attended, date achieved, date granted, =effective, =effective date, =effective from',
      keywords: 'issued, acquired, achieved, awarded, attained, obtained, completed, granted',
      requiresOneOf: ['credentials.kind'],
    },
    'credentials.expiresAt': {
      ...credentialParts.expiresAt.hints,
      headings:
        'expiry date, expiry, valid until, valid to, renewal date, renewal due, renew by, refresher due, next due, =due date, =due, =renewal, =compliant until, =current until, =current to, =good until',
      keywords: 'until, renewal, renew, refresher, refresh, redo',
      notBefore: 'credentials.issuedAt',
      requiresOneOf: ['credentials.kind'],
    },
    'credentials.isHeld': {
      values: credentialParts.isHeld.hints.values,
      headings: '=status, =held, =current',
      keywords: 'status, result, outcome, progress',
      excludedWords: 'employment, employee, staff, worker, user, account',
      requiresOneOf: ['credentials.kind'],
    },
    'checklist.item': {
      headings: '=checklist item, =onboarding item, =onboarding step, =item',
      requiresOneOf: ['checklist.done'],
    },
    'checklist.done': { headings: '=done', requiresOneOf: ['checklist.item'] },
    'checklist.doneAt': { headings: '=done, =date done', isPast: true, requiresOneOf: ['checklist.item'] },
  },
  clarifyHeadings: clarifyCredentialHeadings,
  dynamicFields: { proposeKeys: proposeCredentialKeys, isAssumed: isAssumedKey, list: listCredentialFields },
  fillDown: {
    trigger: 'credentials.kind',
    keys: ['name', 'firstName', 'middleName', 'lastName', 'staffId', 'endDate'],
  },
  isHeadingColumn,
  isRecordOnItsOwn: (key, text) => key === 'lastName' || (key === 'name' && isPersonName(text)),
  deriveValues(draft, context) {
    deriveFullName(draft, 'name');
    requireEndDate(draft, 'endDate');
    deriveCredentials(draft, context);
    deriveChecklist(draft, context);
    checkUnmappedCells(draft);
    if (/^[2-478]\d{8}$/.test(String(draft.values.phone)))
      draft.addNotice('phone', 'This number may have lost its leading zero.');
  },
};
