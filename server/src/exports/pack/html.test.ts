import { longTable } from './html';

test('a long list is split into pages of a thousand, which its own page leads to', async () => {
  const pages = {};
  const pack = {
    bag: { addFile: async (path, html) => Object.assign(pages, { [path]: String(html) }) },
    organisation: { name: 'Banksia Supports' },
    order: { from: '2027-01-01', to: '2027-12-31' },
  };
  const names = Array.from({ length: 2100 }, (_, index) => `W${index + 1}`);
  const list = longTable(pack, { name: 'workers', title: 'Workers', head: ['Worker'], count: names.length });
  for (const name of names) await list.add([[name]]);
  await list.close([]);

  const { 'data/pages/workers.html': guide, ...parts } = pages;
  expect(guide.match(/W\d+/g)).toEqual(['W1', 'W1000', 'W1001', 'W2000', 'W2001', 'W2100']);
  expect(guide.match(/data\/pages\/workers-list-\d\.html/g)).toEqual(Object.keys(parts));
  expect(Object.values(parts).join('').match(/W\d+/g)).toEqual(names);
});
