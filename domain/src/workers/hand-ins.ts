import { withBlanks } from '../records/fields';
import { invalid, Problem } from '../records/problem';
import { addHours, type Instant } from '../time/dates';
import type { Viewer } from '../users/roles';
import { credentialFields } from './credentials';
import type { AcceptInput, HandInInput } from './inputs';
import { kindKeyOf } from './kinds';
import { type Occasion, rowWithId } from './rows';
import { addCredential, requireCredentialDates } from './rules';
import { type HandIn, handInFields, type Worker } from './worker';

const mostWaiting = 20;

type Act = Occasion & { viewer: Viewer };

export const waitingHandIns = ({ handIns }: Pick<Worker, 'handIns'>) =>
  handIns.filter(({ status }) => status === 'waiting');

const declineShownForDays = 30;

/** Those that wait, and recent refusals that the worker has not answered with another of the same kind. */
export function unsettledHandIns({ handIns }: Pick<Worker, 'handIns'>, now: Instant): HandIn[] {
  const lastOfKind = new Map(handIns.map((row) => [kindKeyOf(row.kind), row]));
  const since = addHours(now, -24 * declineShownForDays);
  const unanswered = (row: HandIn) => lastOfKind.get(kindKeyOf(row.kind)) === row && (row.checkedAt ?? '') >= since;
  return handIns.filter((row) => row.status === 'waiting' || (row.status === 'declined' && unanswered(row)));
}

export function handIn(worker: Worker, input: HandInInput, { viewer, now, today, newId }: Act): Worker {
  if (worker.userId !== viewer.id) throw new Problem(403, 'You can hand in only your own certificates.');
  requireCredentialDates(input, today);
  const waiting = waitingHandIns(worker);
  // A phone that lost the reply sends the same one again.
  if (waiting.some(({ documentId, kind }) => documentId === input.documentId && kind === input.kind)) return worker;
  if (waiting.length >= mostWaiting) {
    throw invalid('kind', `${mostWaiting} certificates are already waiting. Ask a manager to check them first.`);
  }
  const row = { id: newId(), ...withBlanks(handInFields, { ...input, handedInAt: now }) };
  return { ...worker, handIns: [...worker.handIns, row] };
}

function decide(worker: Worker, handInId: string, decision: Partial<HandIn>, { viewer, now }: Act): Worker {
  const waiting = rowWithId(worker.handIns, handInId);
  if (waiting.status !== 'waiting') throw new Problem(409, `This certificate has already been ${waiting.status}.`);
  const checked = { ...waiting, ...decision, checkedBy: viewer.id, checkedAt: now };
  return { ...worker, handIns: worker.handIns.map((row) => (row === waiting ? checked : row)) };
}

export function acceptHandIn(worker: Worker, handInId: string, corrections: AcceptInput, act: Act): Worker {
  const credential = withBlanks(credentialFields, { ...rowWithId(worker.handIns, handInId), ...corrections });
  return addCredential(decide(worker, handInId, { status: 'accepted' }, act), credential, act);
}

export const declineHandIn = (worker: Worker, handInId: string, reason: string, act: Act) =>
  decide(worker, handInId, { status: 'declined', reason }, act);
