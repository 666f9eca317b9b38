import { pipeline } from 'node:stream/promises';
import { createFileWriter } from './file-writer';

const countBytes = (chunks) => Buffer.concat(chunks).length;

test('a large file is flushed every 16 MiB', async () => {
  const file = { writev: async (chunks) => ({ bytesWritten: countBytes(chunks) }), datasync: jest.fn() };
  await pipeline(Array(40).fill(Buffer.alloc(2 ** 20)), createFileWriter(file));
  expect(file.datasync).toHaveBeenCalledTimes(2);
});

test('a short write is completed', async () => {
  const file = { writev: async () => ({ bytesWritten: 2 }), appendFile: jest.fn() };
  await pipeline([Buffer.from('abcde')], createFileWriter(file));
  expect(file.appendFile).toHaveBeenCalledWith(Buffer.from('cde'));
});
