import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { platformSchema } from '../../schemas/notifications.ts';
import { runExpo } from './expo.ts';

const PLATFORMS = platformSchema.options;
const DEVICE_ADAPTERS = '/lib/device/index.ts';
const NOT_FOR_PHONES = /^\/(dev|backend|scripts)\/|^(?!\/node_modules\/).*\/tests\//;

// The Hermes compiler has no build for Linux on Arm.
const HAS_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';
export const BUNDLE_FORMAT = HAS_BYTECODE ? 'Hermes bytecode' : 'JavaScript';

const flatMapSchema = z.object({ sources: z.array(z.string()) });
const sourceMapSchema = flatMapSchema.or(
  z.object({ sections: z.array(z.object({ map: flatMapSchema })) })
);

/** Bytecode comes with a flat source map, and plain JavaScript with one in sections. */
export function sourcesOf(sourceMap: unknown): string[] {
  const parsed = sourceMapSchema.parse(sourceMap);
  return 'sources' in parsed ? parsed.sources : parsed.sections.flatMap(({ map }) => map.sources);
}

/** What is wrong with a bundle that was made from these files. */
export function sourceProblems(sources: string[]): string[] {
  const problems = sources
    .filter((file) => NOT_FOR_PHONES.test(file))
    .map((file) => `holds ${file}`);
  // Also proves that paths still look the way that the pattern expects.
  return sources.includes(DEVICE_ADAPTERS) ? problems : [...problems, `lacks ${DEVICE_ADAPTERS}`];
}

/** Exports the production bundles, each beside its source map. */
export function exportBundles(scratch: string, platforms = PLATFORMS) {
  const output = path.join(scratch, 'bundles');
  runExpo(
    [
      'export',
      ...platforms.map((platform) => `--platform=${platform}`),
      `--output-dir=${output}`,
      '--source-maps',
      ...(HAS_BYTECODE ? [] : ['--no-bytecode']),
    ],
    // A Metro cache of its own, so that the sample settings never reach a real build.
    { TMPDIR: scratch }
  );

  return platforms.map((platform) => {
    const [mapFile] = globSync(path.join(output, '_expo/static/js', platform, '*.map'));
    if (!mapFile) throw new Error(`The ${platform} bundle has no source map`);
    return { platform, mapFile, megabytes: statSync(mapFile.replace(/\.map$/, '')).size / 1e6 };
  });
}

/** Prints the sizes of both production bundles, and returns their problems. */
export function checkBundles(scratch: string): string[] {
  return exportBundles(scratch).flatMap(({ platform, mapFile, megabytes }) => {
    const sources = sourcesOf(JSON.parse(readFileSync(mapFile, 'utf8')));
    console.log(
      `${platform} bundle: ${megabytes.toFixed(2)} MB of ${BUNDLE_FORMAT}, from ${sources.length} files`
    );
    return sourceProblems(sources).map((problem) => `The ${platform} bundle ${problem}`);
  });
}
