import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {Message} from '../../helpers/locale/defineScopedMessages';

export const SOURCE_DIRECTORIES = ['components', 'helpers', 'views'];

function findMessageFiles(): string[] {
  return SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, {recursive: true, encoding: 'utf8'})
      .filter(filePath => path.basename(filePath) === 'messages.ts')
      .map(filePath => path.resolve(directory, filePath)),
  ).sort();
}

/** Returns the US English text of every messages.ts, by message id. */
export function collectMessages(): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const filePath of findMessageFiles()) {
    const messages: Record<string, Message> = require(filePath).messages;
    for (const {id, defaultMessage} of Object.values(messages)) {
      if (id in texts) {
        throw new Error(`Message id ${id} in ${filePath} is already defined`);
      }
      texts[id] = defaultMessage;
    }
  }
  return texts;
}
