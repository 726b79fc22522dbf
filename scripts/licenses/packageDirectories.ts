import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

interface Lockfile {
  /** By directory. The key '' is the app itself. */
  packages: Record<
    string,
    {dev?: boolean; dependencies?: Record<string, string>}
  >;
}

/** Returns the directory of the innermost package that holds each source, once. */
export function findBundledPackages(sources: string[]): string[] {
  return [
    ...new Set(
      sources.flatMap(
        source => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
      ),
    ),
  ];
}

/** Returns the packages that autolinking considers: direct dependencies and Expo modules. */
export function findLinkedPackages(): string[] {
  const {packages}: Lockfile = JSON.parse(
    readFileSync('package-lock.json', 'utf8'),
  );
  const directDependencies = Object.keys(packages[''].dependencies ?? {}).map(
    name => `node_modules/${name}`,
  );
  const expoModules = Object.keys(packages).filter(
    directory =>
      !packages[directory].dev &&
      existsSync(path.join(directory, 'expo-module.config.json')),
  );
  return [...directDependencies, ...expoModules];
}
