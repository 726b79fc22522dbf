import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {
  parseRecording,
  RECORDING_FILE_NAME,
  type Recording,
} from '../../dev/recording/recordingSchema';
import type {DecodedImage} from '../../dev/recording/resampleBand';

/** Resolves directory against the shell's working directory, which npm changes for scripts. */
export function resolveDirectory(directory: string): string {
  const resolved = path.resolve(process.env.INIT_CWD ?? '', directory);
  if (!statSync(resolved, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`${resolved}: no such directory`);
  }
  return resolved;
}

/** Reads UTF-8, with or without a byte order mark. */
export function readTextFile(filePath: string): string {
  if (!statSync(filePath, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`${filePath}: no such file`);
  }
  return new TextDecoder().decode(readFileSync(filePath));
}

export function readRecording(directory: string): Recording {
  const filePath = path.join(directory, RECORDING_FILE_NAME);
  return parseRecording(readTextFile(filePath), filePath);
}

export async function readImage(filePath: string): Promise<DecodedImage> {
  try {
    const {data, info} = await sharp(filePath)
      .toColourspace('srgb')
      .raw()
      .toBuffer({resolveWithObject: true});
    const {width, height, channels} = info;
    return {data, width, height, channelCount: channels};
  } catch (error) {
    throw new Error(`cannot read ${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
