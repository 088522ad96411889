import type { Line, Station } from '@ekimae/contract/network';

import { LineBadge } from '@/components/LineBadge';

import { getStationNumber } from '../services/railway';

interface StationBadgeProps {
  station: Station;
  line: Line;
  isGreyed?: boolean;
}

/** The line's symbol, with the station's number where the railway has one. */
export function StationBadge({ station, line, isGreyed }: StationBadgeProps) {
  return (
    <LineBadge line={line} stationNumber={getStationNumber(station, line)} isGreyed={isGreyed} />
  );
}
