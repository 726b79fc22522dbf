import {fireEvent, render, screen} from '@testing-library/react-native';
import {CoverBox} from './CoverBox';

it.each([
  [
    {width: 960, height: 400},
    {width: 960, height: 540},
  ],
  [
    {width: 480, height: 360},
    {width: 640, height: 360},
  ],
])('covers a parent of %j with a 16:9 box of %j', (layout, expectedSize) => {
  render(<CoverBox>{null}</CoverBox>);
  fireEvent(screen.root, 'layout', {nativeEvent: {layout}});
  expect(screen.toJSON().children[0].props.style).toEqual(expectedSize);
});
