import {hasGlare, hasRain, isDark} from '../vision/imageConditions';
import type {ImageStatistics} from '../vision/types';
import {createTunnelDetector} from './tunnelDetector';
import type {Issue} from './types';

const ENTRY_DELAY_MS = 1000;
const EXIT_DELAY_MS = 3000;
const ISSUES_BY_PRIORITY: Issue[] = [
  'moved',
  'tunnel',
  'dark',
  'glare',
  'rain',
  'noSpeed',
];

export interface IssueInput {
  timestampMs: number;
  statistics: ImageStatistics;
  speedMps: number | null;
  isPhoneMoved: boolean;
}

export interface IssueDetector {
  /** Returns the active issue of the highest priority. */
  update(input: IssueInput): Issue | null;
}

export function createIssueDetector(): IssueDetector {
  const tunnelDetector = createTunnelDetector();
  const activeIssues = new Set<Issue>();
  /** Since when each issue's condition has differed from its state. */
  const changeStartsMs = new Map<Issue, number>();

  function debounceIssue(
    issue: Issue,
    isPresent: boolean,
    timestampMs: number,
  ): void {
    if (isPresent === activeIssues.has(issue)) {
      changeStartsMs.delete(issue);
      return;
    }
    const startMs = Math.min(
      changeStartsMs.get(issue) ?? Infinity,
      timestampMs,
    );
    changeStartsMs.set(issue, startMs);
    if (isPresent && timestampMs - startMs >= ENTRY_DELAY_MS) {
      activeIssues.add(issue);
      changeStartsMs.delete(issue);
    } else if (!isPresent && timestampMs - startMs >= EXIT_DELAY_MS) {
      activeIssues.delete(issue);
      changeStartsMs.delete(issue);
    }
  }

  return {
    update({timestampMs, statistics, speedMps, isPhoneMoved}) {
      const conditions: Record<Issue, boolean> = {
        moved: isPhoneMoved,
        tunnel: tunnelDetector.update(
          timestampMs,
          statistics.meanLuma,
          speedMps,
        ),
        dark: isDark(statistics),
        glare: hasGlare(statistics),
        rain: hasRain(statistics),
        noSpeed: speedMps === null,
      };
      for (const issue of ISSUES_BY_PRIORITY) {
        debounceIssue(issue, conditions[issue], timestampMs);
      }
      return ISSUES_BY_PRIORITY.find(issue => activeIssues.has(issue)) ?? null;
    },
  };
}
