import {useEffect, useState} from 'react';
import type {ChangeEvent, ReactNode} from 'react';
import type {RunDetector} from '../recording/detector';
import {loadBrowserDetector} from './loadBrowserDetector';
import {readSequence} from './readSequence';
import type {Sequence} from './readSequence';
import type {SequenceFeed} from './sequenceFeed';

// React's types lack this attribute.
const DIRECTORY_ATTRIBUTES = {webkitdirectory: ''};
// The input is always cleared, so its own "No file chosen" text is hidden.
const INPUT_STYLE = {width: 160, color: 'transparent'};
const ERROR_STYLE = {color: '#FF8084'};

interface SequenceControlProps {
  /** The sequence that the app is running on, if any. */
  feed?: SequenceFeed;
  onLoad(sequence: Sequence, runDetector: RunDetector): void;
}

function PlaybackProgress({feed: {sequence, player}}: {feed: SequenceFeed}) {
  const [playedCount, setPlayedCount] = useState(0);
  useEffect(() => player.subscribeToProgress(setPlayedCount), [player]);
  return (
    <>
      <p role="status">
        {sequence.name}: frame {playedCount} of{' '}
        {sequence.recording.frames.length}. Time in the app follows the
        recording, which replaces the scene.
      </p>
      <button onClick={() => window.location.reload()}>
        Back to the scenes
      </button>
    </>
  );
}

/** Loads a sequence directory, to be played through the real model. */
export function SequenceControl({
  feed,
  onLoad,
}: SequenceControlProps): ReactNode {
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  useEffect(
    () =>
      feed?.services.camera.subscribeToFailures(failure =>
        setError(failure.error),
      ),
    [feed],
  );

  async function loadDirectory({target}: ChangeEvent<HTMLInputElement>) {
    const files = [...(target.files ?? [])];
    // Otherwise choosing the same directory again raises no change event.
    target.value = '';
    setError(null);
    setIsLoading(true);
    try {
      onLoad(await readSequence(files), await loadBrowserDetector());
    } catch (loadError) {
      setError(loadError as Error);
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <>
      <label>
        Recorded sequence
        <input
          type="file"
          style={INPUT_STYLE}
          disabled={isLoading}
          onChange={loadDirectory}
          {...DIRECTORY_ATTRIBUTES}
        />
      </label>
      {isLoading && <p>Loading the model…</p>}
      {error && (
        <p role="alert" style={ERROR_STYLE}>
          {error.message}
        </p>
      )}
      {feed && <PlaybackProgress feed={feed} />}
    </>
  );
}
