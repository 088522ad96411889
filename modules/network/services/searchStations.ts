import type { Station } from '@ekimae/contract/network';

const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Folds case, accents, character width, and katakana to hiragana; drops spaces and punctuation. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\u30a1-\u30f6]/g, (katakana) =>
      String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/[\s\-‐–'’.,/()・]/g, '');
}

/** Returns a search over names, readings, translations and codes. Prefix matches come first. */
export function createStationSearch(stations: readonly Station[]): (query: string) => Station[] {
  const entries = stations.map((station) => ({
    station,
    terms: [station.name, station.reading, ...station.translations, ...station.stationCodes].map(
      normalizeSearchText,
    ),
  }));

  return (query) => {
    const text = normalizeSearchText(query);
    const matchers = [
      (term: string) => term === text,
      (term: string) => term.startsWith(text),
      (term: string) => term.includes(text),
    ];
    const matches = text
      ? matchers.flatMap((isMatch) => entries.filter(({ terms }) => terms.some(isMatch)))
      : [];
    return [...new Set(matches)].map(({ station }) => station);
  };
}
