import { getOrInsert } from '@ekimae/contract/collections';

import type { Feed } from './Feed';
import type { FeedStop } from './tables';

export interface Translation {
  language: string;
  text: string;
}

/** Returns the translations of a stop's name, the most specific first. */
export type TranslationLookup = (stop: FeedStop) => Translation[];

/**
 * Reads translations.txt in the current form, by `record_id` or `field_value`, and in the legacy
 * `trans_id,lang,translation` form that Japanese feeds still use.
 */
export async function readStopNameTranslations(feed: Feed): Promise<TranslationLookup> {
  const byStopId = new Map<string, Translation[]>();
  const byName = new Map<string, Translation[]>();
  await feed.readOptionalTable('translations.txt', ['translation'], (row) => {
    const legacyName = row.getText('trans_id');
    const isStopName =
      row.getText('table_name') === 'stops' && row.getText('field_name') === 'stop_name';
    if (!legacyName && !isStopName) return;
    const text = row.getText('translation');
    if (!text) return;

    const language = row.getText('lang') || row.getRequiredText('language');
    const stopId = row.getText('record_id');
    const key = stopId || legacyName || row.getText('field_value');
    const index = stopId ? byStopId : byName;
    getOrInsert(index, key, () => []).push({ language, text });
  });
  return (stop) => [...(byStopId.get(stop.id) ?? []), ...(byName.get(stop.name) ?? [])];
}
