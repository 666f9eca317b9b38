import fc from 'fast-check';
import { withBlanks } from '../records/fields';
import { registrationGroups } from './groups';
import { midTermExemption, registrationDates } from './key-dates';
import { groupCodes, registrationFields } from './registration';
import { auditTypeOf, conditionalStandardsFor, scopeOf, standardsFor } from './scope';
import { midTermStandardIds, standardModules, standards, standardWithId } from './standards';

const provider = (groups, more) => withBlanks(registrationFields, { registrationGroups: groups, ...more });
const individual = { providerKind: 'individual' };

test('the codes that an organisation can hold are those of the data, whose modules all have standards', () => {
  expect(registrationGroups.map(({ code }) => code)).toEqual(groupCodes);
  const moduleIds = standardModules.map(({ id }) => id);
  expect([...new Set(standards.map(({ module }) => module))]).toEqual(moduleIds);
  expect(moduleIds).toEqual(expect.arrayContaining(registrationGroups.flatMap(({ modules }) => modules)));
});

test.each([
  [['0107'], {}, 'certification', { core: 24 }],
  [['0120', '0127'], {}, 'verification', { verification: 4 }],
  [['0107', '0120'], {}, 'certification', { core: 24, verification: 4 }],
  [['0104'], {}, 'certification', { core: 24, 'module-1': 8 }],
  [
    ['0104'],
    { standardsLeftOut: ['core-waste-management', 'module-1-enteral-feeding'] },
    'certification',
    { core: 23, 'module-1': 7 },
  ],
  [['0107'], { standardsLeftOut: ['core-risk-management'] }, 'certification', { core: 24 }],
  [['0106'], {}, 'certification', { core: 24 }],
  [['0132'], {}, 'certification', { core: 24, 'module-4': 3 }],
  [['0110'], {}, 'certification', { core: 24, 'module-2': 7 }],
  [['0120'], { restrictivePractices: true }, 'certification', { 'module-2a': 8, verification: 4 }],
  [['0120'], { providerKind: 'government' }, 'certification', { core: 24, verification: 4 }],
  [['0118'], {}, 'certification', { core: 24, 'module-3': 7 }],
  [['0118'], individual, 'certification', { core: 1, 'module-3': 7 }],
  [['0118', '0107'], individual, 'certification', { core: 24, 'module-3': 7 }],
  [['0131'], {}, 'certification', { 'module-5': 5 }],
  [['0131', '0131'], {}, 'certification', { 'module-5': 5 }],
  [['0131', '0120'], {}, 'certification', { core: 24, 'module-5': 5, verification: 4 }],
  [['0115'], {}, 'certification', { core: 24 }],
  [['0115'], { awaitingSilDecision: true }, 'certification', { core: 24, 'module-5a': 4 }],
  [['0107'], { awaitingSilDecision: true }, 'certification', { core: 24 }],
  [['0138'], {}, 'certification', { core: 24, 'module-5a': 4 }],
])('groups %j with %j give a %s audit of %j', (groups, more, auditType, sizes) => {
  const answers = provider(groups, more);
  expect(Object.fromEntries(scopeOf(answers).map((module) => [module.id, module.standards.length]))).toEqual(sizes);
  expect(auditTypeOf(answers)).toBe(auditType);
});

test('an individual in early childhood has Core standard 1.5 alone, and is asked about no others', () => {
  expect(standardsFor(provider(['0118'], individual))[0].commonNumber).toBe('1.5');
  expect(conditionalStandardsFor(provider(['0118'], individual))).toEqual([]);
  expect(conditionalStandardsFor(provider(['0104'], { standardsLeftOut: ['core-waste-management'] }))).toHaveLength(11);
});

test('adding a group never takes a standard away, and none follows twice', () => {
  const code = fc.constantFrom(...groupCodes);
  const more = fc.record({
    restrictivePractices: fc.boolean(),
    awaitingSilDecision: fc.boolean(),
    providerKind: fc.constantFrom('organisation', 'individual', 'government'),
  });
  fc.assert(
    fc.property(fc.array(code, { maxLength: 4 }), code, more, (groups, added, answers) => {
      const after = standardsFor(provider([added, ...groups], answers));
      expect(standardsFor(provider(groups, answers)).filter((standard) => !after.includes(standard))).toEqual([]);
      expect(new Set(after).size).toBe(after.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the mid-term audit covers standards 2.1 to 2.9', () => {
  expect(midTermStandardIds.map((id) => standardWithId(id).commonNumber).join(' ')).toBe(
    '2.1 2.2 2.3 2.4 2.5 2.6 2.7 2.8 2.9',
  );
});

describe('registration dates', () => {
  const period = { registrationStartsOn: '2025-08-31', registrationEndsOn: '2028-08-31' };
  const daysOf = (registration) => registrationDates(registration).map(({ kind, day }) => `${kind} ${day}`);

  test('are counted in calendar months, and keep to the end of a short one', () => {
    expect(daysOf(provider(['0107'], period))).toEqual([
      'mid_term_audit 2027-02-28',
      'renewal_opens 2028-02-29',
      'registration_ends 2028-08-31',
    ]);
  });

  test('follow an extension, and are absent until entered', () => {
    expect(daysOf(provider(['0107'], { ...period, midTermExtendedTo: '2027-05-01' }))[0]).toBe(
      'mid_term_audit 2027-05-01',
    );
    expect(daysOf(provider(['0107']))).toEqual([]);
  });

  test.each([
    [[], {}, true],
    [['0120'], {}, false],
    [['0131'], {}, false],
    [['0131', '0120'], {}, true],
    [['0118'], {}, true],
    [['0118', '0128'], individual, false],
    [['0118', '0107'], individual, true],
    [['0107'], { transitionedProvider: true }, false],
  ])('groups %j with %j have a mid-term audit: %s', (groups, more, due) => {
    const registration = provider(groups, { ...period, ...more });
    expect(daysOf(registration).includes('mid_term_audit 2027-02-28')).toBe(due);
    expect(midTermExemption(registration) === undefined).toBe(due);
  });
});
