import { noticeContents, noticesOwed } from '../deadlines/notices';
import { withBlanks } from '../records/fields';
import { stillBlank } from './blanks';
import { incidents } from './incident';
import { reviewFields } from './review';

const incident = (values) => withBlanks(incidents.own, { reportable: true, ...values });
const rosa = { name: 'Rosa Vella', part: 'affected', contact: '0491 570 006' };

test('a review has no blanks once every answer is given, and "No" and "no witnesses" are answers', () => {
  const texts = Object.keys(reviewFields).filter((name) => reviewFields[name].kind === 'text');
  const whole = {
    ...Object.fromEntries(texts.map((name) => [name, 'Written'])),
    category: 'abuse-or-neglect',
    harm: false,
    findingsShared: false,
    unwitnessed: true,
    contacts: [rosa],
  };
  const blanksWith = (values) => stillBlank(incident({ ...whole, ...values }));
  expect(blanksWith({})).toEqual([]);
  expect(blanksWith({ reportableUnsure: true })).toEqual(['Whether it is reportable']);
  expect(blanksWith({ category: null, unwitnessed: false })).toEqual(['Reportable category', 'Witnesses']);
  expect(blanksWith({ category: null, reportable: false, investigator: '' })).toEqual([]);
  expect(blanksWith({ contacts: [{ ...rosa, contact: '' }] })).toEqual(['Contact details for Rosa Vella']);
});

test('each notice holds what the Rules ask of it', () => {
  const sender = { organisation: {}, user: {} };
  const labels = (kind, values) => noticeContents(kind, incident(values), sender, {}).map(({ label }) => label);
  const harmlessPractice = { category: 'unauthorised-restrictive-practice', harm: false };
  expect(labels('notify', { category: 'serious-injury' })).toContain('Impact or harm');
  expect(labels('notify', { category: 'death' })).not.toContain('Impact or harm');
  expect(labels('notify', { category: 'death' })).not.toContain('Witnesses');
  expect(labels('notify', harmlessPractice)).toEqual(labels('follow_up', { category: 'serious-injury' }));
  expect(labels('final_report', {})).toContain('Findings and outcome');
  expect(noticesOwed(incident({ ...harmlessPractice, finalReportRequired: true }))).toEqual(['notify', 'final_report']);
});
