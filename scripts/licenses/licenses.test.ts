import {dependencies} from '../../package.json';
import licenses from '../../views/legal-document/licenses.json';
import {splitLicenseText} from './licenseText';
import {fillMissingTerms} from './notices';
import {findBundledPackages} from './packageDirectories';

function createNotice(name: string, terms: string, license = 'MIT') {
  return {name, license, attribution: '', terms};
}

it('separates the copyright line from the terms', () => {
  expect(
    splitLicenseText(
      'MIT License\n\nCopyright (c) 2020 Example\n\nPermission is granted.\n',
    ),
  ).toEqual({
    attribution: 'Copyright (c) 2020 Example',
    terms: 'Permission is granted.',
  });
});

it('keeps all of a text that has no copyright line', () => {
  expect(splitLicenseText('First.\n\nLast.').terms).toBe('First.\n\nLast.');
});

it('gives the same terms whatever the line wrapping', () => {
  expect(splitLicenseText('Permission is\r\n  granted.').terms).toBe(
    'Permission is granted.',
  );
});

it('attributes a nested source to its innermost package', () => {
  expect(
    findBundledPackages([
      'views/Home.tsx',
      'node_modules/a/node_modules/@scope/b/index.js',
    ]),
  ).toEqual(['node_modules/a/node_modules/@scope/b']);
});

it('fills missing terms with the most common wording of the licence', () => {
  const [filled] = fillMissingTerms([
    createNotice('a', ''),
    createNotice('b', 'rare'),
    createNotice('c', 'common'),
    createNotice('d', 'common'),
  ]);
  expect(filled.terms).toBe('common');
});

it('throws when no package has the text of a declared licence', () => {
  expect(() => fillMissingTerms([createNotice('a', '', 'ISC')])).toThrow(
    'Found no text of license ISC for a',
  );
});

it('has a committed notice for every production dependency', () => {
  expect(licenses.notices.map(notice => notice.name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
