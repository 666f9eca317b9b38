import * as field from '../../records/fields';
import { ratingOf, riskLevels } from '../../risks/rating';
import { riskStatuses } from '../../risks/risk';
import type { Draft, ImportProfile } from '../profile';
import { isBlank, normaliseText, quoteCell, splitList } from '../text';
import { createRatingPairHints, ratingPairPattern } from './rating-pairs';
import { createPatternHints, isProseColumn, ownerHints, reviewDateHints } from './shared';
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
  statusKeywords,
} from './status';

/** Where a sheet rates a risk both before and after its controls, the rating with controls is preferred. */
const qualifyHeadings = (names: string) =>
  [
    '',
    ...splitList(
      'current, residual, revised, after controls, with controls, net, inherent, initial, before controls, gross',
    ),
  ]
    .flatMap((qualifier) => splitList(names).map((name) => `${name} ${qualifier}`))
    .join();

function deriveRating(draft: Draft): void {
  const { likelihood, consequence, ratingPair } = draft.values;
  if (ratingPair) draft.keepSource('ratingPair');
  const rating =
    typeof likelihood === 'number' && typeof consequence === 'number' ? ratingOf({ likelihood, consequence }) : null;
  for (const key of ['score', 'level']) {
    const text = draft.getText(key);
    const words = normaliseText(text)
      .replace(/\b(moderate|med)\b/, 'medium')
      .split(' ');
    const isConsistent =
      rating && words.every((word) => ['risk', String(rating.score), rating.level, rating.level[0]].includes(word));
    if (isBlank(text) || isConsistent) continue;
    draft.keepSource(key);
    if (rating)
      draft.addNotice(
        key,
        `${quoteCell(text)} is saved as ${rating.score} ${riskLevels[rating.level]}, from likelihood × consequence.`,
      );
  }
  Object.assign(draft.values, rating ?? { score: null, level: null });
}

/** The sheet's own rating is only compared, so a formula error in it is no problem. */
const comparedOnly = {
  followsKey: 'controls',
  excludedWords: 'target, control, likelihood, consequence, impact',
  blankPattern: /^(#|\d+$)/,
  unlikelyPattern: ratingPairPattern,
};

export const riskProfile: ImportProfile = {
  subjectWords: 'risk, hazard',
  identity: ['oldReference', 'title'],
  groupKeys: ['category'],
  sectionKey: 'category',
  virtualFields: {
    score: field.optional(field.text('Score')),
    level: field.optional(field.text('Level')),
    ...statusFlagFields,
    ratingPair: field.optional(field.text('Likelihood and consequence in one cell')),
  },
  hints: {
    oldReference: { headings: 'risk id, risk number, risk reference, =item, =risk' },
    title: {
      headings: `title, risk name, =risk, =hazard, risk description, risk statement, risk event, =identified risk,
        description, what go wrong, what could happen, what can happen, =what risk, =details, =summary, ~name, =issue,
        =threat, =scenario, =event, =key risk, =potential risk`,
      recogniseColumn: isProseColumn,
      keywords: 'risk, hazard',
      excludedWords: 'control, treatment, consequence, impact, owner, action, cause, level, inherent, residual',
    },
    category: {
      headings: `category, =type, =area, =domain, =class, classification, =group, =theme, business area, =function,
        ~department, business unit, pillar`,
      keywords: 'area, function, domain, kind',
      getSpellings: ({ riskCategories }) => riskCategories,
    },
    likelihood: {
      headings: `${qualifyHeadings('likelihood, probability, =l')}, how likely, chance, =frequency, =prob, =like,
        =lhood, =lh, =lik, =p`,
      keywords: 'likely, how often',
      ...createRatingPairHints('likelihood'),
      scaleEnds: { lowest: 'rare|(very|highly) unlikely', highest: '(almost )?certain|(very|highly) likely' },
      followsKey: 'controls',
      excludedWords: 'target',
      values: {
        1: 'very unlikely, highly unlikely, extremely unlikely, remote, improbable, very low, very rare, rarely, almost never',
        2: 'low, seldom, not likely',
        3: 'moderate, medium, med, occasional, occasionally, sometimes, could happen, might happen, may happen, could occur, might occur, may occur, moderately likely, somewhat likely, poss, possibly',
        4: 'probable, high, often',
        5: 'certain, very likely, highly likely, extremely likely, very high, frequent, expected, almost certainly, near certain',
      },
    },
    consequence: {
      headings: `${qualifyHeadings('consequence, =impact, =c')}, severity, impact rating, impact score, impact level,
        how bad, how serious, how severe, =s, =i, =cons, =conseq, =csq, level of harm, potential impact`,
      keywords: 'impact, harm, seriousness, effect',
      ...createRatingPairHints('consequence'),
      scaleEnds: { lowest: 'insignificant|negligible', highest: 'catastrophic|severe|fatal(ity)?' },
      followsKey: 'controls',
      excludedWords: 'target',
      values: {
        1: 'negligible, minimal, trivial, very low, not significant, very minor, insig',
        2: 'low, marginal, slight',
        3: 'medium, med, mod',
        4: 'high, significant, serious',
        5: 'catastrophic, extreme, critical, very high, fatal, death, disastrous',
      },
    },
    ratingPair: {
      headings: `=residual, ${qualifyHeadings('likelihood consequence, =l x c, =lxc, =rating, =score, =level')},
        likelihood impact, =lc, =inherent, =assessment`,
      ...createPatternHints(ratingPairPattern),
      requiresPattern: true,
      followsKey: 'controls',
      excludedWords: 'target',
    },
    score: { headings: `${qualifyHeadings('score')}, =l x c, =lxc, =total`, ...comparedOnly },
    level: { headings: `${qualifyHeadings('rating, level')}, =residual, =inherent, =priority, =rank`, ...comparedOnly },
    controls: {
      headings: `existing controls, current controls, controls, controls in place, control measures, mitigation,
        mitigation strategy, key controls, key mitigation, safeguards, management strategy, how managed, =what place,
        current strategy, existing strategy, treatment, =strategy, =management, ~action, already doing, what doing, currently doing, preventative measures,
        preventive measures, management plan, =prevention, ~response`,
      keywords: 'managed, reduce, minimise, prevent, precaution, measure, safe',
      excludedWords: 'further, additional, proposed, else, owner, before, after, adequacy, type',
    },
    ownerId: { ...ownerHints, excludedWords: 'control' },
    reviewDate: reviewDateHints,
    status: {
      headings: statusHeadings,
      keywords: statusKeywords,
      excludedWords: 'treatment, action, control',
      tieBreakers: { closed: /^closed ?[-–(:]/i },
      values: {
        open: `${inProgressValues}, active, current, live, new, identified, monitor, monitoring, monitored,
          under review, accepted, being treated, treating, managed, controlled, escalated, emerging, reopened, overdue,
          on track, tolerated, not started, planned, pending, under control, in treatment, acceptable, stable`,
        closed: `${closedValues}, retired, resolved, eliminated, inactive, removed, no longer applicable,
          no longer relevant`,
      },
    },
    closedAt: {
      ...closedAtHints,
      headings: 'date closed, closure date, date retired, date removed, date archived, =closed',
    },
    isClosed: { ...closedFlagHints, headings: '=closed, =closed out, =closed off, =retired, =archived' },
    isCurrent: { ...openFlagHints, headings: '=open, =remains open, =active, =current, =live' },
  },
  deriveValues(draft) {
    deriveStatus(draft, riskStatuses, 'open', { isClosed: 'closed', closedAt: 'closed' });
    clearUnlessStatus(draft, 'closedAt', ['closed']);
    deriveRating(draft);
  },
};
