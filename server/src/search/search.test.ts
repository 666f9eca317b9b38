import { searchableRegisters } from '@compliance/domain/search/search';
import { describeApi } from '../../test/describe-api';
import {
  aComplaint,
  aConflict,
  anImprovement,
  anIncident,
  anObligation,
  aRisk,
  aTask,
  files,
} from '../../test/samples';
import { aRiskAssessedPosition, aWorker } from '../../test/workers';

describeApi('search', (t) => {
  const searchAs = (user, q) => user.read('/search', { q });
  const searchTitles = async (user, q) => (await searchAs(user, q)).items.map(({ title }) => title);

  async function createIncidents(count, values) {
    for (let index = 0; index < count; index++) await t.admin.create('/incidents', anIncident(values));
  }

  test('finds a record of every register by a word prefix, ignoring case and accents', async () => {
    const title = 'Quokka care';
    const document = await t.admin.upload({ ...files.pdf, fileName: 'Quokka.pdf' });
    const bodies = {
      obligations: anObligation({ title }),
      policies: { title, documentId: document.id, nextReviewDate: '2028-01-01' },
      risks: aRisk({ title }),
      incidents: anIncident({ description: title }),
      complaints: aComplaint({ summary: title }),
      improvements: anImprovement({ title }),
      conflicts: aConflict({ interest: title }),
      workers: aWorker({ name: title }),
      positions: aRiskAssessedPosition({ title }),
      tasks: aTask(t.compliance, { title }),
      users: { name: title, email: 'quokka@example.org', role: 'staff' },
    };
    const expected = [];
    for (const { name, titleOf, fullTitleOf = titleOf } of searchableRegisters) {
      const record = name === 'documents' ? document : await t.admin.create(`/${name}`, bodies[name]);
      expected.push({ register: name, id: record.id, title: fullTitleOf(record) });
    }
    expect(await searchAs(t.admin, 'QUÓK')).toMatchObject({ items: expected, more: [] });
  });

  test.each(['INC-0001', 'inc 1', ' inc0001 '])('ranks the reference "%s" above newer mentions of it', async (q) => {
    await createIncidents(1);
    await createIncidents(6, { description: 'Like INC-0001' });
    await t.admin.create('/risks', aRisk({ controls: 'See INC-0001' }));
    expect((await searchAs(t.admin, q)).items.slice(0, 2)).toMatchObject([
      { title: 'INC-0001 Injury', exact: true },
      { title: 'RSK-0001 Missed medication', exact: false },
    ]);
  });

  test('reads a bare number as a reference in every register', async () => {
    await createIncidents(1);
    await t.admin.create('/risks', aRisk());
    const exactHits = (await searchAs(t.admin, '1')).items.filter(({ exact }) => exact);
    expect(exactHits).toMatchObject([{ register: 'risks' }, { register: 'incidents' }]);
  });

  test('returns the newest five matches of a register, and reports that it has more', async () => {
    await createIncidents(6);
    const { items, more } = await searchAs(t.admin, 'kitchen');
    expect(items.map(({ title }) => title)).toEqual([6, 5, 4, 3, 2].map((number) => `INC-000${number} Injury`));
    expect(more).toEqual(['incidents']);
  });

  test('quotes the text around a match in a long field', async () => {
    const controls = `${'Staff are trained. '.repeat(20)}The wombat is fenced in. ${'Gates are shut. '.repeat(20)}`;
    await t.admin.create('/risks', aRisk({ controls }));
    const [hit] = (await searchAs(t.admin, 'medication wombat')).items;
    expect(hit.excerpt).toMatch(/^Controls: ….{20,40}wombat.{80,110}…$/);
  });

  test('quotes the description when the title holds the match', async () => {
    await t.staff.create('/incidents', anIncident({ type: 'Medication', description: 'A dose was missed.' }));
    expect((await searchAs(t.admin, 'medication')).items).toMatchObject([{ excerpt: 'A dose was missed.' }]);
  });

  test("gives a task's due date when the title holds the match", async () => {
    await t.admin.create('/tasks', aTask(t.staff, { title: 'Restock the van', dueDate: '2027-02-04' }));
    expect((await searchAs(t.admin, 'restock')).items).toMatchObject([{ excerpt: 'Due 4 Feb 2027' }]);
  });

  test('omits deleted records', async () => {
    const { id } = await t.admin.create('/risks', aRisk());
    await t.admin.delete(`/risks/${id}`);
    expect(await searchTitles(t.admin, 'medication')).toEqual([]);
  });

  test("omits another organisation's records", async () => {
    await createIncidents(1);
    expect(await searchTitles((await t.provider()).admin, 'kitchen')).toEqual([]);
  });

  test('omits a report that is hidden from the viewer, even by its reference', async () => {
    await t.staff.create('/incidents', anIncident({ concernsUserIds: [t.admin.id] }));
    for (const q of ['kitchen', 'INC-0001']) expect(await searchTitles(t.admin, q)).toEqual([]);
  });

  test('omits registers that the role may not read', async () => {
    await t.admin.create('/risks', aRisk());
    expect(await searchTitles(t.staff, 'medication')).toEqual([]);
  });

  test('staff find only their own reports, by word or by reference', async () => {
    await t.staff.create('/incidents', anIncident());
    await createIncidents(1);
    expect(await searchTitles(t.staff, 'kitchen')).toEqual(['INC-0001 Injury']);
    expect(await searchTitles(t.staff, 'INC-0002')).toEqual([]);
  });

  describe('an investigation note on a report by staff', () => {
    let incident;
    beforeEach(async () => {
      incident = await t.staff.create('/incidents', anIncident());
      await t.admin.create(`/incidents/${incident.id}/notes`, { text: 'The roster was short.' });
    });

    test('is quoted to a manager', async () => {
      expect((await searchAs(t.admin, 'roster')).items).toMatchObject([{ excerpt: 'Note: The roster was short.' }]);
    });

    test('does not match for the reporter', async () => {
      expect(await searchTitles(t.staff, 'roster')).toEqual([]);
    });

    test('is not quoted to the reporter when a visible field matches too', async () => {
      await t.staff.create(`/incidents/${incident.id}/follow-ups`, { text: 'Roster checked.' });
      expect((await searchAs(t.staff, 'roster')).items).toMatchObject([{ excerpt: 'Follow-up: Roster checked.' }]);
    });
  });

  test('finds nothing for a query without words', async () => {
    await createIncidents(1);
    for (const q of ['', ' ', "':* | !(", '%', '\\']) expect(await searchTitles(t.admin, q)).toEqual([]);
  });

  test('does not interpret punctuation as query operators', async () => {
    await createIncidents(1);
    expect(await searchTitles(t.admin, "(wet) & !'floor':*")).toEqual(['INC-0001 Injury']);
  });
});
