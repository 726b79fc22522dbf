import type {PreviewOptions} from '../../dev/preview/previewOptions';
import type {Route} from '../../services/navigator';
import {
  createHistorySeed,
  LAST_DRIVE,
  openOnFixedDate,
} from '../support/history';
import {saveScreenshot, test} from '../support/preview';

const DISPLAYS: Record<string, PreviewOptions> = {
  'de-small-large-text': {
    phoneName: 'small',
    device: {localeTag: 'de-DE', fontScale: 2},
  },
  de: {device: {localeTag: 'de-DE'}},
  'vi-small-large-text': {
    phoneName: 'small',
    device: {localeTag: 'vi-VN', fontScale: 2},
  },
  'vi-small': {phoneName: 'small', device: {localeTag: 'vi-VN'}},
  'ja-large': {phoneName: 'large', device: {localeTag: 'ja-JP'}},
};

const ROUTES: Record<string, Route[]> = {
  home: [{name: 'Home'}],
  summary: [{name: 'Home'}, {name: 'Summary', props: {driveId: LAST_DRIVE.id}}],
  history: [{name: 'Home'}, {name: 'History'}],
};

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  for (const [screenName, routes] of Object.entries(ROUTES)) {
    const name = `${screenName}-${displayName}`;
    test(name, async ({page}) => {
      await openOnFixedDate(page, {
        ...display,
        routes,
        seed: createHistorySeed(14),
      });
      await saveScreenshot(page, name);
    });
  }
}
