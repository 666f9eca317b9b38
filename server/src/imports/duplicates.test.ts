import { previewFile, readFixture } from '../../test/imports';

// Stored records hold these keys, so a change to how a key is computed would import their rows again.
test.each([
  ['complaints', 'complaints.csv', 'E9R78RAbmd8roTzuMb1zhr.0'],
  ['incidents', 'incidents-office-register.csv', 'Rv3NQhsgDBnGXMErVUVQqq.0'],
  ['risks', 'risks.csv', 'sKrTt0iPyxuSmSb8C-A1x9.0'],
  ['obligations', 'layouts/obligations-internal-audit-tool.csv', 'iPm6Yn66bZFSFp9gBrxI-f.0'],
  ['tasks', 'layouts/tasks-planner-board.csv', 'zQ8kLNGg-4zFQ6DcIT0jH0.0'],
])('%s: the first row of %s keeps its stored importKey', async (register, fileName, expectedKey) => {
  const { rows } = await previewFile(register, readFixture(fileName));
  expect(rows[0].record.importKey).toBe(expectedKey);
});

describe('a record that was imported without a reference', () => {
  async function listStatusesOnReimport(lines) {
    const { rows: importedRows } = await previewFile('risks', 'Risk,Likelihood,Consequence\nFire,1,2');
    const existingRecords = [{ id: 'fire', oldReference: null, importKey: importedRows[0].record.importKey }];
    const csv = ['Risk ID,Risk,Likelihood,Consequence', ...lines].join('\n');
    return (await previewFile('risks', csv, {}, existingRecords)).rows.map(({ status }) => status);
  }

  test('is recognised once its row has one', async () => {
    expect(await listStatusesOnReimport(['R1,Fire,1,2', 'R2,Flood,1,2'])).toEqual(['duplicate', 'ready']);
  });

  test('matches only one of two rows with the same details', async () => {
    expect(await listStatusesOnReimport(['R1,Fire,1,2', 'R2,Fire,1,2'])).toEqual(['duplicate', 'ready']);
  });
});

test.each([
  ['Risk Management', 1],
  ['2.2 Risk management', 1],
  ['Fire safety', 0],
])('an obligation titled "%s" has %i notice of a loaded standard', async (title, expectedCount) => {
  const { rows } = await previewFile('obligations', `Module,Title,Requirement\nCore,${title},Keep a register`);
  const notices = rows[0].notices.filter(({ message }) => message.includes('"2.2 Risk management" is already here'));
  expect(notices).toHaveLength(expectedCount);
});
