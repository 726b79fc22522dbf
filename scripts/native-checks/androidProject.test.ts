import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import reactNativeConfig from '../../react-native.config';
import {readText} from './files';

const MAIN = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: name => ['uses-permission', 'service'].includes(name),
});
const readXml = path => parser.parse(readText(path));
const {manifest} = readXml(`${MAIN}/AndroidManifest.xml`);

function listLibraryManifests() {
  return ['node_modules', 'modules']
    .flatMap(root => readdirSync(root).map(name => `${root}/${name}`))
    .flatMap(path =>
      path.includes('/@')
        ? readdirSync(path).map(name => `${path}/${name}`)
        : [path],
    )
    .map(path => `${path}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path));
}

/** Covers the manifests in the repository and node_modules, not those in Maven artifacts. */
function mergeElements(buildType, getElements) {
  const elements = [
    `android/app/src/${buildType}/AndroidManifest.xml`,
    `${MAIN}/AndroidManifest.xml`,
    ...listLibraryManifests(),
  ].flatMap(path => getElements(readXml(path).manifest) ?? []);
  const removedNames = elements
    .filter(element => element['tools:node'] === 'remove')
    .map(element => element['android:name']);
  // A library names its own classes relative to its namespace.
  const names = elements
    .map(element => element['android:name'])
    .filter(name => !removedNames.some(removed => removed.endsWith(name)));
  return [...new Set(names)].sort();
}

const mergePermissions = buildType =>
  mergeElements(buildType, root => root['uses-permission']);

describe('permissions', () => {
  it('limits a release build to the camera and foreground location', () => {
    expect(mergePermissions('release')).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
    ]);
  });

  it('lets a debug build reach Metro', () => {
    expect(mergePermissions('debug')).toContain('android.permission.INTERNET');
  });

  it('merges no background service', () => {
    expect(mergeElements('release', root => root.application?.service)).toEqual(
      [],
    );
  });
});

describe('backup', () => {
  it('is turned off', () => {
    expect(manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    transport => {
      const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);
      expect(rules['data-extraction-rules'][transport]).toEqual({
        exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
          domain => ({domain, path: '.'}),
        ),
      });
    },
  );
});

describe('manifest', () => {
  it('keeps the activity through a rotation', () => {
    expect(
      manifest.application.activity['android:configChanges'].split('|'),
    ).toEqual(expect.arrayContaining(['orientation', 'screenSize']));
  });

  it('launches in portrait on a phone that is mounted in landscape', () => {
    expect(manifest.application.activity['android:screenOrientation']).toBe(
      'portrait',
    );
  });

  it('keeps the requested orientation on a large screen', () => {
    expect(manifest.application.property).toEqual({
      'android:name':
        'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
      'android:value': 'true',
    });
  });

  it('makes speech engines visible', () => {
    expect(manifest.queries.intent.action['android:name']).toBe(
      'android.intent.action.TTS_SERVICE',
    );
  });
});

describe('resources', () => {
  it('has an adaptive icon with a monochrome layer', () => {
    const icon = readXml(`${MAIN}/res/mipmap-anydpi/ic_launcher.xml`);
    expect(Object.keys(icon['adaptive-icon'])).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });

  it('defines every resource that an XML file references', () => {
    const paths = readdirSync(`${MAIN}/res`, {recursive: true});
    const xml = ['AndroidManifest.xml', ...paths.map(path => `res/${path}`)]
      .filter(path => path.endsWith('.xml'))
      .map(path => readText(`${MAIN}/${path}`))
      .join('');
    const undefinedNames = [...xml.matchAll(/[">]@(\w+)\/(?!abc_)(\w+)/g)]
      .filter(([, type, name]) => !xml.includes(`<${type} name="${name}"`))
      .filter(
        ([, type, name]) =>
          !paths.some(
            path => path.startsWith(type) && path.includes(`/${name}.`),
          ),
      )
      .map(([, type, name]) => `${type}/${name}`);
    expect(undefinedNames).toEqual([]);
  });

  it.each(reactNativeConfig.assets)('holds a current copy of %s', fontPath => {
    const copy = readFileSync(`${MAIN}/assets/fonts/${basename(fontPath)}`);
    expect(copy.equals(readFileSync(fontPath))).toBe(true);
  });
});

describe('app/build.gradle', () => {
  const gradle = readText('android/app/build.gradle');

  it('sets the application id', () => {
    expect(gradle).toContain('applicationId "com.gapline.app"');
  });

  it('contains no literal password', () => {
    expect(gradle).not.toMatch(/Password[ =]+["']/);
  });

  it('excludes the install referrer', () => {
    expect(gradle).toContain('exclude group: "com.android.installreferrer"');
  });
});
