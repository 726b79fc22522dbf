import {writeFileSync} from 'node:fs';
import {format, resolveConfig} from 'prettier';
import {collectMessages} from './collectMessages';

const CATALOG_PATH = 'i18n/en-US.ts';

async function writeSourceCatalog(): Promise<void> {
  const source = `// Generated from every messages.ts by \`npm run build:messages\`.
export const enUS = ${JSON.stringify(collectMessages(), null, 2)};

export type Catalog = typeof enUS;
`;
  const options = await resolveConfig(CATALOG_PATH);
  writeFileSync(
    CATALOG_PATH,
    await format(source, {...options, filepath: CATALOG_PATH}),
  );
}

writeSourceCatalog();
