import type { Line, Station } from '@ekimae/contract/network';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useBoardColours } from '@/hooks/useBoardColours';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { StationBadge } from '@/modules/network/components/StationBadge';
import { playHaptic } from '@/utils/haptics';

/** With more lines than this, only the selected chip has a name, so that the chips fit one row. */
const MAX_NAMED_CHIP_COUNT = 2;

interface StationCardHeaderProps {
  station: Station;
  lines: Line[];
  selectedLine: Line | undefined;
  onSelectLine(lineId: string): void;
  isGreyed: boolean;
}

export const StationCardHeader = memo(function StationCardHeader({
  station,
  lines,
  selectedLine,
  onSelectLine,
  isGreyed,
}: StationCardHeaderProps) {
  const board = useBoardColours(isGreyed);
  // With large text, the name needs the badge's width to stay unbroken.
  const hasBadge = !useIsLargeText();
  const isInterchange = lines.length > 1;
  const subtitle = [station.reading, !isInterchange && selectedLine?.name]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <View style={[styles.header, isInterchange && styles.headerAboveChips]}>
        <View style={[styles.names, isInterchange && styles.inlineNames]}>
          <AppText variant="display" role="heading" colour={board.text} maxFontSizeMultiplier={1.4}>
            {station.name}
          </AppText>
          {subtitle !== '' && (
            <AppText variant="caption" colour={board.textMuted}>
              {subtitle}
            </AppText>
          )}
        </View>
        {hasBadge && selectedLine && (
          <StationBadge station={station} line={selectedLine} isGreyed={isGreyed} />
        )}
      </View>
      {isInterchange && (
        // The chips wrap rather than scroll, because a sideways swipe here turns the pager.
        <View role="radiogroup" aria-label="Line" style={styles.chips}>
          {lines.map((line) => {
            const isSelected = line === selectedLine;
            const isNamed = isSelected || lines.length <= MAX_NAMED_CHIP_COUNT;
            return (
              <Touchable
                key={line.id}
                role="radio"
                aria-label={line.name}
                aria-checked={isSelected}
                style={styles.chipButton}
                onPress={() => {
                  playHaptic('selection');
                  onSelectLine(line.id);
                }}
              >
                <View
                  style={[styles.chip, { backgroundColor: isSelected ? board.text : board.fill }]}
                >
                  <View style={[styles.lineDot, { backgroundColor: line.colour }]} />
                  <AppText
                    variant="caption"
                    weight="semibold"
                    colour={isSelected ? board.background : board.text}
                    style={styles.chipLabel}
                  >
                    {isNamed ? line.name : line.code}
                  </AppText>
                </View>
              </Touchable>
            );
          })}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  headerAboveChips: { paddingBottom: 0 },
  names: { flex: 1 },
  inlineNames: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingHorizontal: SPACING.md },
  chipButton: { paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  chipLabel: { flexShrink: 1 },
  lineDot: { width: 10, height: 10, borderRadius: 5 },
});
