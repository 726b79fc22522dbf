import type {Size} from '../../../helpers/frameProjection';

export const LINE_HEIGHT_RATIO = 1.22;

const MIN_FONT_SIZE = 11;
const SHRINK_STEP_RATIO = 0.04;
const BALANCE_STEP_EM = 0.1;
/** Upper bounds of Inter Bold's advance widths, in ems. The first match applies. */
const GLYPH_WIDTHS_EM: [RegExp, number][] = [
  [/ /, 0.24],
  [/[ıijlI]/, 0.28],
  [/[.,:·!'’]/, 0.34],
  [/[frt]/, 0.41],
  [/[aceksvxyz]/, 0.6],
  [/[mw]/, 0.91],
  [/[MW—…\u2E80-\uFFEF]/, 1.04],
  [/[A-ZÀ-ÞĐ]/, 0.77],
  [/[0-9±]/, 0.68],
];
const DEFAULT_GLYPH_WIDTH_EM = 0.63;
/** A line may break after a space, and around any Chinese or Japanese character. */
const UNBREAKABLE_RUN = /[\u3000-\u9FFF] *|[^ \u3000-\u9FFF]+ */g;

interface Run {
  widthEm: number;
  /** The width including trailing spaces. */
  advanceEm: number;
}

export interface TextFit {
  fontSize: number;
  /** The width that the text may take; the longest line's, when it wraps. */
  maxWidth: number;
}

/** Returns a slight overestimate of the text's width at a font size of 1. */
export function estimateTextWidthEm(text: string): number {
  return [...text].reduce((widthEm, glyph) => {
    const match = GLYPH_WIDTHS_EM.find(([pattern]) => pattern.test(glyph));
    return widthEm + (match?.[1] ?? DEFAULT_GLYPH_WIDTH_EM);
  }, 0);
}

function splitIntoRuns(text: string): Run[] {
  return (text.match(UNBREAKABLE_RUN) ?? []).map(run => ({
    widthEm: estimateTextWidthEm(run.trimEnd()),
    advanceEm: estimateTextWidthEm(run),
  }));
}

/** Returns the width of each line. A run wider than maxWidthEm gets a line of its own. */
function wrapRuns(runs: Run[], maxWidthEm: number): number[] {
  const lineWidthsEm = [0];
  let offsetEm = 0;
  for (const {widthEm, advanceEm} of runs) {
    if (offsetEm > 0 && offsetEm + widthEm > maxWidthEm) {
      lineWidthsEm.push(0);
      offsetEm = 0;
    }
    lineWidthsEm[lineWidthsEm.length - 1] = offsetEm + widthEm;
    offsetEm += advanceEm;
  }
  return lineWidthsEm;
}

/** Returns the smallest width that needs no more lines than widthEm, which evens the lines out. */
function balanceLines(runs: Run[], widthEm: number): number {
  const lineCount = wrapRuns(runs, widthEm).length;
  const narrower = wrapRuns(runs, widthEm - BALANCE_STEP_EM);
  const narrowerWidthEm = Math.max(...narrower);
  return narrower.length === lineCount && narrowerWidthEm < widthEm
    ? balanceLines(runs, narrowerWidthEm)
    : widthEm;
}

/**
 * Returns the largest font size at which text fits in box without breaking a word.
 * It estimates instead of measuring, so that a changed word is right in its first frame.
 */
export function fitText(text: string, box: Size, maxFontSize: number): TextFit {
  const runs = splitIntoRuns(text);
  let fontSize = Math.floor(maxFontSize);
  while (fontSize > MIN_FONT_SIZE) {
    const lineWidthsEm = wrapRuns(runs, box.width / fontSize);
    const widthEm = Math.max(...lineWidthsEm);
    const height = lineWidthsEm.length * fontSize * LINE_HEIGHT_RATIO;
    if (widthEm * fontSize <= box.width && height <= box.height) {
      const isWrapped = lineWidthsEm.length > 1;
      return {
        fontSize,
        maxWidth: isWrapped
          ? balanceLines(runs, widthEm) * fontSize
          : box.width,
      };
    }
    fontSize -= Math.ceil(fontSize * SHRINK_STEP_RATIO);
  }
  return {fontSize: MIN_FONT_SIZE, maxWidth: box.width};
}
