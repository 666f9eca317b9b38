import { readdir, readFile } from 'node:fs/promises';
import { expect, test } from './support';

const assetsDirectory = new URL('../app/dist/assets/', import.meta.url);

test("each of the app's scripts starts with V8's compile hint", async () => {
  const fileNames = (await readdir(assetsDirectory)).filter((name) => name.endsWith('.js'));
  const scripts = await Promise.all(fileNames.map((name) => readFile(new URL(name, assetsDirectory), 'utf8')));
  const firstLines = new Set(scripts.map((script) => script.split('\n', 1)[0]));
  expect([...firstLines]).toEqual(['//# allFunctionsCalledOnLoad']);
});
