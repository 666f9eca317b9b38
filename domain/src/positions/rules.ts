import type { ValuesOf } from '../records/fields';
import { invalid, Problem } from '../records/problem';
import type { Day } from '../time/dates';
import { requireNotFuture } from '../workers/dates';
import { distinctKinds, keyOf } from '../workers/kinds';
import { positionFields } from './position';

type Entered = ValuesOf<typeof positionFields>;

function requireParticulars(position: Entered): void {
  const signed = ['assessedOn', 'assessorName', 'assessorTitle'] as const;
  const needed = position.riskAssessed ? (['description', 'grounds', ...signed] as const) : signed;
  const errors = needed
    .filter((name) => !position[name]?.length)
    .map((name) => ({
      field: name,
      message:
        name === 'grounds'
          ? 'Choose why the role is risk-assessed.'
          : `${positionFields[name].label} is required for an assessed position.`,
    }));
  if (errors.length > 0) throw new Problem(400, errors.map(({ message }) => message).join(' '), { errors });
}

/** Checks a position as it would be saved, and adds the key by which workers' positions find it. */
export function settlePosition<P extends Entered>(position: P, today: Day): P & { key: string } {
  if (position.riskAssessed !== null) requireParticulars(position);
  if (position.riskAssessed === false && position.grounds.length > 0) {
    throw invalid('grounds', 'A role with any of these grounds is risk-assessed.');
  }
  requireNotFuture('assessedOn', positionFields.assessedOn.label, position.assessedOn, today);
  return {
    ...position,
    key: keyOf(position.title),
    grounds: [...new Set(position.grounds)],
    requiredCredentials: distinctKinds(position.requiredCredentials),
  };
}
