import type {Notice} from './notices';

const MARKDOWN_INTRODUCTION = `# Third-party notices

Gapline ships the model, font and npm packages below; the app shows the same list under Settings, About.
\`npm run build:licenses\` writes both from the release bundles and the linked native modules.
A package that has no licence file is listed with its author or repository, under the usual wording of the licence that it declares.
Libraries that Gradle and CocoaPods fetch during a phone build are not listed.`;

function listDistinctTerms(notices: Notice[]): string[] {
  return [...new Set(notices.map(notice => notice.terms))];
}

/** The app's list. Each distinct text is stored once and referred to by index. */
export function formatJson(notices: Notice[]): string {
  const texts = listDistinctTerms(notices);
  const entries = notices.map(({terms, ...notice}) => ({
    ...notice,
    textIndex: texts.indexOf(terms),
  }));
  return `${JSON.stringify({notices: entries, texts}, null, 1)}\n`;
}

function formatSection(notices: Notice[]): string {
  const [{name, license, terms}] = notices;
  const otherCount = notices.length - 1;
  const title = otherCount === 0 ? name : `${name} and ${otherCount} more`;
  const items = notices.map(notice =>
    [`- \`${notice.name}\``, notice.attribution.replaceAll('\n', '; ')]
      .filter(Boolean)
      .join(': '),
  );
  const quotedTerms = terms.replace(/^/gm, '> ').replace(/ $/gm, '');
  return [`## ${license}: ${title}`, items.join('\n'), quotedTerms].join(
    '\n\n',
  );
}

/** One section for each distinct text, listing what it covers. */
export function formatMarkdown(notices: Notice[]): string {
  const sections = listDistinctTerms(notices).map(terms =>
    formatSection(notices.filter(notice => notice.terms === terms)),
  );
  return `${[MARKDOWN_INTRODUCTION, ...sections].join('\n\n')}\n`;
}
