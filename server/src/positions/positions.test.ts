import { describeApi } from '../../test/describe-api';
import { anOfficePosition, aWorker } from '../../test/workers';

describeApi('positions', (t) => {
  const refusedFields = async (position) =>
    (await t.compliance.post('/positions', position).expect(400)).body.errors.map(({ field }) => field);

  test('an assessment needs the particulars of the role list', async () => {
    const signed = ['assessedOn', 'assessorName', 'assessorTitle'];
    expect(await refusedFields({ title: 'Nurse', riskAssessed: true })).toEqual(['description', 'grounds', ...signed]);
    expect(await refusedFields({ title: 'Nurse', riskAssessed: false })).toEqual(signed);
    expect(await refusedFields(anOfficePosition({ grounds: ['contact'] }))).toEqual(['grounds']);
    expect(await refusedFields(anOfficePosition({ assessedOn: '2027-01-08' }))).toEqual(['assessedOn']);
  });

  test('a title is on the list once, whatever its letter case', async () => {
    const { id } = await t.compliance.create('/positions', { title: 'Nurse' });
    expect(await refusedFields({ title: ' NURSE ' })).toEqual(['title']);
    await t.compliance.delete(`/positions/${id}`).expect(200);
    await t.compliance.create('/positions', { title: 'nurse' });
    await t.compliance.post(`/positions/${id}/restore`).expect(400);
  });

  test('workers follow a renamed position, and count as risk-assessed once it is deleted', async () => {
    const path = `/positions/${(await t.compliance.create('/positions', anOfficePosition())).id}`;
    const { id } = await t.compliance.create('/workers', aWorker({ position: 'bookkeeper' }));
    const standing = async () => (await t.compliance.read(`/workers/${id}`)).screening;

    expect((await t.compliance.change(path, { title: 'Accountant' })).workerCount).toBe(1);
    expect(await standing()).toMatchObject({ position: 'Accountant', riskAssessed: false });
    expect((await t.auditor.read('/unlisted-positions')).items).toEqual([]);

    await t.compliance.delete(path).expect(200);
    expect(await standing()).toMatchObject({ riskAssessed: true, positionAssessed: false });
    expect((await t.auditor.read('/unlisted-positions')).items).toEqual([{ title: 'Accountant', workerCount: 1 }]);
  });
});
