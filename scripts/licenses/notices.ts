import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {splitLicenseText} from './licenseText';
import type {LicenseText} from './licenseText';

const LICENSE_FILE_PATTERN = /^(licen[sc]e|copying|notice)/i;
const MARKDOWN_SYNTAX_PATTERN = /^```.*$|^#+ |\*\*|`/gm;

export interface Notice extends LicenseText {
  name: string;
  /** An SPDX expression. */
  license: string;
}

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | {name: string};
  repository?: string | {url: string};
}

export function readAssetNotices(): Notice[] {
  const modelNotice = readFileSync('assets/models/NOTICE.md', 'utf8');
  return [
    {
      name: 'NanoDet vehicle detector',
      license: 'Apache-2.0 AND MIT',
      ...splitLicenseText(modelNotice.replace(MARKDOWN_SYNTAX_PATTERN, '')),
    },
    {
      name: 'Inter',
      license: 'OFL-1.1',
      ...splitLicenseText(readFileSync('assets/fonts/OFL.txt', 'utf8')),
    },
  ];
}

function formatOrigin({author, repository}: PackageManifest): string {
  const authorName = typeof author === 'object' ? author.name : author;
  const url = typeof repository === 'object' ? repository.url : repository;
  return [
    authorName?.replace(/ [<(].*/, ''),
    url?.replace(/^git\+|\.git$/g, ''),
  ]
    .filter(Boolean)
    .join('\n');
}

/** A package without a licence file gets its author and repository, and empty terms. */
export function readPackageNotice(directory: string): Notice {
  const manifest: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const {name, license} = manifest;
  if (license === undefined) {
    throw new Error(`Expected a license field in ${directory}/package.json`);
  }
  const text = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
  return text === ''
    ? {name, license, attribution: formatOrigin(manifest), terms: ''}
    : {name, license, ...splitLicenseText(text)};
}

/** Fills empty terms with the wording that is most common for the same licence. */
export function fillMissingTerms(notices: Notice[]): Notice[] {
  const countUses = (terms: string) =>
    notices.filter(notice => notice.terms === terms).length;
  return notices.map(notice => {
    if (notice.terms !== '') {
      return notice;
    }
    const [commonTerms] = notices
      .filter(({license, terms}) => license === notice.license && terms !== '')
      .map(({terms}) => terms)
      .sort((first, second) => countUses(second) - countUses(first));
    if (commonTerms === undefined) {
      throw new Error(
        `Found no text of license ${notice.license} for ${notice.name}`,
      );
    }
    return {...notice, terms: commonTerms};
  });
}
