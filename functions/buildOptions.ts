import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';

/** A deploy uploads this directory alone, so the contract is inlined and the rest is installed. */
export function getBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    external: Object.keys(dependencies),
    sourcemap: true,
  };
}
