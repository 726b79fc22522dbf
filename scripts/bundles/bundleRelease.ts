import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;

export type BundlePlatform = (typeof PLATFORMS)[number];

export interface ReleaseBundle {
  bundlePath: string;
  /** The bundled files, relative to the repository root and with forward slashes. */
  sources: string[];
}

/** Bundles index.js into build/PLATFORM, as the native release build does. */
export function bundleRelease(platform: BundlePlatform): ReleaseBundle {
  const outputDirectory = path.resolve('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      ...['--platform', platform],
      ...['--entry-file', 'index.js'],
      ...['--dev', 'false'],
      ...['--bundle-output', bundlePath],
      ...['--sourcemap-output', sourceMapPath],
      ...['--assets-dest', outputDirectory],
    ],
    {
      stdio: 'inherit',
      env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
    },
  );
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
