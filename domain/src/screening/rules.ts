import { type ValuesOf, withBlanks } from '../records/fields';
import { invalid, Problem } from '../records/problem';
import type { Day } from '../time/dates';
import { requireInOrder, requireNotFuture } from '../workers/dates';
import { type Occasion, rowWithId } from '../workers/rows';
import type { EnteredWorker } from '../workers/worker';
import type { BarInput, LiftInput } from './inputs';
import { barFields, screeningFields } from './particulars';

export function imposeBar<W extends EnteredWorker>(worker: W, input: BarInput, { today, newId }: Occasion): W {
  requireNotFuture('imposedOn', barFields.imposedOn.label, input.imposedOn, today);
  return { ...worker, bars: [...worker.bars, { id: newId(), ...withBlanks(barFields, input) }] };
}

/** The only way in which a bar ends. */
export function liftBar<W extends EnteredWorker>(worker: W, barId: string, input: LiftInput, { today }: Occasion): W {
  const bar = rowWithId(worker.bars, barId);
  if (bar.liftedOn) throw new Problem(409, 'This bar has already been lifted.');
  requireNotFuture('liftedOn', barFields.liftedOn.label, input.liftedOn, today);
  requireInOrder('liftedOn', bar.imposedOn, input.liftedOn, 'Date lifted cannot be before the date of the decision.');
  return { ...worker, bars: worker.bars.map((row) => (row === bar ? { ...bar, ...input } : row)) };
}

type ScreeningValues = Partial<ValuesOf<typeof screeningFields>>;

const isDecided = ({ applicationOutcome }: ScreeningValues) =>
  Boolean(applicationOutcome) && applicationOutcome !== 'pending';

export function validateScreening(values: ScreeningValues, today: Day): void {
  const { appliedOn, outcomeOn, exception, exceptionStart, exceptionEnd } = values;
  requireNotFuture('appliedOn', screeningFields.appliedOn.label, appliedOn, today);
  requireNotFuture('outcomeOn', screeningFields.outcomeOn.label, outcomeOn, today);
  if (isDecided(values))
    requireInOrder('outcomeOn', appliedOn, outcomeOn, 'Date of outcome cannot be before the date applied.');
  if (exception && !exceptionStart) throw invalid('exceptionStart', 'Give the day on which the exception starts.');
  requireInOrder('exceptionEnd', exceptionStart, exceptionEnd, 'The exception cannot end before it starts.');
}

/** An application that ends in exclusion becomes a bar, which outlives it. An undecided one has no date of outcome. */
export function settleScreening<W extends EnteredWorker>(before: EnteredWorker, after: W, occasion: Occasion): W {
  const { applicationOutcome, outcomeOn } = after;
  if (applicationOutcome === 'excluded' && before.applicationOutcome !== 'excluded') {
    const barred = after.bars.some(({ kind, liftedOn }) => kind === 'excluded' && !liftedOn);
    if (!barred) return imposeBar(after, { kind: 'excluded', imposedOn: outcomeOn ?? occasion.today }, occasion);
  }
  return isDecided(after) || outcomeOn === null ? after : { ...after, outcomeOn: null };
}
