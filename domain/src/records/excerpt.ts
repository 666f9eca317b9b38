const maxExcerptLength = 80;

/** Returns the start of `text` on one line, truncated between words. */
export function formatExcerpt(text: string): string {
  const characters = [...text.slice(0, maxExcerptLength * 2 + 1)];
  const line = characters.slice(0, maxExcerptLength).join('').replace(/\s+/g, ' ');
  return characters.length > maxExcerptLength ? `${line.replace(/ \S*$/, '')}…` : line;
}

/** Returns at most `maxLength` UTF-16 code units of `text`, without splitting a surrogate pair. */
export const truncateText = (text: string, maxLength: number) =>
  text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
