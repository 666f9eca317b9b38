import { conflicts } from '@compliance/domain/conflicts/conflict';
import { startChapter } from './chapter';

function buildBlocks({ recordCount, textLength }) {
  const chapter = startChapter(conflicts, recordCount);
  for (let index = 0; index < recordCount; index++) chapter.addRecord({ kind: 'actual' }, ['a'.repeat(textLength)]);
  return chapter.blocks();
}

test('a chapter lists 1,000 records of ordinary length', () => {
  const blocks = buildBlocks({ recordCount: 1000, textLength: 500 });
  expect(blocks.find(({ kind }) => kind === 'table').rows).toHaveLength(1000);
});

test('a chapter replaces a list of over two million characters with a notice', () => {
  const blocks = buildBlocks({ recordCount: 101, textLength: 20_000 });
  expect(blocks.filter(({ kind }) => kind === 'table' || kind === 'notice')).toMatchObject([
    { kind: 'notice', text: expect.stringContaining('too long to list') },
  ]);
});
