import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import path from 'node:path';
import {bundleRelease, PLATFORMS} from './bundleRelease';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const DEV_SOURCE_PATTERN = /^(dev|e2e|scripts|tests)\//;

function compileBytecode(bundlePath: string): string {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (hermescPath === undefined) {
    throw new Error(`hermesc has no build for platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

function checkSources(sources: string[]): void {
  if (!sources.includes('platform/phoneServices.ts')) {
    throw new Error('The source map does not list platform/phoneServices.ts');
  }
  const devSources = sources.filter(source => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The release bundle contains ${devSources.join(', ')}`);
  }
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const {bundlePath, sources} = bundleRelease(platform, 'build/release');
  checkSources(sources);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${sources.length} modules, none from dev/; ` +
      `JavaScript ${formatFileSize(bundlePath)}, Hermes bytecode ${formatFileSize(bytecodePath)}`,
  );
}
