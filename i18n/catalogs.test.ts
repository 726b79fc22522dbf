import {
  isLiteralElement,
  isPluralElement,
  isPoundElement,
  parse,
  TYPE,
} from '@formatjs/icu-messageformat-parser';
import {CATALOGS} from './catalogs';
import {enUS} from './en-US';
import {LANGUAGES} from './languages';

/** French, Italian and Spanish have a `many` form only from a million, which no count reaches. */
const COUNTS = Array.from({length: 1001}, (_value, count) => count);
const US_SPELLING = /\b(hood|center|color|license|analyze|canceled|truck)/i;

/** Returns a message's elements, with those inside its plural forms. */
function flattenElements(elements) {
  return elements.flatMap(element => [
    element,
    ...Object.values(element.options ?? {}).flatMap(({value}) =>
      flattenElements(value),
    ),
  ]);
}

function listPlaceholders(text) {
  const placeholders = flattenElements(parse(text))
    .filter(element => !isLiteralElement(element))
    .map(element =>
      isPoundElement(element) ? '#' : `${element.value} ${TYPE[element.type]}`,
    );
  return [...new Set(placeholders)].sort();
}

function mapMessages(catalog, mapText) {
  return Object.fromEntries(
    Object.entries(catalog).map(([id, text]) => [id, mapText(text)]),
  );
}

function findMessageIds(catalog, isMatch) {
  return Object.keys(catalog).filter(id => isMatch(catalog[id], id));
}

describe.each(LANGUAGES)('%s', language => {
  const catalog = CATALOGS[language];

  it('parses as ICU, with the keys and placeholders of the source', () => {
    expect(mapMessages(catalog, listPlaceholders)).toEqual(
      mapMessages(enUS, listPlaceholders),
    );
  });

  it('gives each plural the categories of the language', () => {
    const rules = new Intl.PluralRules(language);
    const expectedCategories = new Set(COUNTS.map(n => rules.select(n)));
    const plurals = Object.values(catalog)
      .flatMap(text => flattenElements(parse(text)))
      .filter(isPluralElement);

    expect(plurals).not.toHaveLength(0);
    for (const {options} of plurals) {
      const categories = Object.keys(options).filter(key => key[0] !== '=');
      expect(new Set(categories)).toEqual(expectedCategories);
    }
  });

  it('has no empty or padded message', () => {
    const isMalformed = text => text === '' || text !== text.trim();

    expect(findMessageIds(catalog, isMalformed)).toEqual([]);
  });

  it('explains word mode with the words that Drive shows', () => {
    for (const id of ['drive.close', 'drive.moderate', 'drive.clear']) {
      expect(catalog['permissions.locationText']).toContain(catalog[id]);
    }
  });
});

it.each(LANGUAGES.filter(language => !language.startsWith('en')))(
  'leaves no English sentence in %s',
  language => {
    const isEnglishSentence = (text, id) =>
      text === enUS[id] && /\w+ \w+ \w+/.test(text);

    expect(findMessageIds(CATALOGS[language], isEnglishSentence)).toEqual([]);
  },
);

it('leaves no US spelling in British English', () => {
  const hasUsSpelling = text => US_SPELLING.test(text);

  expect(findMessageIds(CATALOGS['en-GB'], hasUsSpelling)).toEqual([]);
});
