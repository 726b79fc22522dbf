import {execFileSync} from 'node:child_process';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';
import {listNativeDependencies, type NativePlatform} from './autolinking';
import {readJson} from './files';

const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function listSpecNames(): string[] {
  return listNativeDependencies().flatMap(name => {
    const {codegenConfig} = readJson<{codegenConfig?: {name: string}}>(
      `node_modules/${name}/package.json`,
    );
    return codegenConfig ? [codegenConfig.name] : [];
  });
}

export function checkCodegen(platform: NativePlatform): string[] {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'gapline-codegen-'));
  try {
    execFileSync(
      process.execPath,
      [CODEGEN_SCRIPT, '-p', '.', '-t', platform, '-o', outputDirectory],
      {stdio: ['ignore', 'ignore', 'inherit']},
    );
    const fileNames = readdirSync(outputDirectory, {
      encoding: 'utf8',
      recursive: true,
    }).map(path => basename(path));
    return listSpecNames()
      .filter(specName => !fileNames.includes(`${specName}.h`))
      .map(specName => `Codegen wrote no ${specName}.h`);
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}
