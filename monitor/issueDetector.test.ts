import {interpolateKeyframes} from '../dev/simulation/keyframes';
import {createIssueDetector} from './issueDetector';

const DAY = {meanLuma: 0.5, saturatedRatio: 0, rainScore: 0};

/** Returns each change of the issue as [timeS, issue]. */
function findIssueChanges(durationS, getInput) {
  const detector = createIssueDetector();
  const changes = [];
  for (
    let timestampMs = 0;
    timestampMs < durationS * 1000;
    timestampMs += 100
  ) {
    const {
      speedMps = 20,
      isPhoneMoved = false,
      ...statistics
    } = getInput(timestampMs / 1000);
    const issue = detector.update({
      timestampMs,
      speedMps,
      isPhoneMoved,
      statistics: {...DAY, ...statistics},
    });
    if (issue !== (changes.at(-1)?.[1] ?? null)) {
      changes.push([timestampMs / 1000, issue]);
    }
  }
  return changes;
}

it.each([
  ['moved', {isPhoneMoved: true}],
  ['dark', {meanLuma: 0.11}],
  ['glare', {saturatedRatio: 0.2}],
  ['rain', {rainScore: 0.95}],
  ['noSpeed', {speedMps: null}],
])('enters %s after 1 s and leaves it after 3 s', (issue, input) => {
  expect(findIssueChanges(10, timeS => (timeS < 5 ? input : {}))).toEqual([
    [1, issue],
    [8, null],
  ]);
});

it('ignores a condition that lasts under 1 s', () => {
  expect(
    findIssueChanges(10, timeS =>
      timeS % 2 < 0.9 ? {saturatedRatio: 0.2} : {},
    ),
  ).toEqual([]);
});

it.each([
  ['moved', {isPhoneMoved: true, meanLuma: 0.05}],
  ['dark', {meanLuma: 0.05, saturatedRatio: 0.2}],
  ['glare', {saturatedRatio: 0.2, rainScore: 0.95}],
  ['rain', {rainScore: 0.95, speedMps: null}],
])('names %s before the next issue', (issue, input) => {
  expect(findIssueChanges(2, () => input)).toEqual([[1, issue]]);
});

describe('a drop in luma', () => {
  const findChanges = (keyframes, speedMps = 20, durationS = 30) =>
    findIssueChanges(durationS, timeS => ({
      speedMps,
      meanLuma: interpolateKeyframes(keyframes, timeS),
    }));
  const SUDDEN_DROP = [
    [4.9, 0.5],
    [5, 0.1],
  ];

  it('is a tunnel when sudden, until the light returns', () => {
    expect(findChanges([...SUDDEN_DROP, [14.9, 0.1], [15, 0.5]])).toEqual([
      [6, 'tunnel'],
      [18, null],
    ]);
  });

  it('is darkness when gradual', () => {
    expect(
      findChanges([
        [0, 0.3],
        [20, 0.1],
      ]),
    ).toEqual([[expect.any(Number), 'dark']]);
  });

  it('is darkness at walking speed', () => {
    expect(findChanges(SUDDEN_DROP, 2)).toEqual([[6, 'dark']]);
  });

  it('is darkness after a street lamp', () => {
    expect(
      findChanges([
        [4.9, 0.2],
        [5, 0.05],
      ]),
    ).toEqual([[6, 'dark']]);
  });

  it('becomes darkness after two minutes', () => {
    expect(findChanges(SUDDEN_DROP, 20, 130).map(([, issue]) => issue)).toEqual(
      ['tunnel', 'dark'],
    );
  });
});
