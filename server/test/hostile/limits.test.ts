import { describeApi } from '../describe-api';
import { anIncident } from '../samples';

/** 20,000 characters of distinct words, which take three bytes a character. */
function buildDistinctWords(noteIndex) {
  const encode = (number) => [...String(number).padStart(39, '0')].map((digit) => 'กขคงจฉชซญด'[digit]).join('');
  return Array.from({ length: 500 }, (_, index) => encode(noteIndex * 500 + index)).join(' ');
}

describeApi(
  'input at its limits',
  (t) => {
    test('brackets and commas inside text do not count as values', async () => {
      const text = '"[,\\'.repeat(1000) + '[,'.repeat(8000);
      const { id } = await t.staff.create('/incidents', anIncident());
      const changes = { description: text, immediateActions: text, impact: text };
      expect(await t.compliance.change(`/incidents/${id}`, changes)).toMatchObject(changes);
    });

    test('a body that is not sent as JSON is refused', async () => {
      await t.staff.post('/incidents').type('text/plain').send(JSON.stringify(anIncident())).expect(415);
    });

    test('an incident with more than 1 MB of distinct words still takes a note', async () => {
      const { id } = await t.staff.create('/incidents', anIncident());
      for (let index = 0; index < 19; index++) {
        await t.staff.create(`/incidents/${id}/follow-ups`, { text: buildDistinctWords(index) });
      }
      await t.compliance.post(`/incidents/${id}/notes`, { text: 'Reviewed.' }).expect(201);
    });
  },
  { stores: ['postgres'] },
);
