import {getSliceKey} from '../../store/persistence/format';
import type {DevServices} from '../../dev/devServices';
import {getVisibleScreen} from './app';

export function expectText(text: string | RegExp) {
  expect(getVisibleScreen().getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(getVisibleScreen().queryByText(text)).toBeNull();
}

/** Returns the top screen's control with this accessible name. */
export function getControl(name: string | RegExp, role = 'button') {
  return getVisibleScreen().getByRole(role, {name});
}

/** Returns what storage holds for a slice, or undefined when it was never written. */
export function readStoredSlice(
  {storage}: DevServices,
  sliceName: Parameters<typeof getSliceKey>[0],
) {
  return JSON.parse(storage.getItems()[getSliceKey(sliceName)] ?? '{}').data;
}
