import { Command, Option } from 'commander';

import type { NetworkSource } from '@/dev/sample/publishNetwork';
import { parseFileOption, parseTimeOption } from '@/dev/scripts/devOptions';

import { PHONE_SCREENS, type PhoneWidth } from '../support/PhoneBrowser';

const SCHEMES = ['light', 'dark'] as const;
const DEFAULT_WIDTHS: PhoneWidth[] = [390, 320];

interface Flags extends NetworkSource {
  width?: string;
  scheme?: (typeof SCHEMES)[number];
  largeText?: boolean;
  sheet?: string;
  captions: boolean;
  pixelRatio: string;
  time?: number;
  favourites?: string[];
}

export function parseCaptureOptions() {
  const command = new Command('npm run capture:screenshots --')
    .description('Captures scenes into screenshots/.')
    .argument('[names...]', 'scene names, or prefixes of them (default: every scene)')
    .addOption(
      new Option('--width <points>', 'one width (default: 390 and 320)').choices(
        Object.keys(PHONE_SCREENS),
      ),
    )
    .addOption(new Option('--scheme <scheme>', 'one appearance (default: both)').choices(SCHEMES))
    .addOption(
      new Option('--pixel-ratio <ratio>', 'pixels per point').choices(['1', '2', '3']).default('2'),
    )
    .option('--large-text', 'approximate 200% text size')
    .option('--sheet <name>', 'also write contact sheets, as <name>-1.png and so on')
    .option('--no-captions', 'leave the names and background out of the sheets')
    .option('--feed <zip>', 'a GTFS feed in place of the sample', parseFileOption)
    .option('--network <yaml>', "the feed's network file", parseFileOption)
    .option('--time <ISO time>', "the railway's time", parseTimeOption)
    .option('--favourites <stationIds...>', "replace each scene's favourites")
    .parse();
  const { width, scheme, pixelRatio, feed, network, time, ...flags } = command.opts<Flags>();
  return {
    ...flags,
    names: command.args,
    widths: width ? [Number(width) as PhoneWidth] : DEFAULT_WIDTHS,
    schemes: scheme ? [scheme] : SCHEMES,
    pixelRatio: Number(pixelRatio),
    railway: { feed, network, time: time === undefined ? undefined : new Date(time).toISOString() },
  };
}

export type CaptureOptions = ReturnType<typeof parseCaptureOptions>;
