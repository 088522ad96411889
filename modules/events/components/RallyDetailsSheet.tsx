import type { RallyEvent } from '@ekimae/contract/events';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionTitle } from '@/components/SectionTitle';
import { useRailway } from '@/modules/network/hooks/useRailway';

import { Stamp } from './Stamp';
import { formatDayAndTime } from '../services/eventWording';

interface RallyDetailsSheetProps {
  event: RallyEvent;
  isVisible: boolean;
  onClose(): void;
}

export function RallyDetailsSheet({ event, ...sheetProps }: RallyDetailsSheetProps) {
  const { utcOffsets } = useRailway();
  return (
    <BottomSheet title={event.title} {...sheetProps}>
      <ScrollContent>
        {!!event.description && <AppText>{event.description}</AppText>}
        <RowGroup>
          <ListRow title="Starts" value={formatDayAndTime(event.startAt, utcOffsets)} />
          <ListRow title="Ends" value={formatDayAndTime(event.endAt, utcOffsets)} />
          {!!event.rewardTitle && <ListRow title="Reward" value={event.rewardTitle} />}
        </RowGroup>
        <SectionTitle>Stamp points</SectionTitle>
        <RowGroup>
          {event.stampPoints.map((point) => (
            <ListRow
              key={point.id}
              leading={<Stamp point={point} size={40} />}
              title={point.name}
              subtitle={
                point.collectedAt
                  ? `Collected ${formatDayAndTime(point.collectedAt, utcOffsets)}`
                  : (point.hint ?? 'Not collected yet')
              }
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </BottomSheet>
  );
}
