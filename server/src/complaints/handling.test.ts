import { describeApi, testStart } from '../../test/describe-api';
import { aComplaint, anIncident } from '../../test/samples';

describeApi(
  'complaint handling',
  (t) => {
    async function createComplaint(values) {
      const complaint = await t.staff.create('/complaints', aComplaint(values));
      return { ...complaint, path: `/complaints/${complaint.id}` };
    }

    test('refuses a receivedAt with no time, since it can start a 24-hour clock', async () => {
      const { body } = await t.staff.post('/complaints', aComplaint({ receivedAt: '2027-01-06' })).expect(400);
      expect(body.errors).toEqual([{ field: 'receivedAt', message: 'Received needs a time as well as a date.' }]);
    });

    describe('targets', () => {
      const setTargets = (complaintAcknowledgeDays, complaintResolveDays) =>
        t.admin.change('/organisation', { complaintAcknowledgeDays, complaintResolveDays });
      async function countLateAt(now) {
        t.clock.set(now);
        const { lateComplaints } = await t.admin.read('/dashboard');
        expect((await t.admin.read('/complaints', { view: 'late' })).items).toHaveLength(lateComplaints);
        return lateComplaints;
      }

      test('no complaint is late while the organisation has no targets', async () => {
        await createComplaint();
        expect(await countLateAt('2028-01-01T00:00:00Z')).toBe(0);
      });

      test('target dates skip weekends and public holidays', async () => {
        await setTargets(3, 15);
        expect(await createComplaint()).toMatchObject({ acknowledgeBy: '2027-01-11', resolveBy: '2027-01-28' });
      });

      test("a complaint is late from the organisation's midnight after its target date", async () => {
        await setTargets(2, null);
        await createComplaint();
        expect(await countLateAt('2027-01-08T23:59:59+11:00')).toBe(0);
        expect(await countLateAt('2027-01-09T00:00:00+11:00')).toBe(1);
      });

      test('an acknowledged complaint is late only after its resolve date', async () => {
        await setTargets(2, 15);
        await t.admin.change((await createComplaint()).path, { status: 'acknowledged' });
        expect(await countLateAt('2027-01-28T12:00:00+11:00')).toBe(0);
        expect(await countLateAt('2027-01-29T12:00:00+11:00')).toBe(1);
      });

      test('new targets move only the dates of steps not yet taken', async () => {
        await setTargets(2, 15);
        const { path } = await createComplaint();
        await t.admin.change(path, { status: 'acknowledged' });
        await setTargets(1, 5);
        expect(await t.admin.read(path)).toMatchObject({ acknowledgeBy: '2027-01-08', resolveBy: '2027-01-13' });
      });

      test('correcting receivedAt moves the target dates', async () => {
        await setTargets(2, null);
        const corrected = await t.admin.change((await createComplaint()).path, { receivedAt: '2027-01-04T01:00:00Z' });
        expect(corrected.acknowledgeBy).toBe('2027-01-06');
      });

      test('reopening applies the targets that were set while the complaint was closed', async () => {
        await setTargets(2, 15);
        const { path } = await createComplaint();
        await t.admin.create(`${path}/dismiss`, { closedAs: 'spam', reason: 'An advertisement.' });
        await setTargets(null, 5);
        const reopened = await t.admin.create(`${path}/reopen`, { reason: 'It is genuine.' });
        expect(reopened).toMatchObject({ acknowledgeBy: null, resolveBy: '2027-01-13' });
      });

      test.each(['1900-01-02T00:00:00Z', '2999-12-30T00:00:00Z'])(
        'a complaint dated %s is accepted',
        async (receivedAt) => {
          await setTargets(2, 15);
          await t.staff.post('/complaints', aComplaint({ receivedAt })).expect(201);
        },
      );
    });

    describe('a linked incident', () => {
      const raiseIncident = ({ path }) => t.compliance.create(`${path}/incidents`, anIncident({ reportable: true }));

      test('starts its clock when the complaint was received', async () => {
        const complaint = await createComplaint({ receivedAt: '2027-01-06T03:00:00Z' });
        expect(await raiseIncident(complaint)).toMatchObject({
          complaintId: complaint.id,
          awareAt: complaint.receivedAt,
          notifyTask: { dueAt: '2027-01-07T03:00:00.000Z' },
        });
      });

      test('starts its clock no later than the complaint was logged', async () => {
        const complaint = await createComplaint({ receivedAt: '2028-01-06T03:00:00Z' });
        expect((await raiseIncident(complaint)).awareAt).toBe(testStart);
      });

      test("moves its deadline when the complaint's received time is corrected", async () => {
        const complaint = await createComplaint({ receivedAt: '2027-01-06T03:00:00Z' });
        const { id } = await raiseIncident(complaint);

        await t.admin.change(complaint.path, { receivedAt: '2027-01-05T03:00:00Z' });

        expect((await t.admin.read('/tasks', { linkedId: id })).items).toMatchObject([
          { dueAt: '2027-01-06T03:00:00.000Z' },
        ]);
      });

      test('logs why its clock moved', async () => {
        const complaint = await createComplaint({ receivedAt: '2027-01-06T03:00:00Z' });
        const { id } = await raiseIncident(complaint);

        await t.admin.change(complaint.path, { receivedAt: '2027-01-05T03:00:00Z', reason: 'She rang first' });

        const [entry] = (await t.admin.read('/audit-log', { entityId: id, action: 'update' })).items;
        expect(entry.particulars.reason).toBe('The received time of CMP-0001 was corrected. She rang first');
      });

      test('keeps a clock that a manager has set in its review', async () => {
        const complaint = await createComplaint({ receivedAt: '2027-01-06T03:00:00Z' });
        const path = `/incidents/${(await raiseIncident(complaint)).id}`;
        const { awareAt } = await t.admin.change(path, { awareAt: '2027-01-04T03:00:00Z', reason: 'A worker knew' });

        await t.admin.change(complaint.path, { receivedAt: '2027-01-05T03:00:00Z' });

        expect(await t.admin.read(path)).toMatchObject({ awareAt });
      });

      test('keeps its clock when a manager whom it concerns corrects the complaint', async () => {
        const complaint = await createComplaint({ receivedAt: '2027-01-05T03:00:00Z' });
        const path = `/incidents/${(await raiseIncident(complaint)).id}`;
        await t.compliance.change(path, { concernsUserIds: [t.admin.id] });

        await t.admin.change(complaint.path, { receivedAt: '2027-01-06T03:00:00Z' });

        expect(await t.compliance.read(path)).toMatchObject({ awareAt: complaint.receivedAt });
      });

      test('is hidden from the users whom the complaint concerns', async () => {
        const { id } = await raiseIncident(await createComplaint({ concernsUserIds: [t.admin.id] }));
        await t.admin.get(`/incidents/${id}`).expect(404);
      });

      test('is hidden from a user who is added to the complaint later', async () => {
        const complaint = await createComplaint();
        const { id } = await raiseIncident(complaint);
        await t.compliance.change(complaint.path, { concernsUserIds: [t.admin.id] });
        await t.admin.get(`/incidents/${id}`).expect(404);
      });
    });
  },
  { stores: ['postgres'] },
);
