/**
 * The photo picker names its copies by random ids, and calls the JPEG that it wrote `image/jpg` on iOS, or by its
 * source's type on Android. It leaves only PNG and GIF as they were.
 */
export function photoFacts(reportedType: string | undefined, index: number) {
  const format = reportedType?.match(/^image\/(png|gif)$/)?.[1];
  const name = index === 0 ? 'Photo' : `Photo ${index + 1}`;
  return { fileName: `${name}.${format ?? 'jpg'}`, mimeType: `image/${format ?? 'jpeg'}` };
}

/** A name may hold 255 bytes, and a character may take four. */
const longestName = 63;

/** A document's name as one step of a path, with its ending kept: viewers go by it. */
export function nameOnDisk(fileName: string): string {
  const characters = [...fileName.replace(/[/\\:]|^\./g, '_')];
  if (characters.length <= longestName) return characters.join('');
  return [...characters.slice(0, longestName - 11), '…', ...characters.slice(-10)].join('');
}

export const fileUrlOf = (path: string) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;
