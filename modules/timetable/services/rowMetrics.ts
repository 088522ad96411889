import { estimateTextWidth } from '@ekimae/contract/textWidth';

import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';

import type { TimetableRow } from './timetableRows';

/** Widths at the default text size. */
export const TIME_WIDTH = 54;
export const COUNTDOWN_WIDTH = 60;
const MIN_BADGE_WIDTH = 60;
const BADGE_FONT_SIZE = 12;
const MIN_DESTINATION_WIDTH = 105;

export const COLUMN_GAP = SPACING.sm;
export const ROW_PADDING = SPACING.lg;
const ROW_VERTICAL_PADDING = SPACING.md;
const MIN_ROW_HEIGHT = 52;

/**
 * `inline`: time, type, destination and countdown side by side. `stacked`: the destination on a
 * line of its own. `column`: the countdown too.
 */
export type RowArrangement = 'inline' | 'stacked' | 'column';

interface ListOptions {
  width: number;
  fontScale: number;
  /** The text of each train type badge in the list. */
  badgeLabels: readonly string[];
}

export interface RowMetrics {
  arrangement: RowArrangement;
  badgeWidth: number;
  /** The top of each row, and then the bottom of the last. */
  offsets: number[];
}

function estimateLineCount(text: string, fontSize: number, width: number): number {
  const ratio = estimateTextWidth(text, fontSize) / width;
  // Wrapping at spaces leaves part of each line empty.
  return ratio <= 1 ? 1 : Math.ceil(ratio * 1.25);
}

/**
 * Computes every row's height without rendering it. The list can then open at any row and recycle
 * the others, while long names and large text still get the lines that they need.
 */
export function measureRows(
  rows: readonly TimetableRow[],
  { width, fontScale, badgeLabels }: ListOptions,
): RowMetrics {
  const { heading, label, caption } = TEXT_VARIANTS;
  const badgeWidths = badgeLabels.map((text) =>
    Math.max(MIN_BADGE_WIDTH, estimateTextWidth(text, BADGE_FONT_SIZE * fontScale) + SPACING.sm),
  );
  const badgeWidth = Math.max(0, ...badgeWidths);
  const contentWidth = width - 2 * ROW_PADDING;
  const remainingWidth =
    contentWidth - (TIME_WIDTH + COUNTDOWN_WIDTH) * fontScale - badgeWidth - 3 * COLUMN_GAP;
  const isInline = remainingWidth >= MIN_DESTINATION_WIDTH * fontScale;
  const arrangement = isInline ? 'inline' : remainingWidth >= 0 ? 'stacked' : 'column';
  const isBadgeWrapped = TIME_WIDTH * fontScale + COLUMN_GAP + badgeWidth > contentWidth;
  const otherLinesHeight = {
    inline: 0,
    stacked: heading.lineHeight,
    column: heading.lineHeight * (isBadgeWrapped ? 2 : 1) + caption.lineHeight,
  }[arrangement];

  function measureRow(row: TimetableRow): number {
    if (row.kind === 'hour') return caption.lineHeight * fontScale + 2 * SPACING.sm;
    const { entry, isLastTrain } = row.train;
    const destinationWidth = isInline ? remainingWidth : contentWidth;
    const lineCount = estimateLineCount(
      entry.destination,
      label.fontSize * fontScale,
      destinationWidth,
    );
    const textHeight =
      otherLinesHeight + lineCount * label.lineHeight + (isLastTrain ? caption.lineHeight : 0);
    return Math.max(MIN_ROW_HEIGHT, textHeight * fontScale + 2 * ROW_VERTICAL_PADDING);
  }

  const offsets = [0];
  for (const row of rows) offsets.push((offsets.at(-1) ?? 0) + Math.ceil(measureRow(row)));
  return { arrangement, badgeWidth, offsets };
}
