import { memoise } from '../../records/memoise';
import { clearanceKind, keyOf } from '../../workers/kinds';
import { tokeniseHeading } from '../heading-tokens';
import type { ImportContext } from '../profile';

type Vocabulary = readonly (readonly [name: string, pattern: RegExp])[];

const orientationKind = 'NDIS Worker Orientation Module';

/** Patterns are tested in order against the tokens of a heading or cell, joined by spaces. */
const credentialKinds: Vocabulary = [
  [
    orientationKind,
    /\b(orientation module|(ndis|worker) orientation|quality safety you|ndis (induction )?module|ndis e ?learning|qsy|nwom)\b|^orientation( completed?| date| done)*$/,
  ],
  [
    'Working with Children Check',
    /\b(wwcc?|working w(ith)? (child(ren)?|kid)|child related|blue ?card|ochre|child(ren)? check)\b/,
  ],
  ['Working with Vulnerable People registration', /\b(r?wwvp|rwvp|vulnerable (people|person))\b/],
  [
    clearanceKind,
    /\b((ndis|worker|disability) (worker )?(screening|screen|check|clearance|card|endorsement)|screening (check|clearance)|ndis ?w(s|c|sc)|n?wsc|nwsd|yellow card)\b|^(date )?(screening|clearance|ndis( worker)?)( (expiry|number|id|reference|date|status|outcome|result|granted|cleared|issued?|renewal|due|valid|until|to))+$|^screening$/,
  ],
  ['International police check', /\b(international|overseas) (police|criminal)\b/],
  ['Police check', /\b(police|crim(inal)? (history|record|check)|npc|ncchc|afp check|crim ?trac)\b/],
  ['Mental health first aid', /\b(mental health first aid|mhfa)\b/],
  ['First aid', /\b(first ?aid|1 st aid|hltaid (3|11|12))\b|^fa\b/],
  ['CPR', /\b(cpr|resuscitation|hltaid (1|9))\b/],
  [
    'Driver licence',
    /\b(driver|driving|car) licence\b|^((nsw|vic|qld|sa|wa|tas|nt|act|australian|current) )?(licence|m?dl)( (expiry|number|date|renewal|due|valid|until|to|sighted))*$/,
  ],
  ['Vehicle insurance', /\b(car|vehicle|motor|comprehensive) (insurance|ins)\b/],
  [
    'Vehicle registration',
    /\b((car|vehicle) (registration|reg)|(?<!(ahpra|nurse|nursing|teacher|professional|ndis) )rego)\b/,
  ],
  ['AHPRA registration', /\bahpra\b/],
  ['Manual handling', /\bmanual (handling|task)\b/],
  [
    'Medication administration',
    /^(assist with )?(medication|med)( (administration|admin|training|comp|competency|management|assistance|expiry|date|due|completed))*$/,
  ],
  ['Food safety', /\bfood (safety|handling|handler)\b/],
  ['Fire safety', /\bfire (safety|training|warden)\b/],
  ['Visa', /\bvisa\b/],
];

/** Each pattern also matches the wording of the item in a new organisation's checklist. */
const checklistItems: Vocabulary = [
  [
    'Identity and right to work checked',
    /\b(100 (point|pt)|identity|right to work|work right|vevo|id (check|checked|sighted|verified)|proof id)\b/,
  ],
  ['References and qualifications checked', /\b(reference|referee) (qualification )?(check|checked)\b/],
  [
    'Contract signed',
    /\b((contract|agreement) (signed|returned)|signed contract|employment (contract|agreement))\b|^contract$/,
  ],
  ['NDIS Code of Conduct read', /\b(code conduct|coc)\b/],
  ['Infection control training completed', /\binfection (prevention|control)\b/],
  ['Site induction completed', /\b(induction|inducted)\b/],
];

const joinTokens = memoise((text) => tokeniseHeading(text).join(' '), 1000);

/** Prefers the organisation's own name for whatever `text` refers to. */
function findName(text: string, ownNames: readonly string[], vocabulary: Vocabulary): string | undefined {
  const tokens = joinTokens(text);
  const findEntry = (candidate: string) => vocabulary.find(([, pattern]) => pattern.test(candidate));
  const entry = findEntry(tokens);
  const sameKindNames = ownNames.filter((name) => findEntry(joinTokens(name)) === entry);
  const [contained] = sameKindNames
    .filter((name) => ` ${tokens} `.includes(` ${joinTokens(name)} `))
    .sort((a, b) => b.length - a.length);
  return contained ?? (entry && (sameKindNames[0] ?? entry[0]));
}

export const findCredentialKind = (text: string, context: ImportContext) =>
  findName(text, context.credentialKinds, credentialKinds);

export const isKnownKind = memoise((kind) => findName(kind, [], credentialKinds) !== undefined, 1000);

/** The number of distinct known kinds among the parts of `heading` that "/", "&", "+" or "and" separate. */
export function countCredentialKinds(heading: string): number {
  const findKnownKind = (text: string) => findName(text, [], credentialKinds) ?? [];
  return new Set([heading, ...heading.split(/[/&+]| and /i)].flatMap(findKnownKind)).size;
}

export const findChecklistItem = (text: string, context: ImportContext) =>
  findName(text, context.onboardingChecklist, checklistItems);

export const isOrientation = (name: string) => keyOf(name).includes('orientation module');
