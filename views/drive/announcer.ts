export const MIN_ANNOUNCEMENT_INTERVAL_MS = 5000;

export interface Announcer {
  /** Sets the phrases that describe the drive now. An urgent first phrase does not wait. */
  setPhrases(phrases: string[], options: {isUrgent: boolean}): void;
  dispose(): void;
}

/** Announces the phrases that are new since the last announcement, at a limited rate. */
export function createAnnouncer(announce: (text: string) => void): Announcer {
  let currentPhrases: string[] = [];
  let announcedPhrases: string[] = [];
  let cooldown: ReturnType<typeof setTimeout> | undefined;

  function announceChanges(): void {
    const newPhrases = currentPhrases.filter(
      phrase => !announcedPhrases.includes(phrase),
    );
    announcedPhrases = currentPhrases;
    if (newPhrases.length === 0) {
      return;
    }
    announce(newPhrases.join('. '));
    clearTimeout(cooldown);
    cooldown = setTimeout(() => {
      cooldown = undefined;
      announceChanges();
    }, MIN_ANNOUNCEMENT_INTERVAL_MS);
  }

  return {
    setPhrases(phrases, {isUrgent}) {
      currentPhrases = phrases;
      const isNewlyUrgent = isUrgent && phrases[0] !== announcedPhrases[0];
      if (cooldown === undefined || isNewlyUrgent) {
        announceChanges();
      }
    },
    dispose: () => clearTimeout(cooldown),
  };
}
