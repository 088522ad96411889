import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LineBadge } from '@/components/LineBadge';
import { SPACING } from '@/constants/layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useBoardColours } from '@/hooks/useBoardColours';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { BoardCard } from './BoardCard';
import { SectionRows } from './SectionRows';
import type { SectionDisplay } from '../services/departureDisplay';
import type { PlatformGroup } from '../services/platformGroups';

interface PlatformCardProps {
  group: PlatformGroup;
  section: SectionDisplay;
  isGreyed: boolean;
  /** Says "Scheduled" when none of the rows is live. */
  isSourceShown: boolean;
}

export function PlatformCard({
  group: { platform, directions },
  section,
  isGreyed,
  isSourceShown,
}: PlatformCardProps) {
  const { colours } = useAppTheme();
  const board = useBoardColours(isGreyed);
  const { network } = useRailway();
  const lines = network.lines.filter(({ id }) => directions.some(({ lineId }) => lineId === id));
  const title = `Towards ${[...new Set(directions.map(({ towards }) => towards))].join(' / ')}`;
  const label = [platform && `Platform ${platform}`, ...lines.map(({ name }) => name), title]
    .filter(Boolean)
    .join(', ');
  return (
    <BoardCard isGreyed={isGreyed}>
      <View accessible role="heading" aria-label={label} style={styles.header}>
        {platform !== null && (
          <View style={[styles.platform, { backgroundColor: colours.paper }]}>
            <AppText
              variant="heading"
              colour={isGreyed ? colours.neutral : colours.onPaper}
              isCentred
            >
              {platform}
            </AppText>
          </View>
        )}
        <View style={styles.titles}>
          <AppText variant="label" colour={board.text}>
            {title}
          </AppText>
          {isSourceShown && section.source === 'scheduled' && (
            <AppText variant="caption" colour={board.textMuted}>
              Scheduled
            </AppText>
          )}
        </View>
        <View style={styles.lines}>
          {lines.map((line) => (
            <LineBadge key={line.id} line={line} isGreyed={isGreyed} />
          ))}
        </View>
      </View>
      <SectionRows section={section} variant="board" isGreyed={isGreyed} />
    </BoardCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  platform: {
    minWidth: 32,
    maxWidth: '35%',
    paddingHorizontal: 6,
    paddingVertical: 5,
    borderRadius: 8,
  },
  titles: { flex: 1 },
  lines: { flexDirection: 'row', gap: SPACING.xs },
});
