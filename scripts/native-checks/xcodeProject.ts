import {existsSync} from 'node:fs';
import {basename, join} from 'node:path';
import {listSourceFiles, loadParser, readText} from './files';

const PROJECT_PATH = 'ios/Gapline.xcodeproj/project.pbxproj';
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
/** These files reach the app only through a build phase. */
const BUILT_FILE_PATHSPECS = [
  'ios/*.swift',
  'ios/*.m',
  'ios/*.storyboard',
  'ios/*.xcprivacy',
  'ios/*.xcstrings',
  'assets/fonts/*.ttf',
  'assets/sounds/*.wav',
];

interface ProjectObject {
  path?: string;
  sourceTree?: string;
  fileRef?: string;
  files?: {value: string}[];
}

/** Objects by id. The parser stores each object's comment beside it as a string. */
type Section = Record<string, ProjectObject | string>;

interface XcodeParser {
  project(path: string): {
    parseSync(): {hash: {project: {objects: Record<string, Section>}}};
  };
}

function readProjectObjects(): Map<string, ProjectObject> {
  const project = loadParser<XcodeParser>('xcode').project(PROJECT_PATH);
  const sections = Object.values(project.parseSync().hash.project.objects);
  return new Map(
    sections
      .flatMap(section => Object.entries(section))
      .flatMap(([id, object]) =>
        typeof object === 'string' ? [] : [[id, object] as const],
      ),
  );
}

/** Returns null for an object that is not a source file: a product, an SDK framework or a file from CocoaPods. */
function getSourcePath({path, sourceTree}: ProjectObject): string | null {
  const unquotedPath = path?.replaceAll('"', '');
  return unquotedPath &&
    sourceTree === '"<group>"' &&
    !/^(Pods|Target Support Files)/.test(unquotedPath)
    ? join('ios', unquotedPath)
    : null;
}

function listBuiltPaths(objects: Map<string, ProjectObject>): string[] {
  return [...objects.values()]
    .flatMap(buildPhase => buildPhase.files ?? [])
    .flatMap(({value}) => objects.get(value)?.fileRef ?? [])
    .flatMap(fileId => getSourcePath(objects.get(fileId) ?? {}) ?? []);
}

export function checkXcodeProject(): string[] {
  const objects = readProjectObjects();
  const builtPaths = listBuiltPaths(objects);
  const referencedIds = new Set(
    readText(PROJECT_PATH).match(OBJECT_ID_PATTERN),
  );
  return [
    ...[...referencedIds]
      .filter(id => !objects.has(id))
      .map(id => `Object ${id} is referenced but not defined`),
    ...[...objects.values()]
      .flatMap(object => getSourcePath(object) ?? [])
      .filter(path => !existsSync(path))
      .map(path => `${path} is referenced but does not exist`),
    ...BUILT_FILE_PATHSPECS.flatMap(listSourceFiles)
      .filter(path => !builtPaths.includes(path))
      .map(path => `${basename(path)} is in no build phase`),
  ];
}
