export interface Message {
  id: string;
  /** The US English text, in ICU message syntax. */
  defaultMessage: string;
}

/** Returns react-intl descriptors whose ids are `scope.key`. */
export function defineScopedMessages<Key extends string>(
  scope: string,
  texts: Record<Key, string>,
): Record<Key, Message> {
  const entries = Object.entries<string>(texts).map(([key, defaultMessage]) => [
    key,
    {id: `${scope}.${key}`, defaultMessage},
  ]);
  return Object.fromEntries(entries);
}
