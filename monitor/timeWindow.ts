/** Returns the items from the durationMs before timestampMs. Dropping later ones bounds a window when timestamps repeat or go back. */
export function selectRecent<Item extends {timestampMs: number}>(
  items: Item[],
  timestampMs: number,
  durationMs: number,
): Item[] {
  return items.filter(
    item =>
      item.timestampMs < timestampMs &&
      timestampMs - item.timestampMs <= durationMs,
  );
}
