import {computeFrameProjection} from './frameProjection';

const FRAME = {widthPx: 1280, heightPx: 720};

it('crops the top and bottom equally in a view wider than the frame', () => {
  expect(computeFrameProjection(FRAME, {width: 640, height: 300})).toEqual({
    scale: 0.5,
    offsetX: 0,
    offsetY: -30,
  });
});

it('crops the sides equally in a view narrower than the frame', () => {
  expect(computeFrameProjection(FRAME, {width: 600, height: 360})).toEqual({
    scale: 0.5,
    offsetX: -20,
    offsetY: 0,
  });
});
