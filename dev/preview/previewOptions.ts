import type {App} from '../../bootstrap/createApp';
import type {Route} from '../../services/navigator';
import type {DevOptions, DevServices} from '../devServices';
import {createSampleSeed} from '../sampleSeed';
import type {PhoneName} from './phones';
import type {PreviewNavigation} from './previewNavigation';

export interface PreviewOptions extends DevOptions {
  phoneName?: PhoneName;
  /** Replaces the first screen. */
  routes?: Route[];
}

export interface Preview {
  app: App;
  navigation: PreviewNavigation;
  services: DevServices;
}

declare global {
  interface Window {
    /** Set by browser tests before the page loads. */
    previewOptions?: PreviewOptions;
    /** For browser tests and the developer console. */
    preview: Preview;
  }
}

const START_OPTIONS = {
  drive: {seed: createSampleSeed(), routes: [{name: 'Drive'}]},
  home: {seed: createSampleSeed()},
  firstLaunch: {permissions: {camera: 'requestable', location: 'requestable'}},
} satisfies Record<string, PreviewOptions>;

export type StartName = keyof typeof START_OPTIONS;

export const START_NAMES = Object.keys(START_OPTIONS) as StartName[];

const QUERY_DEFAULTS = {
  start: 'drive',
  phone: 'notched',
  locale: 'en-GB',
  fontScale: '1',
};

export type QueryName = keyof typeof QUERY_DEFAULTS;

export function getQueryValue(name: QueryName): string {
  const query = new URLSearchParams(window.location.search);
  return query.get(name) ?? QUERY_DEFAULTS[name];
}

/** Reloads the page with the new value. */
export function setQueryValue(name: QueryName, value: string): void {
  const query = new URLSearchParams(window.location.search);
  query.set(name, value);
  window.location.search = query.toString();
}

export function readPreviewOptions(): PreviewOptions {
  return (
    window.previewOptions ?? {
      ...START_OPTIONS[getQueryValue('start') as StartName],
      phoneName: getQueryValue('phone') as PhoneName,
      device: {
        localeTag: getQueryValue('locale'),
        fontScale: Number(getQueryValue('fontScale')),
      },
    }
  );
}
