import { buildWorkbook, previewFile, previewRow } from '../../test/imports';

async function listValues(register, lines, field) {
  const { rows } = await previewFile(register, lines.join('\n'));
  return rows.map(({ record }) => record[field]);
}

const listNotices = async (register, lines) => (await previewFile(register, lines.join('\n'))).notices;

const splitLines = (lines) => ({ rows: lines.map((line) => line.split(',')) });

const riskHeader = 'Risk,Likelihood,Consequence,Controls';

describe('split columns', () => {
  test('day, month and year give a date', async () => {
    expect(await listValues('tasks', ['Task,Day,Month,Year', 'Fire drill,5,March,2027'], 'dueDate')).toEqual([
      '2027-03-05',
    ]);
  });

  test('a tick under "No" means no', async () => {
    const lines = ['Date,Description,Reportable,', ',,No,Yes', '5/3/2026,A fall,x,'];
    expect(await listValues('incidents', lines, 'reportable')).toEqual([false]);
  });

  test('a tick gives a choice', async () => {
    const lines = ['Date,Summary,How received,,', ',,Phone,Email,In person', '5/3/2026,A late shift,,,✓'];
    expect(await listValues('complaints', lines, 'channel')).toEqual(['verbal']);
  });

  test("ticks give an incident's type", async () => {
    const lines = ['Date,Description,Incident type,,', ',,Injury,Medication,Other', '5/3/2026,A fall,x,x,'];
    expect(await listValues('incidents', lines, 'type')).toEqual(['Injury, Medication']);
  });

  test('a PM shift does not change the time', async () => {
    const { record } = await previewRow('incidents', { Time: '1:00', 'Shift (AM/PM)': 'PM' });
    expect(record.occurredAt).toBe('2026-03-04T14:00:00.000Z');
  });

  test("a credential's state is not part of the address", async () => {
    const { record } = await previewRow('workers', { Address: '1 Gum St', 'WWCC state': 'NSW' });
    expect(record.address).toBe('1 Gum St');
  });
});

describe("a file's own scale", () => {
  test('is read from a legend below the records', async () => {
    const lines = [
      riskHeader,
      'Fire,E,1,Alarms',
      'Flood,B,2,Drains',
      'Theft,A,2,Locks',
      '',
      'A = Almost certain,E = Rare',
    ];
    expect(await listValues('risks', lines, 'likelihood')).toEqual([1, 4, 5]);
  });

  test('is read from another sheet', async () => {
    const workbook = buildWorkbook({
      Risks: splitLines([riskHeader, 'Fire,2,1,Alarms']),
      Key: splitLines(['1,Catastrophic', '5,Insignificant']),
    });
    expect((await previewFile('risks', workbook)).rows[0].record).toMatchObject({ likelihood: 2, consequence: 5 });
  });

  test("is not inferred from a likelihood beside a consequence's name", async () => {
    const lines = ['Risk,Likelihood,Impact,Consequence', 'Fire,1,Catastrophic,5', 'Paper jam,5,Insignificant,1'];
    expect(await listValues('risks', lines, 'consequence')).toEqual([5, 1]);
  });

  test('gets a notice if it does not have five steps', async () => {
    expect(await listNotices('risks', ['Risk,Likelihood (1-3),Consequence', 'Fire,3,2'])).toContainEqual(
      expect.stringContaining('Likelihood from 1 to 3'),
    );
  });
});

describe('a section heading', () => {
  test('gives the category of the risks below it', async () => {
    const lines = [riskHeader, 'Sites', 'Fire,1,2,Alarms', 'Money', 'Fraud,1,2,Audits'];
    expect(await listValues('risks', lines, 'category')).toEqual(['Sites', 'Money']);
  });

  test('marks the rows up to the next heading as finished', async () => {
    const lines = ['Task,Owner,Due', 'Completed actions', 'Audit,Dana,5/3/2026', 'New actions', 'Drill,Dana,5/3/2027'];
    expect(await listValues('tasks', lines, 'status')).toEqual(['done', 'open']);
  });

  test("does not override a row's own status", async () => {
    const lines = ['Task,Due,Status', 'Completed actions', 'Audit,5/3/2026,Open'];
    expect(await listValues('tasks', lines, 'status')).toEqual(['open']);
  });

  test('of former staff gives a notice to a worker with no end date', async () => {
    const { rows } = await previewFile('workers', 'Name,Role,CPR expiry\nFormer staff\nLee Voss,Driver,1/3/2025');
    expect(rows[0].notices).toMatchObject([{ field: 'endDate', message: expect.stringContaining('Former staff') }]);
  });
});

test('a sheet named "Closed" holds closed records', async () => {
  const { rows } = await previewFile('risks', buildWorkbook({ Closed: splitLines([riskHeader, 'Fire,2,1,Alarms']) }));
  expect(rows[0].record.status).toBe('closed');
});

describe('a second table with its columns in another order', () => {
  const lines = [riskHeader, 'Fire,1,5,Alarms', '', 'Risk,Consequence,Likelihood,Controls', 'Lease,4,1,Signed'];

  test('is left out until the first header is repeated', async () => {
    expect(await listValues('risks', [...lines, '', riskHeader, 'Flood,2,3,Drains'], 'title')).toEqual([
      'Fire',
      'Flood',
    ]);
  });

  test('gets a notice', async () => {
    expect(await listNotices('risks', lines)).toContainEqual(expect.stringContaining('Row 4 starts another table'));
  });

  test('gets a notice if it is above the header', async () => {
    const { notices } = await previewFile('risks', lines.join('\n'), { headerLine: 4 });
    expect(notices).toContainEqual(expect.stringContaining('Row 1 starts another table'));
  });
});

test('a legend as wide as the records is left out', async () => {
  const lines = [riskHeader, 'Fire,1,5,Alarms', '', 'Rating guide', 'B,Likely,2,Minor'];
  expect(await listValues('risks', lines, 'title')).toEqual(['Fire']);
});

test('"Yes" under a negated heading is not read as yes', async () => {
  const lines = ['Date,Description,Non-reportable', '5/3/2026,A fall,Yes'];
  expect(await listValues('incidents', lines, 'reportable')).toEqual([null]);
});

test('a time without am or pm among times with them gets a notice', async () => {
  const csv = 'Date,Time,Description,Reportable\n5/3/2026,4:15 pm,A fall,No\n6/3/2026,2:30,A cut,No';
  const { rows } = await previewFile('incidents', csv);
  expect(rows[1].notices).toMatchObject([{ column: 'Time', message: expect.stringContaining('no am or pm') }]);
});

test('month-first dates in an unmatched column let a matched column be read month first', async () => {
  const { columns } = await previewFile('tasks', 'Task,Due,Created\nFire drill,3/4/2027,12/22/2026');
  expect(columns[1].hasMonthFirstDates).toBe(true);
});
