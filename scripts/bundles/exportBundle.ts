import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';

interface ExportOptions {
  platform: 'ios' | 'android' | 'web';
  entryPath: string;
  /** Expo deletes this file when it starts, so two commands must not share it. */
  bundlePath: string;
  extraArguments?: string[];
}

/** Writes a production bundle with Metro. */
export function exportBundle({
  platform,
  entryPath,
  bundlePath,
  extraArguments = [],
}: ExportOptions): void {
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      '--dev=false',
      `--platform=${platform}`,
      `--entry-file=${entryPath}`,
      `--bundle-output=${bundlePath}`,
      ...extraArguments,
    ],
    {
      stdio: 'inherit',
      env: {...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1'},
    },
  );
}
