import {useEffect, useRef} from 'react';
import {createClock} from '../../platform/clock';
import type {CameraPreviewProps} from '../../services/camera';

import type {Services} from '../../services/context';
import type {RunDetector} from '../recording/detector';
import {createFrameObserver} from '../recording/frameObserver';
import type {DecodedImage} from '../recording/resampleBand';
import type {Sequence} from './readSequence';
import {createSequencePlayer} from './sequencePlayer';
import type {SequencePlayer} from './sequencePlayer';

const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export interface SequenceFeed {
  sequence: Sequence;
  player: SequencePlayer;
  services: Pick<Services, 'camera' | 'clock' | 'motion' | 'speed'>;
}

async function decodeImage(file: File): Promise<ImageData> {
  const bitmap = await createImageBitmap(file).catch(cause => {
    throw new Error(`${file.webkitRelativePath} is not a readable image`, {
      cause,
    });
  });
  const {width, height} = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return context.getImageData(0, 0, width, height);
}

/** Plays a sequence as the camera, speed and motion services. Mounting CameraPreview rewinds it. */
export function createSequenceFeed(
  sequence: Sequence,
  runDetector: RunDetector,
): SequenceFeed {
  const {camera, frames} = sequence.recording;
  const player = createSequencePlayer(frames, createClock());
  let latestImage: ImageData | null = null;

  async function loadImage(imagePath: string): Promise<DecodedImage> {
    latestImage = await decodeImage(sequence.filesByPath.get(imagePath)!);
    const {data, width, height} = latestImage;
    return {data, width, height, channelCount: 4};
  }

  function CameraPreview({isActive}: CameraPreviewProps) {
    const canvas = useRef<HTMLCanvasElement>(null);
    useEffect(() => player.rewind(), []);
    useEffect(
      () =>
        player.cameraEvents.subscribeToObservations(() => {
          if (latestImage) {
            canvas.current?.getContext('2d')?.putImageData(latestImage, 0, 0);
          }
        }),
      [],
    );
    useEffect(
      () =>
        isActive
          ? player.play(createFrameObserver({camera, loadImage, runDetector}))
          : undefined,
      [isActive],
    );
    return (
      <canvas
        ref={canvas}
        width={camera.widthPx}
        height={camera.heightPx}
        style={CANVAS_STYLE}
      />
    );
  }

  const {clock, motion, speed, cameraEvents} = player;
  return {
    sequence,
    player,
    services: {clock, motion, speed, camera: {...cameraEvents, CameraPreview}},
  };
}
