import type {Page} from '@playwright/test';
import {LANGUAGES} from '../i18n/languages';
import type {Language} from '../i18n/languages';
import {expect, test} from './support/preview';
import {findTextLayoutProblems} from './support/textLayout';
import {visitScreens} from './support/visitScreens';
import {waitForLayout} from './support/screenDriver';

/** Inspecting a state ends in this language, in which navigation continues. */
const NAVIGATION_LANGUAGE = LANGUAGES.at(-1)!;

/** A list of package names, which have no spaces to wrap at. */
const UNTRANSLATED_STATE_NAME = 'about-licenses';

async function setLanguage(page: Page, language: Language): Promise<void> {
  await page.evaluate(locale => {
    window.preview.app.store.dispatch({
      type: 'settings/updateSettings',
      payload: {locale},
    });
  }, language);
  await waitForLayout(page);
}

for (const fontScale of [1, 2]) {
  test(`no text outside Drive clips or overlaps in any language: small phone, text size ${fontScale}`, async ({
    page,
  }) => {
    test.slow();
    const problems: string[] = [];

    await visitScreens(
      page,
      NAVIGATION_LANGUAGE,
      {phoneName: 'small', device: {fontScale}, hasPicture: false},
      async (stateName, root) => {
        if (stateName === UNTRANSLATED_STATE_NAME) {
          return;
        }
        for (const language of LANGUAGES) {
          await setLanguage(page, language);
          for (const problem of await findTextLayoutProblems(root)) {
            problems.push(`${language}, ${stateName}: ${problem}`);
          }
        }
      },
    );

    expect(problems).toEqual([]);
  });
}

test('the layout check accepts text scrolled out of sight', async ({page}) => {
  await page.setContent(`
    <main style="width: 300px; font: 20px/30px sans-serif">
      <div style="height: 30px; overflow-y: auto"><div>Visible</div><div>Scrolled</div></div>
      <div>Footer</div>
    </main>`);

  expect(await findTextLayoutProblems(page.locator('main'))).toEqual([]);
});

test('the layout check accepts a break at a soft hyphen', async ({page}) => {
  await page.setContent(`
    <main style="width: 120px; font: 20px sans-serif">Nutzungs&shy;hinweise</main>`);

  expect(await findTextLayoutProblems(page.locator('main'))).toEqual([]);
});
