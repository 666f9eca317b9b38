import { buildWorkbook, previewFile, previewRow } from '../../test/imports';

const statusesByRegister = [
  ['incidents', 'reported', 'closed'],
  ['complaints', 'received', 'closed'],
  ['risks', 'open', 'closed'],
  ['tasks', 'open', 'done'],
  ['improvements', 'open', 'closed'],
  ['obligations', 'not_started', 'met'],
];

describe.each(statusesByRegister)('in %s', (register, openStatus, closedStatus) => {
  test.each([
    ['Still open?', 'No', closedStatus],
    ['Open?', 'Y', openStatus],
    ['Open (Y/N)', 'N', closedStatus],
    ['Closed?', 'Yes', closedStatus],
    ['Closed yet?', 'No', openStatus],
  ])('%s "%s" gives the status %s', async (heading, text, status) => {
    expect(await previewRow(register, { [heading]: text })).toMatchObject({
      record: { status, otherColumns: null },
      problems: [],
    });
  });
});

test('a record that is marked as open is not closed by a closing date', async () => {
  const { record } = await previewRow('incidents', { 'Still open?': 'Yes', 'Date closed': '9/3/2026' });
  expect(record).toMatchObject({ status: 'reported', otherColumns: 'Date closed: 9/3/2026' });
});

test('a flag beside a status is kept as text', async () => {
  const { record } = await previewRow('risks', { Status: 'Open', 'Closed?': 'Yes' });
  expect(record).toMatchObject({ status: 'open', otherColumns: 'Closed?: Yes' });
});

test('an unreadable flag is not cleared with other unreadable values', async () => {
  expect(
    (
      await previewRow(
        'tasks',
        { 'Done?': 'TBC' },
        { clearInvalidValues: true, columns: [{ index: 2, field: 'isClosed' }] },
      )
    ).status,
  ).toBe('invalid');
});

test('"Open disclosure?" does not give the status', async () => {
  expect((await previewRow('incidents', { 'Open disclosure?': 'No' })).record.status).toBe('reported');
});

describe('a status with its date', () => {
  const instant = '2026-06-01T14:00:00.000Z';

  test.each([
    ['tasks', 'Status', 'Completed 02/06/2026', { status: 'done', doneAt: instant }],
    ['tasks', 'Status', 'Done by Sam on 2nd June 2026', { status: 'done', doneAt: instant }],
    ['tasks', 'Status', 'Started 2/6/26', { status: 'open', otherColumns: 'Status: Started 2/6/26' }],
    ['incidents', 'Status', 'Closed (2.6.26)', { status: 'closed', closedAt: instant }],
    ['incidents', 'Still open?', 'No - closed 2/6/26', { status: 'closed', closedAt: instant }],
    ['complaints', 'Status', 'Resolved 2-Jun-26', { status: 'resolved', resolvedAt: instant }],
    ['complaints', 'Status', 'Acknowledged 2/6/26', { status: 'acknowledged', acknowledgedAt: instant }],
    ['risks', 'Status', 'Retired - 2026-06-02', { status: 'closed', closedAt: instant }],
    ['improvements', 'Status', 'Implemented 2/6/26', { status: 'implemented', doneOn: '2026-06-02' }],
    ['obligations', 'Status', 'Met 2.6.26', { status: 'met', otherColumns: 'Status: Met 2.6.26' }],
    ['workers', 'Status', 'Resigned 2/6/26', { endDate: '2026-06-02' }],
  ])('%s: %s "%s" gives %j', async (register, heading, text, record) => {
    expect(await previewRow(register, { [heading]: text })).toMatchObject({ record, problems: [] });
  });

  test('a date of another event is not the closing date', async () => {
    expect((await previewRow('risks', { Status: 'Closed, reviewed 2/6/26' })).record.closedAt).toBeUndefined();
  });

  test.each([
    ['Closed 31/11/2026', 'is not a day in the calendar'],
    ['Closed 1/3/2026', 'is earlier than'],
  ])('"%s" is a problem', async (text, cause) => {
    const { problems } = await previewRow('incidents', { Status: text });
    expect(problems).toMatchObject([{ field: 'closedAt', column: 'Status', message: expect.stringContaining(cause) }]);
  });
});

describe('a former worker with no end date', () => {
  const header = 'Staff ID,Name,Role,CPR expiry';
  const workerLine = 'S2,Lee Voss,Driver,1/3/2025';
  const formerCsv = `${header}\nFormer staff\n${workerLine}`;

  test.each([
    'Former staff',
    ',No Longer Employed',
    '*** EX-STAFF ***',
    'Past employees (keep 7 years)',
    'Leavers 2025',
  ])('is a problem under the heading "%s"', async (heading) => {
    const { rows } = await previewFile('workers', [header, 'S1,Kim Ng,Nurse,1/3/2027', heading, workerLine].join('\n'));
    expect(rows).toMatchObject([{ problems: [] }, { problems: [{ field: 'endDate' }] }]);
  });

  test('is a problem under a title', async () => {
    const { rows } = await previewFile('workers', ['Gum Care - former staff register', header, workerLine].join('\n'));
    expect(rows[0].problems).toMatchObject([{ field: 'endDate' }]);
  });

  test('is a problem in any section of a sheet named "Old staff"', async () => {
    const rows = [header, 'Casuals', workerLine].map((line) => line.split(','));
    const preview = await previewFile('workers', buildWorkbook({ 'Old staff': { rows } }));
    expect(preview.rows[0].problems).toMatchObject([{ field: 'endDate' }]);
  });

  test.each([
    { Status: 'Former staff' },
    { Status: 'No longer employed' },
    { 'Still employed?': 'No' },
    { 'Terminated?': 'Yes' },
    { 'Employment type': 'Resigned' },
    { Comments: 'Left March 2026' },
  ])('is a problem with %j', async (columns) => {
    expect((await previewRow('workers', columns)).problems).toMatchObject([
      { message: expect.stringContaining('end date') },
    ]);
  });

  test('is not suggested by "Left a message"', async () => {
    expect((await previewRow('workers', { Comments: 'Left a message 5/1' })).problems).toEqual([]);
  });

  test('is still a problem when unreadable values are cleared', async () => {
    const { rows } = await previewFile('workers', formerCsv, { clearInvalidValues: true });
    expect(rows[0].status).toBe('invalid');
  });

  test('is ready once the end date is corrected', async () => {
    const { rows } = await previewFile('workers', formerCsv, {
      corrections: [{ line: 3, field: 'endDate', text: '1/2/2025' }],
    });
    expect(rows[0]).toMatchObject({ status: 'ready', record: { endDate: '2025-02-01' } });
  });
});

describe('the preview names the column that stands in for when the provider became aware', () => {
  test("as the incident's date", async () => {
    const { notices } = await previewFile('incidents', 'Date,Description,Reportable\n5/3/2026,A fall,No');
    expect(notices).toContain('No column gives "Provider became aware" or "Reported", so "Date" is used.');
  });

  test('as the date reported, if the sheet has one', async () => {
    const csv = 'Date,Date reported,Description,Reportable\n5/3/2026,6/3/2026,A fall,No';
    const { notices } = await previewFile('incidents', csv);
    expect(notices).toContain('No column gives "Provider became aware", so "Date reported" is used.');
  });
});
