import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync} from 'node:fs';
import reactNativeConfig from '../../react-native.config';
import {listSourceFiles, readJson, readText} from './files';

export type NativePlatform = 'android' | 'ios';

interface ReactNativeLinks {
  dependencies: Record<
    string,
    {platforms: {android?: {packageInstance: string}}}
  >;
}

interface ExpoLinks {
  modules: {packageName: string}[];
}

type ExpoModuleConfig = Record<'android' | 'apple', {modules: string[]}>;

function runAutolinking<Output>(command: string, platform: string): Output {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', command, '--json', '--platform', platform],
    {encoding: 'utf8'},
  );
  return JSON.parse(output);
}

/** The app's dependencies that ship native code, without those that react-native.config.js excludes. */
export function listNativeDependencies(): string[] {
  const {dependencies} = readJson<{dependencies: object}>('package.json');
  return Object.keys(dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android/src`) &&
      !(name in reactNativeConfig.dependencies),
  );
}

/** React Native's generated PackageList.java imports one class for each dependency. */
function checkPackageInstances({dependencies}: ReactNativeLinks): string[] {
  return Object.entries(dependencies)
    .filter(([, {platforms}]) =>
      /,\s*new /.test(platforms.android?.packageInstance ?? ''),
    )
    .map(([name]) => `${name} registers more than one Android package`);
}

function checkModuleClasses(name: string, platform: NativePlatform): string[] {
  const configPath = `modules/${name}/expo-module.config.json`;
  const config = readJson<ExpoModuleConfig>(configPath);
  const sources = listSourceFiles(`modules/${name}/${platform}`).map(readText);
  return config[platform === 'ios' ? 'apple' : 'android'].modules
    .filter(qualifiedName => {
      const parts = qualifiedName.split('.');
      const classPattern = new RegExp(`class ${parts.pop()}\\s*: Module\\b`);
      const prefix = parts.length > 0 ? `package ${parts.join('.')}\n` : '';
      return !sources.some(
        source => source.startsWith(prefix) && classPattern.test(source),
      );
    })
    .map(className => `${configPath} names the undefined class ${className}`);
}

export function checkAutolinking(platform: NativePlatform): string[] {
  const reactNativeLinks = runAutolinking<ReactNativeLinks>(
    'react-native-config',
    platform,
  );
  const expoLinks = runAutolinking<ExpoLinks>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const linkedNames = [
    ...Object.keys(reactNativeLinks.dependencies),
    ...expoLinks.modules.map(({packageName}) => packageName),
  ];
  const localModules = readdirSync('modules', {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
  return [
    ...[...listNativeDependencies(), ...localModules]
      .filter(name => !linkedNames.includes(name))
      .map(name => `${name} is not linked`),
    ...checkPackageInstances(reactNativeLinks),
    ...localModules.flatMap(name => checkModuleClasses(name, platform)),
  ];
}
