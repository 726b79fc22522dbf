import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import type {Sharp} from 'sharp';
import {
  renderAdaptiveForeground,
  renderRoundedIcon,
  renderSquareIcon,
} from './renderIcon';

const IOS_CATALOG = 'ios/Gapline/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ADAPTIVE_LAYER_DP = 108;
const LAUNCH_ICON_DP = 96;

function listIcons(): [path: string, image: Sharp][] {
  return [
    ['assets/brand/app-icon.png', renderRoundedIcon(192)],
    ['store-listing/play-icon.png', renderSquareIcon(512).ensureAlpha()],
    [`${IOS_CATALOG}/AppIcon.appiconset/AppIcon.png`, renderSquareIcon(1024)],
    ...[2, 3].map((scale): [string, Sharp] => [
      `${IOS_CATALOG}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
      renderRoundedIcon(LAUNCH_ICON_DP * scale),
    ]),
    ...Object.entries(ANDROID_SCALES).flatMap(
      ([density, scale]): [string, Sharp][] => [
        [
          `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
          renderAdaptiveForeground(ADAPTIVE_LAYER_DP * scale),
        ],
        [
          `${ANDROID_RESOURCES}/drawable-${density}/launch_icon.png`,
          renderRoundedIcon(LAUNCH_ICON_DP * scale),
        ],
      ],
    ),
  ];
}

async function writeIcons(): Promise<void> {
  for (const [path, image] of listIcons()) {
    await mkdir(dirname(path), {recursive: true});
    await image.png().toFile(path);
    console.log(path);
  }
}

writeIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
