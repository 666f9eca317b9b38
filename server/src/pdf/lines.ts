import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import type { TextStyle } from './blocks';
import { type Fonts, usualFamily } from './fonts';

// pdfkit shapes a run of one font and one direction. Choosing fonts, ordering runs and wrapping across them is done here.

export interface Run {
  text: string;
  family: string;
  width: number;
}

export interface Line {
  /** From left to right. */
  runs: Run[];
  width: number;
  style: TextStyle;
}

/** A run before it is put in its place. An odd level reads from right to left. */
interface Stretch {
  text: string;
  family: string;
  level: number;
}

const bidi = bidiFactory();
const plain = /^[\x20-\x7e\xa0-\xac\xae-\u017f\u2013\u2014\u2018-\u201d\u2026]*$/;
const rightToLeft = /[\p{sc=Arabic}\p{sc=Hebrew}]/gu;
const directionMarks = /\p{Bidi_Control}/gu;

/** A letter with its marks, a flag, or a joined emoji. Intl.Segmenter's time grows with the square of the length on Node 20. */
const character = /\p{RI}{2}|.(?:\u200d\p{Extended_Pictographic}|\p{M}|\p{Emoji_Modifier}|\p{Join_Control})*/gsu;

const charactersOf = (text: string): string[] => text.match(character) ?? [];
const countOf = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

const codesOf = (text: string) =>
  [...text].map((part) => `[U+${part.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}]`).join('');

/** Rule L2 of the Unicode bidirectional algorithm. */
function inVisualOrder(stretches: readonly Stretch[], level = 0): Stretch[] {
  const groups: Stretch[][] = [];
  for (const stretch of stretches) {
    const last = groups.at(-1);
    if (stretch.level > level && last?.[0] && last[0].level > level) last.push(stretch);
    else groups.push([stretch]);
  }
  if (level % 2 === 1) groups.reverse();
  return groups.flatMap((group) => (group[0]?.level === level ? group : inVisualOrder(group, level + 1)));
}

/** The shaper reverses whatever is in a right-to-left script, even its digits, and nothing else. */
function forShaper({ text: marked, level }: Stretch): string {
  const text = marked.replace(directionMarks, '');
  if ((level % 2 === 1) === countOf(text, rightToLeft) > 0) return text;
  const reversed = charactersOf(text).reverse();
  return reversed.map((part) => (level % 2 === 1 && bidi.getMirroredCharacter(part)) || part).join('');
}

class Paragraph {
  readonly text: string;
  /** Judged by most of its letters, because an English sentence often begins with a name. */
  readonly backwards: boolean = false;
  private readonly levels?: Uint8Array;

  constructor(
    private readonly fonts: Fonts,
    given: string,
    private readonly style: TextStyle,
  ) {
    this.text = given;
    if (plain.test(given)) return;
    // A character that no font has is spelt out, so that nothing is lost behind an empty box.
    this.text = given.replace(character, (found) => (fonts.familyFor(found) ? found : codesOf(found)));
    this.backwards = countOf(this.text, rightToLeft) * 2 > countOf(this.text, /[\p{L}\p{M}]/gu);
    this.levels = bidi.getEmbeddingLevels(this.text, this.backwards ? 'rtl' : 'ltr').levels;
  }

  line(start: number, end: number): Line {
    const runs = this.pieces(start, end).map(({ text, family }) => ({
      text,
      family,
      width: this.fonts.use(family, this.style).widthOfString(text),
    }));
    return { runs, width: runs.reduce((sum, run) => sum + run.width, 0), style: this.style };
  }

  /** Without the spaces at its end. */
  trimmed(start: number, end: number): Line {
    return this.line(start, start + this.text.slice(start, end).trimEnd().length);
  }

  /** Where a line may end: between words, and anywhere within a word that is wider than the line. */
  *breaks(width: number): Generator<number> {
    const breaker = new LineBreaker(this.text);
    let at = 0;
    for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
      const word = this.text.slice(at, next.position);
      for (const part of this.trimmed(at, next.position).width > width ? charactersOf(word) : [word]) {
        at += part.length;
        yield at;
      }
    }
  }

  private pieces(start: number, end: number): Omit<Run, 'width'>[] {
    const text = this.text.slice(start, end);
    if (!this.levels) return [{ text, family: usualFamily }];
    const stretches: Stretch[] = [];
    for (const { 0: found, index } of text.matchAll(character)) {
      const [family, level] = [this.fonts.familyFor(found) ?? usualFamily, this.levels[start + index] ?? 0];
      const last = stretches.at(-1);
      if (last?.family === family && last.level === level) last.text += found;
      else stretches.push({ text: found, family, level });
    }
    return inVisualOrder(stretches).map((stretch) => ({ text: forShaper(stretch), family: stretch.family }));
  }
}

/** Most cells are shorter than this and fit on one line, which one measurement shows. */
const maxShortTextLength = 80;

function wrapParagraph(paragraph: Paragraph, width: number): Line[] {
  if (paragraph.text.length <= maxShortTextLength) {
    const line = paragraph.trimmed(0, paragraph.text.length);
    if (line.width <= width) return [line];
  }
  const lines: Line[] = [];
  let [start, end, used] = [0, 0, 0];
  for (const next of paragraph.breaks(width)) {
    if (end > start && used + paragraph.trimmed(end, next).width > width) {
      lines.push(paragraph.trimmed(start, end));
      [start, used] = [end, 0];
    }
    used += paragraph.line(end, next).width;
    end = next;
  }
  lines.push(paragraph.trimmed(start, end));
  if (!paragraph.backwards || lines.length === 1) return lines;
  return lines.map((line) => ({ ...line, style: { align: 'right', ...line.style } }));
}

/** Sets text in lines no wider than `width`. */
export const linesOf = (fonts: Fonts, text: string, style: TextStyle, width: number): Line[] =>
  text
    .normalize('NFC')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((part) => wrapParagraph(new Paragraph(fonts, part.replace(/\p{Cc}/gu, ' '), style), width));
