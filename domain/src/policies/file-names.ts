import { truncateText } from '../records/excerpt';
import { limits } from '../records/fields';
import { capitalised } from '../records/wording';

const extension = /\.(pdf|docx|jpe?g|png)$/i;
const versionMark = /(?<=^|[\s([-])(?:v|ver|version|rev)\.? ?(\d{1,3})((?:\.\d+)*)(?=$|[\s)\]-])/i;
const copyMark = /[\s-]+(?:\(\d{1,2}\)|[([]?(?:final|draft|copy|approved|signed)[)\]]?)$/i;
/** A number that orders files, and the suffix that a browser or file manager gives a duplicate. */
const fileManagerAffixes = /^[\d.]+ | - copy| \(\d{1,2}\)/gi;

const tidy = (text: string) =>
  text
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/( -)+ /g, ' - ')
    .replace(/^[\s-]+|[\s-]+$/g, '');

/** `Privacy_Policy_v3_FINAL.docx` is version 3 of "Privacy Policy". A version such as 2.1 stays in the title. */
export function readFileName(fileName: string): { title: string; version: number } {
  const stem = fileName.replace(extension, '').replaceAll('%20', ' ');
  // Hyphens stand for spaces only in a name that has nothing else between its words.
  const hasWordSeparator = /[\s_]/.test(stem.replace(fileManagerAffixes, ''));
  let title = stem.replace(hasWordSeparator ? /_/g : /-/g, ' ');
  const [, whole, fraction = ''] = versionMark.exec(title) ?? [];
  if (!/[1-9]/.test(fraction)) title = title.replace(versionMark, '');
  title = tidy(title);
  while (copyMark.test(title)) title = title.replace(copyMark, '');
  title = truncateText(capitalised(title || fileName.trim()), limits.text).trim();
  return { title, version: Number(whole) || 1 };
}
