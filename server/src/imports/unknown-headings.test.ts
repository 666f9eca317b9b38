import { previewFile, previewRow } from '../../test/imports';

const getNotices = async (register, csv, settings) => (await previewFile(register, csv, settings)).notices.join('\n');

describe("a column of users' names under an unknown heading", () => {
  test('gives the owner', async () => {
    expect((await previewRow('obligations', { Champion: 'Dana Whitlock' })).record.ownerId).toBe('dana');
  });

  test('is listed as a match to check', async () => {
    expect(await getNotices('tasks', 'Task,Due,Champion\nFire drill,5/3/2027,Sam')).toContain('"Champion" as Assignee');
  });

  test('ranks below a known heading', async () => {
    expect((await previewRow('risks', { Champion: 'Dana Whitlock', Owner: 'Casey' })).record.ownerId).toBe('casey');
  });

  test.each(['Raised by', 'Approver', 'Participant'])('is kept as text under "%s"', async (heading) => {
    expect((await previewRow('risks', { [heading]: 'Dana Whitlock' })).record.otherColumns).toBe(
      `${heading}: Dana Whitlock`,
    );
  });
});

describe('an unmapped column', () => {
  const csv = 'Risk,Likelihood,Consequence,Struck out\nFire,1,2,5/8/2026';

  test('of dates is named in a notice', async () => {
    expect(await getNotices('risks', csv)).toContain('Dates in "Struck out" are kept as text');
  });

  test('of dates has no notice once the user has set it to no field', async () => {
    expect(await getNotices('risks', csv, { columns: [{ index: 3, field: null }] })).not.toContain('Struck out');
  });

  test('whose heading names a choice field is named in a notice', async () => {
    expect(
      await getNotices('incidents', 'Date,Description,Type,Reportable,RI type\n5/3/2026,A fall,Injury,Yes,Cat 6'),
    ).toContain('The values in "RI type" cannot be read as Reportable category');
  });

  test('of prose that contains a status word is not the status', async () => {
    const { record } = await previewRow('complaints', { Aftermath: 'Quiet room closed' });
    expect(record).toMatchObject({ status: 'received', otherColumns: 'Aftermath: Quiet room closed' });
  });
});

describe('"Commission notified"', () => {
  test.each(['6/3/2026', 'Yes'])('is kept as text beside "Reportable" if it holds %s', async (text) => {
    const { record } = await previewRow('incidents', { Reportable: 'Yes', 'Commission notified': text });
    expect(record.otherColumns).toBe(`Commission notified: ${text}`);
  });
});

test.each([
  ['incidents', 'Clinic', 'Geelong rooms', { location: 'Geelong rooms' }],
  ['incidents', 'Date management informed', '6/3/2026', { awareAt: '2026-03-05T13:00:00.000Z' }],
  ['incidents', 'RI type', 'Unauthorised RP', { category: 'unauthorised-restrictive-practice' }],
  ['complaints', 'Who told us', 'Kel Dunn', { complainantName: 'Kel Dunn' }],
  ['complaints', 'When we got back to them', '6/3/2026', { acknowledgedAt: '2026-03-05T13:00:00.000Z' }],
  ['complaints', 'How we fixed it', 'Quiet room opened', { resolution: 'Quiet room opened' }],
  ['risks', 'Current strategies', 'Smoke alarms', { controls: 'Smoke alarms' }],
  ['risks', 'Date removed', '5/8/2026', { status: 'closed' }],
  ['obligations', 'By when', '30/6/2027', { reviewDate: '2027-06-30' }],
  ['tasks', 'Given to', 'Sam', { assigneeId: 'sam' }],
  ['tasks', 'Ticked off', '28/11/2026', { status: 'done' }],
  ['tasks', 'Status', 'Not due', { status: 'open' }],
  ['tasks', 'Due', 'COB 15/2/2027', { dueDate: '2027-02-15' }],
  ['workers', 'DOC', '4/4/2022', { startDate: '2022-04-04' }],
  ['workers', 'AHPRA rego no', 'PHY0001234567', { credentials: [{ kind: 'AHPRA registration' }] }],
  ['workers', 'Crim history check done', '1/5/2025', { credentials: [{ kind: 'Police check' }] }],
  ['workers', 'Screening cleared on', '4/3/2022', { credentials: [{ issuedAt: '2022-03-04' }] }],
  ['workers', 'Screening lapses', '4/3/2027', { credentials: [{ kind: 'NDIS Worker Screening Check' }] }],
])('%s: "%s" with "%s" fills its field', async (register, heading, text, expected) => {
  expect((await previewRow(register, { [heading]: text })).record).toMatchObject(expected);
});

test('a mobile number is kept beside an e-mail address', async () => {
  const columns = { 'Contact mobile': '0400 111 222', 'Contact email': 'uma@example.org' };
  expect((await previewRow('complaints', columns)).record.complainantContact).toMatch(/0400 111 222.*uma@example/s);
});

test('"Sev." gives the consequence beside a "Consequences" column of prose', async () => {
  const { rows } = await previewFile('risks', 'Risk,Consequences,Prob.,Sev.\nFire,Loss of the office,2,4');
  expect(rows[0].record.consequence).toBe(4);
});
