import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {resolve} from 'node:path';

const PARSERS_DIRECTORY = '.ci/native-parsers';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readJson<Value>(path: string): Value {
  return JSON.parse(readText(path));
}

/** Lists the files that match a Git pathspec and are not ignored, which leaves out Pods and build output. */
export function listSourceFiles(pathspec: string): string[] {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', pathspec],
    {encoding: 'utf8'},
  );
  return output.split('\n').filter(path => existsSync(path));
}

export function loadParser<Exports>(packageName: string): Exports {
  if (!existsSync(`${PARSERS_DIRECTORY}/node_modules/${packageName}`)) {
    throw new Error(
      `${packageName} is missing. Run: npm ci --ignore-scripts --prefix ${PARSERS_DIRECTORY}`,
    );
  }
  return createRequire(resolve(PARSERS_DIRECTORY, 'package.json'))(packageName);
}
