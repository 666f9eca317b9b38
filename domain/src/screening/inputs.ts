import * as field from '../records/fields';
import { type InputOf, input, pick } from '../records/input';
import { barFields } from './particulars';

export const barInput = input(pick(barFields, ['kind', 'imposedOn', 'response', 'documentId']));
export type BarInput = InputOf<typeof barInput>;

export const liftInput = input({
  liftedOn: field.date(barFields.liftedOn.label),
  liftedBecause: field.text(barFields.liftedBecause.label, { max: 500 }),
  inError: barFields.inError,
});
export type LiftInput = InputOf<typeof liftInput>;
