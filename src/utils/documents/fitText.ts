import type { DocumentFont } from './documentFonts';

export const LINE_HEIGHT = 1.25;

const FONT_SIZE_STEP = 0.25;
const MONO_WIDTH_EM = 0.61;
const BOLD_WIDTH_FACTOR = 1.12;
/** Emoji, and scripts other than Latin. */
const DEFAULT_WIDTH_EM = 1.4;

/** Generous advance widths, so that text also fits in a fallback font. The first match applies. */
const WIDTHS_EM: [characters: RegExp, width: number][] = [
  [/[ ijlI.,:;'’|·]/, 0.33],
  [/[frt!()/-]/, 0.43],
  [/[mwMW@%æÆ–—…]/, 1],
  [/[a-zß-ÿ0-9$?"“”]/, 0.64],
  [/[A-ZÀ-Þ]/, 0.79],
  [/[!-ÿ]/, 1],
];

export interface TextConstraints {
  font: DocumentFont;
  maxFontSize: number;
  width: number;
  height: number;
  maxLineCount?: number;
  letterSpacingEm?: number;
}

interface Glyph {
  character: string;
  widthEm: number;
}

interface FittedText {
  lines: string[];
  fontSize: number;
}

function estimateCharacterWidthEm(character: string, font: DocumentFont): number {
  if (font === 'mono') return MONO_WIDTH_EM;
  const width = WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_EM;
  return font === 'bold' ? width * BOLD_WIDTH_FACTOR : width;
}

/** Breaks `paragraph` at spaces, and inside a word that is wider than `maxWidthEm`. */
function wrapParagraph(paragraph: Glyph[], maxWidthEm: number): string[] {
  const lines: Glyph[][] = [];
  let line: Glyph[] = [];
  let lineWidthEm = 0;
  for (const glyph of paragraph) {
    while (glyph.character !== ' ' && line.length > 0 && lineWidthEm + glyph.widthEm > maxWidthEm) {
      const spaceIndex = line.map(({ character }) => character).lastIndexOf(' ');
      const breakIndex = spaceIndex === -1 ? line.length : spaceIndex + 1;
      lines.push(line.slice(0, breakIndex));
      line = line.slice(breakIndex);
      lineWidthEm = line.reduce((total, { widthEm }) => total + widthEm, 0);
    }
    line.push(glyph);
    lineWidthEm += glyph.widthEm;
  }
  return [...lines, line].map(glyphs =>
    glyphs
      .map(({ character }) => character)
      .join('')
      .trim(),
  );
}

/** Returns the non-empty lines of `text`, with runs of white space collapsed. */
export function splitParagraphs(text: string): string[] {
  return text
    .split('\n')
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** Wraps `text` at the largest font size that meets `constraints`. It never truncates. */
export function fitText(text: string, constraints: TextConstraints): FittedText {
  const { font, maxFontSize, width, height } = constraints;
  const { maxLineCount = Infinity, letterSpacingEm = 0 } = constraints;
  const paragraphs = splitParagraphs(text).map(paragraph =>
    Array.from(paragraph, character => ({
      character,
      widthEm: estimateCharacterWidthEm(character, font) + letterSpacingEm,
    })),
  );

  for (let fontSize = maxFontSize; ; fontSize -= FONT_SIZE_STEP) {
    const lines = paragraphs.flatMap(paragraph => wrapParagraph(paragraph, width / fontSize));
    const isFitting =
      lines.length <= maxLineCount && lines.length * fontSize * LINE_HEIGHT <= height;
    if (isFitting || fontSize <= FONT_SIZE_STEP) return { lines, fontSize };
  }
}
