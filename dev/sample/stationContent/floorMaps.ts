import { ACCESS_KINDS } from '@/modules/stations/services/boardingCars';

import { SAMPLE_LINES } from '../lines';
import type { SampleStation } from '../stations';
import {
  drawAccessIcon,
  drawBox,
  drawLine,
  drawMap,
  drawOutline,
  drawRoom,
  drawText,
  MAP_COLOURS,
  MAP_HEIGHT,
  MAP_WIDTH,
} from './floorMapShapes';
import { getPlatformAccess } from './platformAccess';

const { exit, gate, mutedText, paidArea, service, shop, wall, white } = MAP_COLOURS;
const ISLAND_PITCH = 136;

/** One island platform per line, between its two tracks. */
function drawIsland(station: SampleStation, lineId: string, centreY: number): string[] {
  const line = SAMPLE_LINES.find(({ id }) => id === lineId)!;
  const platforms = station.platforms.filter((platform) => platform.lineId === lineId);
  const carWidth = Math.min(50, 310 / line.maxCarCount);
  const width = carWidth * line.maxCarCount;
  const left = (MAP_WIDTH - width) / 2;
  const getCarX = (car: number) => left + (car - 0.5) * carWidth;
  const access = getPlatformAccess(line.maxCarCount, station.size);
  const sides = platforms.flatMap(({ number }, index) => {
    const side = index === 0 ? -1 : 1;
    const trackY = centreY + side * 46;
    return [
      drawLine(`M8 ${trackY}H352`, wall, 10, '1.5 6'),
      drawLine(`M8 ${trackY}H352`, line.colour, 3),
      drawLine(`M${left + 5} ${centreY + side * 27}h${width - 10}`, exit, 3),
      drawBox([MAP_WIDTH / 2 - 66, trackY - 9, 132, 18], line.colour, 9),
      drawText(MAP_WIDTH / 2, trackY, `Platform ${number} · ${line.name}`, white, 10),
    ];
  });
  return [
    drawOutline(`M${left} ${centreY - 32}h${width}v64h${-width}Z`),
    ...sides,
    ...ACCESS_KINDS.flatMap((kind) =>
      access[kind].map((car) => drawAccessIcon(kind, getCarX(car), centreY - 7)),
    ),
    ...Array.from({ length: line.maxCarCount }, (_, index) =>
      drawText(getCarX(index + 1), centreY + 15, String(index + 1), mutedText, 9),
    ),
  ];
}

function drawPlatformLevel(station: SampleStation): string {
  const firstCentreY = (MAP_HEIGHT - (station.lineIds.length - 1) * ISLAND_PITCH) / 2;
  return drawMap(
    station.lineIds.flatMap((lineId, index) =>
      drawIsland(station, lineId, firstCentreY + index * ISLAND_PITCH),
    ),
  );
}

const CONCOURSE_ROOMS = {
  small: [drawRoom([22, 26, 66, 96], service, 'Waiting', 'room')],
  medium: [
    drawRoom([22, 26, 66, 96], service, 'Waiting', 'room'),
    drawRoom([272, 140, 66, 56], shop, 'Kiosk'),
  ],
  large: [
    drawRoom([22, 26, 66, 45], shop, 'Bakery'),
    drawRoom([22, 77, 66, 45], shop, 'Coffee'),
    drawRoom([272, 140, 66, 56], shop, 'Kiosk'),
    drawAccessIcon('escalator', 246, 182),
    drawText(246, 163, 'To 3F', mutedText, 9),
    drawText(180, 277, 'Bus bays and taxis', mutedText, 10),
  ],
};

function drawConcourse({ size, platforms }: SampleStation): string {
  const kinds = ACCESS_KINDS.filter((kind) => size !== 'small' || kind !== 'escalator');
  return drawMap([
    drawOutline('M12 16H348V206H226V262H134V206H12Z'),
    drawBox([98, 17, 164, 105], paidArea, 0),
    drawText(180, 44, `To platforms 1–${platforms.length}`, gate),
    ...kinds.map((kind, index) =>
      drawAccessIcon(kind, 180 + (index - (kinds.length - 1) / 2) * 40, 78),
    ),
    drawLine('M103 122H260', gate, 10, '5 10'),
    drawText(180, 141, 'Ticket gates'),
    drawRoom([272, 26, 66, 96], service, 'Toilets'),
    drawRoom([22, 140, 66, 56], service, 'Tickets'),
    drawRoom([141, 230, 78, 25], exit, 'South Exit'),
    ...CONCOURSE_ROOMS[size],
  ]);
}

function drawShoppingLevel(): string {
  return drawMap([
    drawOutline('M12 36H348V254H12Z'),
    drawRoom([22, 46, 100, 76], shop, 'Soba'),
    drawRoom([130, 46, 100, 76], shop, 'Books'),
    drawRoom([238, 46, 100, 76], shop, 'Pharmacy'),
    drawRoom([22, 176, 100, 68], shop, 'Repairs'),
    drawRoom([130, 176, 70, 68], service, 'Baby', 'care'),
    drawRoom([272, 176, 66, 68], service, 'Lockers'),
    drawAccessIcon('escalator', 236, 222),
    drawText(236, 200, 'To 1F', mutedText, 9),
    drawAccessIcon('lift', 322, 149),
  ]);
}

/** Stations of one size and set of lines share their drawings, which keeps seeding fast. */
export function drawFloorMaps(station: SampleStation) {
  const maps = [
    { level: '1F', name: 'Concourse', svg: drawConcourse(station) },
    { level: '2F', name: 'Platforms', svg: drawPlatformLevel(station) },
  ];
  if (station.size !== 'large') return maps;
  return [...maps, { level: '3F', name: 'Shops', svg: drawShoppingLevel() }];
}
