import { anAddress, behindProxy, tablesHolding } from '../../test/accounts';
import { describeApi, testStart } from '../../test/describe-api';
import { pagesOf } from '../../test/pdf';
import { maxFormBytes } from './form-body';
import { enforceRateLimit, hourlyLimits } from './rate-limit';

const summary = 'The bus was late again.';
const senderIp = '203.0.113.77';

describeApi(
  'the public complaint page',
  (t) => {
    let url;
    beforeEach(async () => {
      await t.admin.change('/organisation', { complaintPageEnabled: true });
      ({ url } = await t.admin.read('/complaint-page'));
    });
    const submitForm = (values) =>
      t.anonymous
        .post(url)
        .set('x-forwarded-for', senderIp)
        .type('form')
        .send({ summary, ...values });
    const listComplaints = async () => (await t.admin.read('/complaints')).items;
    async function reachRateLimit() {
      for (let index = 0; index < hourlyLimits.bucket; index++) await enforceRateLimit(t.services, t.org.id, senderIp);
    }

    test('is off for a new organisation', async () => {
      const { admin } = await t.provider();
      expect(await admin.read('/complaint-page')).toEqual({ url: null });
    });

    test('looks like an unknown address once turned off', async () => {
      await t.admin.change('/organisation', { complaintPageEnabled: false });
      const expected = (await t.anonymous.get('/complain/bbbbbbbb').expect(404)).text;
      expect((await t.anonymous.get(url).expect(404)).text).toBe(expected);
    });

    test('keeps its address when turned off and on again', async () => {
      for (const complaintPageEnabled of [false, true]) await t.admin.change('/organisation', { complaintPageEnabled });
      await t.anonymous.get(url).expect(200);
    });

    test('is a single response of under 10 kB with no script', async () => {
      const { text } = await t.anonymous.get(url).expect(200);
      expect(Buffer.byteLength(text)).toBeLessThan(10_000);
      expect(text).not.toMatch(/<script|src=|url\(|stylesheet/);
    });

    test('stores an anonymous complaint and shows its reference', async () => {
      expect((await submitForm().expect(200)).text).toContain('CMP-0001');
      expect(await listComplaints()).toMatchObject([
        { summary, source: 'public', reporterId: null, complainantKind: 'Anonymous', receivedAt: testStart },
      ]);
    });

    test('mails the handler', async () => {
      await submitForm();
      await t.settle();
      expect(t.mail.to(t.compliance)).toMatchObject([{ subject: 'New complaint: CMP-0001' }]);
    });

    test('creates one complaint from concurrent submissions of one form', async () => {
      await Promise.all([1, 2, 3].map(() => submitForm({ formId: 'form-1' }).expect(200, /CMP-0001/)));
      expect(await listComplaints()).toHaveLength(1);
    });

    test('creates a second complaint when one form is sent with other text', async () => {
      await submitForm({ formId: 'form-1' });
      await submitForm({ formId: 'form-1', summary: 'Lunch was cold.' });
      expect(await listComplaints()).toHaveLength(2);
    });

    test.each([
      ['a validation error', 400, () => {}, { complainantName: 'n'.repeat(201) }],
      ['the rate limit', 429, reachRateLimit, {}],
      ['the page being turned off', 404, () => t.admin.change('/organisation', { complaintPageEnabled: false }), {}],
    ])('returns the typed text, escaped, after %s', async (_, expectedStatus, prepare, values) => {
      await prepare();
      const { text } = await submitForm({ summary: '</textarea><b>Late', ...values }).expect(expectedStatus);
      expect(text).toContain('&lt;/textarea&gt;&lt;b&gt;Late</textarea>');
      expect(await listComplaints()).toEqual([]);
    });

    test('returns the typed text when the server sheds load', async () => {
      const spy = jest.spyOn(t.services.store, 'countWaitingRequests').mockReturnValue(Number.POSITIVE_INFINITY);
      const response = await submitForm();
      spy.mockRestore();
      expect(response).toMatchObject({ status: 503, text: expect.stringContaining(summary) });
    });

    test('rejects a body over the size limit', async () => {
      await submitForm({ summary: 'a'.repeat(maxFormBytes) }).expect(413, /too long to send/);
    });

    test('accepts a rate-limited sender in the next hour', async () => {
      await reachRateLimit();
      t.clock.advance({ hours: 1 });
      await submitForm().expect(200);
    });

    test('limits an organisation across all addresses', async () => {
      const attempts = Array.from({ length: 150 }, () => enforceRateLimit(t.services, t.org.id, anAddress()));
      const accepted = (await Promise.allSettled(attempts)).filter(({ status }) => status === 'fulfilled');
      expect(accepted).toHaveLength(hourlyLimits.organisation);
    });

    test("stores and logs no trace of the sender's address, browser or form", async () => {
      await submitForm({ formId: 'FormMarker' }).set('user-agent', 'BrowserMarker').expect(200);
      await submitForm({ summary: '' }).expect(400);
      await t.anonymous.get(`${url}/mistyped`).set('x-forwarded-for', senderIp).expect(404);
      for (const value of [senderIp, 'BrowserMarker', 'FormMarker']) {
        expect(await tablesHolding(t, value)).toEqual([]);
        expect(t.log.join()).not.toContain(value);
      }
    });

    test('does not attribute a complaint to a signed-in sender', async () => {
      await submitForm().auth(t.staff.token(), { type: 'bearer' });
      const { items } = await t.admin.read('/audit-log', { entity: 'complaints' });
      expect(items).toMatchObject([{ userId: null, source: 'public' }]);
    });

    test('keeps only a bucket number and the hour in its rate-limit rows', async () => {
      t.clock.advance({ minutes: 23 });
      await submitForm();
      const prefix = `complaint-page/${t.org.id}`;
      const rows = await t.sql('SELECT key FROM tallies WHERE starts_with(key, $1) AND until = $2 ORDER BY key', [
        prefix,
        '2027-01-07T02:00:00Z',
      ]);
      expect(rows).toEqual([{ key: prefix }, { key: expect.stringMatching(/\/\d{1,2}$/) }]);
    });

    test('has a one-page poster with its address, even under the longest name', async () => {
      await t.admin.change('/organisation', { name: 'Wide Name '.repeat(20) });
      const { body } = await t.compliance.get('/complaint-page/poster').responseType('blob').expect(200);
      expect(await pagesOf(body)).toEqual([expect.stringContaining(url)]);
    });
  },
  { stores: ['postgres'], ...behindProxy },
);
