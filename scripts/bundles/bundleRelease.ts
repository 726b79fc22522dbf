import {readFileSync} from 'node:fs';
import path from 'node:path';
import {exportBundle} from './exportBundle';

export const PLATFORMS = ['ios', 'android'] as const;

export type BundlePlatform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  bundlePath: string;
  /** The bundled files, relative to the repository root and with forward slashes. */
  sources: string[];
}

/** Bundles index.js into a subdirectory of parentDirectory, as the native release build does. */
export function bundleRelease(
  platform: BundlePlatform,
  parentDirectory: string,
): ReleaseBundle {
  const outputDirectory = path.resolve(parentDirectory, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  exportBundle({
    platform,
    entryPath: 'index.js',
    bundlePath,
    extraArguments: [
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
  });
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    bundlePath,
    sources: sourceMap.sources.map(source =>
      source.replace(process.cwd(), '').replace(/\\/g, '/').replace(/^\//, ''),
    ),
  };
}
