import { wordsIn } from '@compliance/domain/records/words';

/** A test for labels in which every word typed begins some word, as in the server's search. */
export function startsLike(typed: string): (label: string) => boolean {
  const wanted = wordsIn(typed);
  return (label) => {
    const words = wordsIn(label);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };
}
