import fc from 'fast-check';
import { matches } from '../records/matching';
import { addDays, momentAt } from '../time/dates';
import { countedCredentials, credentialListing, expiryState, newestOfEachKind } from './credentials';
import { unsettledHandIns } from './hand-ins';
import { clearanceKey, isClearance } from './kinds';
import { onboardingPercentage, wordOnboarding } from './onboarding';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 2018 });
const anyDay = fc.integer({ min: 0, max: 4000 }).map((days) => addDays('2020-01-01', days));

test('the percentage is the nearest whole number to the share done, a half rounding up', () => {
  holds(fc.array(fc.record({ done: fc.boolean() }), { minLength: 1, maxLength: 200, size: 'max' }), (checklist) => {
    const done = checklist.filter((item) => item.done).length;
    const error = 2 * (onboardingPercentage(checklist) * checklist.length - 100 * done);
    return -checklist.length < error && error <= checklist.length;
  });
  expect(onboardingPercentage(Array.from({ length: 200 }, (_, index) => ({ done: index < 29 })))).toBe(15);
  expect(wordOnboarding(onboardingPercentage([]))).toBe('No checklist');
});

test('a credential is expiring for 31 days and then expired, alike on screen and in the lists', () => {
  holds(anyDay, fc.integer({ min: -3, max: 34 }), (today, daysLeft) => {
    const expiresAt = addDays(today, daysLeft);
    const expected = daysLeft < 0 ? 'expired' : daysLeft <= 30 ? 'expiring' : 'current';
    const listed = Object.entries(credentialListing.views)
      .filter(([, view]) => matches(countedCredentials, { expiresAt }, view({ today })))
      .map(([name]) => name);
    expect(expiryState(expiresAt, today)).toBe(expected);
    expect(listed).toEqual(expected === 'current' ? [] : [expected]);
  });
});

test("a credential lasts to the end of its day in the organisation's zone", () => {
  const zone = fc.constantFrom('Australia/Sydney', 'Australia/Perth', 'Australia/Adelaide', 'Australia/Lord_Howe');
  holds(anyDay, fc.integer({ min: 12 * 60, max: 17 * 60 }), zone, (expiresAt, minutes, timeZone) => {
    const now = new Date(Date.parse(expiresAt) + minutes * 60_000);
    const over = now.toLocaleDateString('sv', { timeZone }) > expiresAt;
    expect(expiryState(expiresAt, momentAt(now.toISOString(), timeZone).today)).toBe(over ? 'expired' : 'expiring');
  });
});

test('which of several that expire is newest depends on neither the order of entry nor letter case', () => {
  const credential = fc.record({
    kind: fc.constantFrom('First aid', 'FIRST AID', 'first  aid'),
    issuedAt: fc.option(anyDay),
    expiresAt: anyDay,
  });
  const expiries = (held) => [...newestOfEachKind(held).values()].map(({ expiresAt }) => expiresAt);
  holds(fc.array(credential, { minLength: 1, maxLength: 5 }), (held) => {
    expect(expiries(held)).toHaveLength(1);
    expect(expiries([...held].reverse())).toEqual(expiries(held));
  });
});

test.each([
  ['the last issued', 'cpr', ['2025-01-01', null], ['2026-01-01', '2027-01-01']],
  ['the last to expire, if one has no issue date', 'cpr', ['2026-01-01', '2027-01-01'], [null, '2028-01-01']],
  ['a clearance that has an expiry', clearanceKey, [null, null], [null, '2028-01-01']],
])('the newest is %s', (_, kind, ...dates) => {
  const [older, newer] = dates.map(([issuedAt, expiresAt]) => ({ kind, issuedAt, expiresAt }));
  expect(newestOfEachKind([newer, older]).get(kind)).toBe(newer);
});

test('a credential with no expiry replaces those entered before it, and gives way to its own renewal', () => {
  const [lasting, dated] = [null, '2028-01-01'].map((expiresAt) => ({ kind: 'cpr', issuedAt: null, expiresAt }));
  expect(newestOfEachKind([dated, lasting]).get('cpr')).toBe(lasting);
  expect(newestOfEachKind([lasting, dated]).get('cpr')).toBe(dated);
});

test('the clearance is known by its usual names, and by no others', () => {
  const usual = [
    'NDIS Worker Screening',
    'ndis worker check',
    'Screening check',
    'Worker screening clearance',
    'NDISWC',
  ];
  const others = ['Screening', 'Health screening check', 'NDIS Worker Orientation Module', 'Police check'];
  expect([...usual, ...others].filter(isClearance)).toEqual(usual);
});

test('a refusal is shown until it is answered or 30 days old', () => {
  const declined = (kind, checkedAt) => ({ kind, status: 'declined', checkedAt });
  const handIns = [
    declined('Police check', '2026-12-01T00:00:00.000Z'),
    declined('CPR', '2027-01-05T00:00:00.000Z'),
    declined('First aid', '2027-01-05T00:00:00.000Z'),
    { kind: 'cpr', status: 'waiting', checkedAt: null },
  ];
  expect(unsettledHandIns({ handIns }, '2027-01-07T00:00:00.000Z')).toEqual(handIns.slice(2));
});
