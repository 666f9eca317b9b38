import { incidents } from '@compliance/domain/incidents/incident';
import { paragraph } from '../../pdf/blocks';
import { startChapter } from './chapter';

function chapterOf(count, story = 'The story') {
  const chapter = startChapter(incidents, count);
  for (let index = 0; index < count; index++) chapter.add([{ status: 'closed' }], [['The line']], [paragraph(story)]);
  return JSON.stringify(chapter.blocks());
}

test('a chapter summarises past its limits, and says so', () => {
  expect(chapterOf(200)).toContain('The story');
  expect(chapterOf(200)).not.toContain('notice');
  expect(chapterOf(201)).toMatch(/more than 200 incidents, so this report gives a line for each.*The line/);
  expect(chapterOf(201)).not.toContain('The story');
  expect(chapterOf(150, 'x'.repeat(20_000))).toContain('too long to print');
  expect(chapterOf(1001)).toMatch(
    /more than 1,000 incidents, so this report gives only their totals.*"Closed","count":1001/,
  );
  expect(chapterOf(1001)).not.toContain('The line');
});
