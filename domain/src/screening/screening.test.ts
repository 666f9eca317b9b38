import fc from 'fast-check';
import { matches } from '../records/matching';
import { addDays, momentAt } from '../time/dates';
import { clearanceKind } from '../workers/kinds';
import { newWorker, summarised } from '../workers/rules';
import { workers } from '../workers/worker';
import { isBarred, screeningOn } from './clearance';
import { pastRowOf } from './hindsight';
import { barKinds, exceptions } from './particulars';
import { standingOf } from './standing';
import { filterOf, fitsView, screeningViewNames } from './views';

const day = '2027-01-07';
let lastId = 0;
const occasion = { ...momentAt('2027-01-07T01:00:00.000Z', 'Australia/Sydney'), newId: () => String(++lastId) };

const workerWith = ({ bars = [], ...input }) =>
  summarised({ ...newWorker({ name: 'Jory', ...input }, [], occasion), bars, deletedAt: null });

const clearance = { kind: clearanceKind, expiresAt: '2030-01-01' };
const cleared = workerWith({ credentials: [clearance] });
const bar = (kind, more) => ({ kind, imposedOn: '2026-06-01', liftedOn: null, inError: false, ...more });

const applicant = {
  applicationOutcome: 'pending',
  appliedOn: '2026-12-01',
  exception: 'pending_application',
  exceptionStart: '2026-12-02',
  riskPlanId: 'plan',
  stateLawPermits: true,
};

describe('working without a clearance', () => {
  test.each([
    [applicant, 'supervised'],
    [{ ...applicant, exceptionEnd: day }, 'supervised'],
    [{ ...applicant, credentials: [{ ...clearance, expiresAt: '2027-01-06' }] }, 'supervised'],
    [{ ...applicant, bars: [bar('excluded', { liftedOn: day, inError: true })] }, 'supervised'],
    [{ ...applicant, bars: [bar('interim_bar', { liftedOn: day })] }, 'supervised'],
    [{ exception: 'work_experience', exceptionStart: day }, 'work_experience'],
    [{ exception: 'transitional', exceptionStart: day, stateLawPermits: true }, 'transitional'],
  ])('holds in case %#', (values, status) => {
    expect(screeningOn(workerWith(values), cleared, day)).toEqual({ status, obstacles: [] });
  });

  test.each([
    ['No application is pending.', { applicationOutcome: 'withdrawn' }],
    ['No application is pending.', { applicationOutcome: 'closed', outcomeOn: day }],
    [
      'No application is pending.',
      { credentials: [{ ...clearance, issuedAt: '2026-12-20', expiresAt: '2027-01-06' }] },
    ],
    ['No exception applies while a bar stands.', { bars: [bar('interim_bar')] }],
    ['The last outcome was an exclusion or a revocation.', { bars: [bar('excluded', { liftedOn: '2026-11-01' })] }],
    ['The last outcome was an exclusion or a revocation.', { bars: [bar('revoked', { liftedOn: '2026-11-01' })] }],
    ['No risk management plan is attached.', { riskPlanId: null }],
    ['State or territory law is not recorded as permitting it.', { stateLawPermits: false }],
    ['The exception has not started.', { exceptionStart: '2027-01-08' }],
    ['The exception has ended.', { exceptionEnd: '2027-01-06' }],
  ])('does not hold: %s', (obstacle, values) => {
    const { status, obstacles } = screeningOn(workerWith({ ...applicant, ...values }), cleared, day);
    expect(status).not.toBe('supervised');
    expect(obstacles).toEqual([obstacle]);
  });

  test.each([
    ['No supervisor is named.', undefined],
    ['The supervisor is not cleared.', workerWith(applicant)],
    ['The supervisor is not cleared.', { ...cleared, bars: [bar('suspended')] }],
    ['The supervisor is not a current worker.', { ...cleared, endDate: '2027-01-06' }],
  ])('does not hold: %s', (obstacle, supervisor) => {
    expect(screeningOn(workerWith(applicant), supervisor, day)).toEqual({ status: 'pending', obstacles: [obstacle] });
  });
});

describe('for any worker', () => {
  const within = (min, max) => fc.integer({ min, max }).map((days) => addDays(day, days));
  const kind = fc.constantFrom(clearanceKind, 'screening check', 'CPR', 'cpr', 'First aid');
  const anyWorker = fc
    .record({
      position: fc.constantFrom('Nurse', 'NURSE', 'Driver', ''),
      startDate: fc.option(within(-9, -2)),
      endDate: fc.option(within(-1, 5)),
      notRequired: fc.array(kind, { maxLength: 1 }),
      credentials: fc.array(
        fc.record({ kind, issuedAt: fc.option(within(-20, -10)), expiresAt: fc.option(within(-5, 35)) }),
        { maxLength: 4 },
      ),
      applicationOutcome: fc.constantFrom(null, 'pending', 'cleared'),
      exception: fc.option(fc.constantFrom(...Object.keys(exceptions))),
      exceptionStart: within(-3, 1),
      bars: fc.array(
        fc.record({
          kind: fc.constantFrom(...Object.keys(barKinds)),
          imposedOn: within(-30, -2),
          liftedOn: fc.option(within(-2, 0), { freq: 2 }),
        }),
        { maxLength: 1 },
      ),
    })
    .map(workerWith);
  const anyCircumstances = fc
    .record({ riskAssessed: fc.option(fc.boolean()), requiredCredentials: fc.array(kind, { maxLength: 2 }) })
    .map((demand) => ({ day, demands: new Map([['nurse', demand]]), supervisors: new Map() }));
  const holds = (check) => fc.assert(fc.property(anyWorker, anyCircumstances, check), { seed: 2018, numRuns: 1000 });

  test('cleared takes a clearance that has an expiry and has not passed it, and no bar', () => {
    holds((worker, circumstances) => {
      const { status, cells } = standingOf(worker, circumstances);
      expect(isBarred(status)).toBe(worker.bars.some(({ liftedOn }) => !liftedOn));
      expect(['current', 'expiring'].includes(cells[0].state)).toBe(status === 'cleared');
      return (
        status !== 'cleared' || worker.credentials.some((held) => /screening/i.test(held.kind) && held.expiresAt >= day)
      );
    });
  });

  test("each view's filter finds exactly the workers whose row fits it", () => {
    holds((worker, circumstances) => {
      const standing = standingOf(worker, circumstances);
      expect(screeningViewNames.filter((view) => matches(workers, worker, filterOf(view, circumstances)))).toEqual(
        screeningViewNames.filter((view) => fitsView(view, standing, day)),
      );
    });
  });

  test('a record that has not changed since a past day is never marked as amended', () => {
    holds((worker, known) => pastRowOf({ past: worker, present: worker }, known, known).amended === null);
  });
});
