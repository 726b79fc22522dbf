import {writeFileSync} from 'node:fs';
import {bundleRelease, PLATFORMS} from '../bundles/bundleRelease';
import {fillMissingTerms, readAssetNotices, readPackageNotice} from './notices';
import {formatJson, formatMarkdown} from './output';
import {findBundledPackages, findLinkedPackages} from './packageDirectories';

const JSON_PATH = 'views/legal-document/licenses.json';
const MARKDOWN_PATH = 'THIRD-PARTY-NOTICES.md';

const sources = PLATFORMS.flatMap(
  platform => bundleRelease(platform, 'build/licenses').sources,
);
const directories = [...findBundledPackages(sources), ...findLinkedPackages()];
// Several installed versions of a package share one notice.
const noticesByName = new Map(
  directories
    .sort()
    .map(readPackageNotice)
    .map(notice => [notice.name, notice]),
);
const packageNotices = fillMissingTerms([...noticesByName.values()]).sort(
  (first, second) => first.name.localeCompare(second.name, 'en'),
);
const notices = [...readAssetNotices(), ...packageNotices];

writeFileSync(JSON_PATH, formatJson(notices));
writeFileSync(MARKDOWN_PATH, formatMarkdown(notices));
console.log(
  `Wrote ${notices.length} notices to ${JSON_PATH} and ${MARKDOWN_PATH}`,
);
