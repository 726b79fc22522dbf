import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import {PRODUCT_IDS} from '../../services/billing';
import {readJson, readText} from './files';

const LANGUAGES = 'de en es fr it ja ko nl sv tr vi zh-Hans'.split(' ');
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const info = plist.parse(readText('ios/Gapline/Info.plist'));
const project = readText('ios/Gapline.xcodeproj/project.pbxproj');
const readXml = path =>
  new XMLParser({ignoreAttributes: false, attributeNamePrefix: ''}).parse(
    readText(path),
  );
const listSettingValues = name =>
  [...project.matchAll(new RegExp(`${name} = (.+);`, 'g'))].map(
    ([, value]) => value,
  );

describe('Info.plist', () => {
  it('asks only for the camera, foreground location and motion', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(PURPOSE_KEYS);
  });

  it('declares no background mode', () => {
    expect(info).not.toHaveProperty('UIBackgroundModes');
  });

  it('supports portrait and both landscape directions', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });

  it('excludes stored data from iCloud backup', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('lets react-native-navigation style the status bar', () => {
    expect(info.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('registers the fonts that Android bundles', () => {
    expect([...info.UIAppFonts].sort()).toEqual(
      readdirSync('android/app/src/main/assets/fonts').sort(),
    );
  });
});

describe('languages', () => {
  const {strings} = readJson('ios/Gapline/InfoPlist.xcstrings');

  it('declares all 12 on iOS', () => {
    expect([...info.CFBundleLocalizations].sort()).toEqual(LANGUAGES);
  });

  it('declares the same 12 on Android', () => {
    const config = readXml('android/app/src/main/res/xml/locales_config.xml');
    expect(
      config['locale-config'].locale.map(item => item['android:name']).sort(),
    ).toEqual(LANGUAGES);
  });

  it.each(PURPOSE_KEYS)('has a distinct %s in each language', key => {
    const texts = LANGUAGES.map(
      language => strings[key].localizations[language].stringUnit.value,
    );
    expect(new Set(texts).size).toBe(LANGUAGES.length);
  });

  it.each(PURPOSE_KEYS)('has the English %s of Info.plist', key => {
    expect(strings[key].localizations.en.stringUnit.value).toBe(info[key]);
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  it('declares no tracking and no collected data', () => {
    expect(
      plist.parse(readText('ios/Gapline/PrivacyInfo.xcprivacy')),
    ).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('target', () => {
  it('uses the application id in both configurations', () => {
    expect(listSettingValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'com.gapline.app',
      'com.gapline.app',
    ]);
  });

  it('uses the version of package.json in both configurations', () => {
    const {version} = readJson('package.json');
    expect(listSettingValues('MARKETING_VERSION')).toEqual([version, version]);
  });

  it('has an opaque 1024 px icon', async () => {
    const icon = sharp(
      'ios/Gapline/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    );
    expect(await icon.metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});

describe('StoreKit configuration', () => {
  const {products, subscriptionGroups} = readJson(
    'ios/Gapline/Gapline.storekit',
  );

  it('sells lifetime as a non-consumable', () => {
    expect(products).toMatchObject([
      {productID: PRODUCT_IDS.lifetime, type: 'NonConsumable'},
    ]);
  });

  it('sells the three subscriptions in one group', () => {
    expect(subscriptionGroups).toMatchObject([
      {
        subscriptions: [
          {productID: PRODUCT_IDS.weekly, recurringSubscriptionPeriod: 'P1W'},
          {productID: PRODUCT_IDS.monthly, recurringSubscriptionPeriod: 'P1M'},
          {productID: PRODUCT_IDS.yearly, recurringSubscriptionPeriod: 'P1Y'},
        ],
      },
    ]);
  });

  it('is referenced by the scheme, relative to the workspace', () => {
    const {identifier} = readXml(
      'ios/Gapline.xcodeproj/xcshareddata/xcschemes/Gapline.xcscheme',
    ).Scheme.LaunchAction.StoreKitConfigurationFileReference;
    expect(existsSync(join('ios/Gapline.xcworkspace', identifier))).toBe(true);
  });
});
