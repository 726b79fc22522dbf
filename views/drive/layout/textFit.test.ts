import {estimateTextWidthEm, fitText} from './textFit';

it('keeps the largest size for text that fits', () => {
  expect(fitText('Stop', {width: 100, height: 40}, 20).fontSize).toBe(20);
});

it('wraps before it shrinks', () => {
  const fit = fitText('Safe following distance', {width: 160, height: 60}, 20);

  expect(fit.fontSize).toBe(20);
});

it('shrinks a long word instead of breaking it', () => {
  const word = 'Sicherheitsabstand';

  const {fontSize} = fitText(word, {width: 150, height: 200}, 30);

  expect(fontSize * estimateTextWidthEm(word)).toBeLessThanOrEqual(150);
});

it('wraps Japanese between any two characters', () => {
  const fit = fitText('安全な車間距離です', {width: 110, height: 60}, 20);

  expect(fit.fontSize).toBe(20);
});

it('evens out wrapped lines, so that no word stands alone', () => {
  const {maxWidth} = fitText(
    'one one one one one one',
    {width: 110, height: 40},
    12,
  );

  expect(maxWidth).toBeCloseTo(12 * estimateTextWidthEm('one one one'));
});
