import { stat } from 'node:fs/promises';
import { basename, dirname, resolve } from 'node:path';

import {
  MAX_TOTAL_IMAGE_BYTES,
  type PublicationRequest,
  type PublicationResult,
} from '@ekimae/contract/content';
import { MAX_YAML_BYTES } from '@ekimae/contract/releases';
import { normalizeStaffYaml } from '@ekimae/contract/staffYaml';
import type { Command } from 'commander';
import { isScalar, parseDocument, visit } from 'yaml';

import type { CliContext } from '../CliContext';
import { readInputFile } from '../readInputFile';

const MAX_LISTED_ID_COUNT = 10;

/** The value of every `image` key. The server reports syntax errors. */
function listImagePaths(yaml: string): Set<string> {
  const imagePaths = new Set<string>();
  visit(parseDocument(normalizeStaffYaml(yaml), { schema: 'failsafe' }), {
    Pair(_index, { key, value }) {
      if (isScalar(key) && key.value === 'image' && isScalar(value)) {
        imagePaths.add(String(value.value).trim());
      }
    },
  });
  return imagePaths;
}

/** Leaves out missing files, which the server then reports with their lines. */
async function readImages(yaml: string, baseDirectory: string): Promise<Record<string, string>> {
  const images: Record<string, string> = {};
  let totalBytes = 0;
  for (const imagePath of listImagePaths(yaml)) {
    const absolutePath = resolve(baseDirectory, imagePath);
    const stats = await stat(absolutePath).catch(() => undefined);
    if (!stats?.isFile()) continue;
    totalBytes += stats.size;
    if (totalBytes > MAX_TOTAL_IMAGE_BYTES) {
      throw new Error(
        `With ${imagePath} (${stats.size} bytes), the images exceed the limit of ${MAX_TOTAL_IMAGE_BYTES} bytes per content file. Split the stations over several files.`,
      );
    }
    images[imagePath] = (await readInputFile(absolutePath, MAX_TOTAL_IMAGE_BYTES)).toString(
      'base64',
    );
  }
  return images;
}

function describeChange(change: string, ids: string[]): string {
  const ellipsis = ids.length > MAX_LISTED_ID_COUNT ? ', ...' : '';
  return `  ${ids.length} ${change}: ${ids.slice(0, MAX_LISTED_ID_COUNT).join(', ')}${ellipsis}`;
}

function describeResult({ isChanged, sections, notes }: PublicationResult, isDryRun: boolean) {
  const sectionLines = sections.flatMap(({ key, ...idsByChange }) => [
    key,
    ...Object.entries(idsByChange)
      .filter(([, ids]) => ids.length > 0)
      .map(([change, ids]) => describeChange(change, ids)),
  ]);
  const outcome = isChanged ? 'Published.' : 'Nothing has changed.';
  return [...sectionLines, ...notes, isDryRun ? 'Dry run: nothing was published.' : outcome];
}

export function addContentCommands(program: Command, context: CliContext): void {
  program
    .command('publish-content')
    .description('publish station details, shops, certificates, beacons, events and coupons')
    .argument('<yaml>', 'the content file; image paths are relative to it')
    .option('--dry-run', 'check the file and list the changes, without publishing', false)
    .action(async (yamlPath: string, { dryRun: isDryRun }: { dryRun: boolean }) => {
      const yaml = (await readInputFile(yamlPath, MAX_YAML_BYTES)).toString();
      const images = await readImages(yaml, dirname(yamlPath));
      const request: PublicationRequest = { fileName: basename(yamlPath), yaml, images, isDryRun };
      const client = await context.getClient();
      const { data } = await context.showProgress(`Sending ${request.fileName}`, () =>
        client.post<PublicationResult>('/v1/content', request),
      );
      for (const line of describeResult(data, isDryRun)) context.print(line);
    });
}
