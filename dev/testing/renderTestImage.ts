import { Resvg } from '@resvg/resvg-js';

/** A PNG of one colour. */
export function renderTestImage({ width = 40, height = 30, colour = 'teal' } = {}): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
  return new Resvg(svg, { background: colour, font: { loadSystemFonts: false } }).render().asPng();
}
