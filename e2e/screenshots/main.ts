import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithEmulators } from '@/dev/scripts/emulators';
import { exportWebApp } from '@/dev/scripts/expoCli';
import { REPOSITORY_ROOT } from '@/dev/scripts/paths';
import { addCleanup } from '@/dev/scripts/runScript';

import { type Screenshot, writeContactSheets } from './contactSheet';
import { scaleText } from './largeText';
import { parseCaptureOptions } from './options';
import type { Scene } from './Scene';
import { PhoneBrowser, type PhoneWidth } from '../support/PhoneBrowser';
import { startTestRailway, type TestRailway } from '../support/TestRailway';

const LARGE_FONT_SCALE = 2;
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');

const options = parseCaptureOptions();
let sharedRailway: TestRailway | undefined;

/** The scene called `name`, or else every scene whose name starts with it. */
function findScenes(scenes: Scene[], name: string): Scene[] {
  const matches = scenes.filter((scene) => scene.name.startsWith(name));
  if (matches.length === 0) throw new Error(`No scene name starts with "${name}".`);
  const exactMatch = matches.find((scene) => scene.name === name);
  return exactMatch ? [exactMatch] : matches;
}

async function loadScenes(): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENES_DIRECTORY).map((file) => import(path.join(SCENES_DIRECTORY, file))),
  );
  const scenes = modules.flatMap((module) => module.scenes);
  if (options.names.length === 0) return scenes;
  return [...new Set(options.names.flatMap((name) => findScenes(scenes, name)))];
}

async function captureScene(
  browser: PhoneBrowser,
  railway: TestRailway,
  scene: Scene,
  width: PhoneWidth,
) {
  const favourites = scene.favourites && (options.favourites ?? scene.favourites);
  const phone = await browser.openApp(railway, {
    ...scene,
    favourites,
    width,
    pixelRatio: options.pixelRatio,
    fontScale: options.largeText ? LARGE_FONT_SCALE : 1,
  });
  const screenshots: Screenshot[] = [];
  try {
    await scene.act?.(phone);
    await phone.waitUntilIdle();
    if (options.largeText) await scaleText(phone.page, LARGE_FONT_SCALE);
    for (const colorScheme of options.schemes) {
      await phone.page.emulateMedia({ colorScheme });
      await phone.waitUntilIdle();
      const name = `${scene.name}-${width}-${colorScheme}${options.largeText ? '-large' : ''}`;
      const file = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await phone.page.screenshot({ path: file });
      screenshots.push({ file, width });
    }
    if (phone.pageErrors[0]) throw phone.pageErrors[0];
    return screenshots;
  } catch (error) {
    await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}-failed.png`) });
    throw error;
  } finally {
    await phone.close();
  }
}

async function captureOnRailway(browser: PhoneBrowser, scene: Scene, width: PhoneWidth) {
  if (!scene.railway) {
    sharedRailway ??= await startTestRailway(options.railway);
    return captureScene(browser, sharedRailway, scene, width);
  }
  const railway = await startTestRailway({ ...options.railway, ...scene.railway });
  return captureScene(browser, railway, scene, width).finally(railway.stop);
}

runWithEmulators(async () => {
  const scenes = await loadScenes();
  await exportWebApp();
  const browser = await PhoneBrowser.launch();
  addCleanup(() => browser.close());
  const screenshots: Screenshot[] = [];
  for (const scene of scenes) {
    for (const width of options.widths) {
      try {
        screenshots.push(...(await captureOnRailway(browser, scene, width)));
        console.log(`${scene.name} at ${width}`);
      } catch (error) {
        console.error(`${scene.name} at ${width} failed: ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  }
  console.log(`Wrote ${screenshots.length} screenshots to ${OUTPUT_DIRECTORY}`);
  if (options.sheet) {
    const filePrefix = path.join(OUTPUT_DIRECTORY, options.sheet);
    const files = await writeContactSheets(browser.browser, screenshots, {
      filePrefix,
      hasCaptions: options.captions,
    });
    console.log(files.join('\n'));
  }
});
