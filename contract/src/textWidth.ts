/** Advance widths in em, generous for Inter Bold. The first matching class applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\u2E80-\uFFEF\u{20000}-\u{3FFFF}MWmw]/u, 1],
  [/[ ijlI.,'’]/, 0.28],
  [/[frt()/-]/, 0.42],
  [/\p{Lu}/u, 0.72],
];
const DEFAULT_CHARACTER_WIDTH = 0.62;

/** An upper estimate, for layouts that are computed before any text is rendered. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widths = [...text].map(
    (character) =>
      CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH,
  );
  return widths.reduce((sum, width) => sum + width, 0) * fontSize;
}
