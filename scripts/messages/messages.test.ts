import {enUS} from '../../i18n/en-US';
import {collectMessages, SOURCE_DIRECTORIES} from './collectMessages';
import {findUsedMessageIds} from './findUsedMessageIds';

it('keeps en-US.ts equal to the messages.ts files (npm run build:messages)', () => {
  expect(enUS).toEqual(collectMessages());
});

it('has no message that the source never reads', () => {
  const usedIds = findUsedMessageIds(SOURCE_DIRECTORIES);

  const ids = Object.keys(collectMessages());

  expect(ids.filter(id => !usedIds.has(id))).toEqual([]);
});
