import {
  parseRecording,
  RECORDING_FILE_NAME,
} from '../recording/recordingSchema';
import type {Recording} from '../recording/recordingSchema';

export interface Sequence {
  name: string;
  recording: Recording;
  /** Keyed by the path inside the directory, as in a frame's `image` field. */
  filesByPath: Map<string, File>;
}

/** Reads the files of a directory input. The error names the missing or invalid file. */
export async function readSequence(files: File[]): Promise<Sequence> {
  if (files.length === 0) {
    throw new Error('The directory is empty');
  }
  const [name] = files[0].webkitRelativePath.split('/');
  const filesByPath = new Map(
    files.map(file => [file.webkitRelativePath.slice(name.length + 1), file]),
  );
  const recordingFile = filesByPath.get(RECORDING_FILE_NAME);
  if (recordingFile === undefined) {
    throw new Error(
      `${name} has no ${RECORDING_FILE_NAME}; choose the directory of a single sequence`,
    );
  }
  const recordingPath = recordingFile.webkitRelativePath;
  const recording = parseRecording(await recordingFile.text(), recordingPath);
  if (recording.frames.length === 0) {
    throw new Error(`${recordingPath}: frames is empty`);
  }
  recording.frames.forEach(({image}, index) => {
    if (image !== undefined && !filesByPath.has(image)) {
      throw new Error(
        `${recordingPath}: frames[${index}].image names the missing file ${image}`,
      );
    }
  });
  return {name, recording, filesByPath};
}
