import { TextBuffer } from './text-buffer';

test('text that outgrows the initial capacity is encoded whole', () => {
  const texts = ['a', '王'.repeat(20_000), '😀 → é'.repeat(20_000)];
  const buffer = new TextBuffer();
  for (const text of texts) buffer.append(text);
  expect(buffer.takeBytes().toString()).toBe(texts.join(''));
});

test('later text does not overwrite bytes that were taken', () => {
  const buffer = new TextBuffer();
  buffer.append('first');
  const firstBytes = buffer.takeBytes();
  buffer.append('second');
  expect([firstBytes, buffer.takeBytes()].map(String)).toEqual(['first', 'second']);
});
