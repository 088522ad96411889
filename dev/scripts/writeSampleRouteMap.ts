import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { formatRouteMapAsset } from '@/operator/routeMap/outputFormats';

import { generateSampleRouteMap } from '../sample/sampleRouteMap';

void generateSampleRouteMap().then(({ routeMap }) =>
  writeFile(path.join(__dirname, '../sample/routeMap.json'), formatRouteMapAsset(routeMap)),
);
