import type {PreviewOptions} from '../../dev/preview/previewOptions';
import {createDriverSeed} from '../../dev/sampleSeed';
import type {Drive} from '../../store/drives';
import type {Settings} from '../../store/settings';
import {
  LAST_DRIVE,
  openOnFixedDate,
  UNMEASURED_DRIVE,
} from '../support/history';
import {saveThemedScreenshots, test} from '../support/preview';

interface SummaryState extends PreviewOptions {
  drive?: Partial<Drive>;
  settings?: Partial<Settings>;
  hasPhoneMoved?: boolean;
}

const STATES: Record<string, SummaryState> = {
  summary: {},
  'summary-not-enough-data': {drive: UNMEASURED_DRIVE},
  'summary-away': {drive: {endReason: 'away'}},
  'summary-interrupted': {drive: {endReason: 'interrupted'}},
  'summary-camera-error': {drive: {endReason: 'cameraError'}},
  'summary-model-error': {drive: {endReason: 'modelError'}},
  'summary-phone-moved': {hasPhoneMoved: true},
  'summary-high-contrast-color-blind': {
    drive: {thresholdS: 3.2},
    settings: {highContrast: true, cbPalette: true},
  },
  'summary-small': {
    drive: {thresholdS: 1, durationS: 13_500, distanceDrivenM: 412_300},
    phoneName: 'small',
  },
  'summary-small-large-text': {
    drive: {thresholdS: 4},
    phoneName: 'small',
    device: {fontScale: 2},
  },
  'summary-large-text': {device: {fontScale: 2}},
};

for (const [name, state] of Object.entries(STATES)) {
  test(name, async ({page}) => {
    const {drive, settings, hasPhoneMoved, ...options} = state;
    await openOnFixedDate(page, {
      ...options,
      seed: createDriverSeed({drives: [{...LAST_DRIVE, ...drive}], settings}),
      routes: [
        {name: 'Home'},
        {name: 'Summary', props: {driveId: LAST_DRIVE.id, hasPhoneMoved}},
      ],
    });
    await saveThemedScreenshots(page, name);
  });
}
