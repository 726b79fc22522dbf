import {saveScreenshot, test} from '../support/preview';
import {visitScreens} from '../support/visitScreens';

/** Each language on the small phone, where text is tightest, and on one other. */
const DISPLAYS = [
  ['de', 'small', 1],
  ['de', 'small', 2],
  ['de', 'notched', 1],
  ['vi', 'small', 1],
  ['vi', 'large', 1],
  ['ja', 'small', 1],
  ['ja', 'notched', 2],
] as const;

for (const [language, phoneName, fontScale] of DISPLAYS) {
  const directory = `${language}-${phoneName}${fontScale > 1 ? '-large-text' : ''}`;
  test(`every screen, ${directory}`, async ({page}) => {
    await visitScreens(page, language, {phoneName, device: {fontScale}}, name =>
      saveScreenshot(page, `${directory}/${name}`),
    );
  });
}
