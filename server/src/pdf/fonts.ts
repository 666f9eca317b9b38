import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

const packages = createRequire(import.meta.url);

/** Latin (with Vietnamese), Greek and Cyrillic. */
export const usualFamily = 'Noto Sans';

/** Each family with the characters for which it is worth opening, in the order in which they are tried. */
const families: readonly (readonly [family: string, tried: RegExp])[] = [
  ['Noto Sans Devanagari', /\p{sc=Devanagari}/u],
  [usualFamily, /./su],
  ['Noto Sans Arabic', /\p{scx=Arabic}/u],
  ['Noto Sans Hebrew', /\p{scx=Hebrew}/u],
  ['Noto Sans Gurmukhi', /\p{scx=Gurmukhi}/u],
  ['Noto Sans Tamil', /\p{scx=Tamil}/u],
  ['Noto Sans Bengali', /\p{scx=Bengali}/u],
  ['Noto Sans Gujarati', /\p{scx=Gujarati}/u],
  ['Noto Sans Malayalam', /\p{scx=Malayalam}/u],
  ['Noto Sans Thai', /\p{scx=Thai}/u],
  ['Noto Sans Ethiopic', /\p{scx=Ethiopic}/u],
  ['Noto Sans KR', /\p{sc=Hangul}/u],
  ['Noto Sans Math', /\p{S}/u],
  ['Noto Emoji', /\p{Emoji}/u],
  // It also holds traditional characters, kanji, kana and full-width punctuation.
  ['Noto Sans SC', /[\u2000-\u{3ffff}]/u],
];

/** Each weight of these takes 6 to 10 MB of memory, so they have only one. */
const regularOnly = ['Noto Sans KR', 'Noto Sans SC', 'Noto Sans Math'];

const unseen = /\p{Default_Ignorable_Code_Point}/u;

/** One document's fonts. Each is read when a character first needs it, and is let go with the document. */
export class Fonts {
  private readonly opened = new Map<string, Font>();
  private readonly chosen = new Map<string, string | undefined>();

  constructor(private readonly doc: PDFKit.PDFDocument) {}

  /** The family that has every part of one written character, if any has. */
  familyFor(character: string): string | undefined {
    if (!this.chosen.has(character)) {
      const points = [...character].filter((part) => !unseen.test(part)).map((part) => part.codePointAt(0) ?? 0);
      const has = (family: string) =>
        points.every((point) => this.open(family, false).font.hasGlyphForCodePoint(point));
      this.chosen.set(character, families.find(([family, tried]) => tried.test(character) && has(family))?.[0]);
    }
    return this.chosen.get(character);
  }

  /** Makes it the document's current font. */
  use(family: string, { size, bold = false }: { size: number; bold?: boolean }): PDFKit.PDFDocument {
    return this.doc.font(this.open(family, bold).name, size);
  }

  private open(family: string, bold: boolean): { name: string; font: Font } {
    const weight = bold && !regularOnly.includes(family) ? '700Bold' : '400Regular';
    const name = `${family} ${weight}`;
    let font = this.opened.get(name);
    if (!font) {
      const folder = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}/${weight}`;
      const bytes = readFileSync(packages.resolve(`${folder}/${family.replaceAll(' ', '')}_${weight}.ttf`));
      font = create(bytes) as Font;
      this.doc.registerFont(name, bytes);
      this.opened.set(name, font);
    }
    return { name, font };
  }
}
