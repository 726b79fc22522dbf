import {createDriverSeed} from '../dev/sampleSeed';
import {createVehicle} from '../dev/seeds';
import {expect, openPreview, test} from './support/preview';

test('a tap on the image moves a guide, and a tap on the panel does not', async ({
  page,
}) => {
  const screen = await openPreview(page, {
    seed: createDriverSeed(),
    scene: 'parkedLevel',
    routes: [{name: 'Calibration', props: {vehicleId: createVehicle().id}}],
  });
  const laneGuide = screen.getByRole('slider', {name: /of your lane$/});
  await laneGuide.waitFor();
  const {x, y, width, height} = (await screen.boundingBox())!;

  await page.mouse.click(x + 0.6 * width, y + 0.4 * height);
  await screen.getByRole('heading').click();

  await expect(laneGuide).toHaveAttribute(
    'aria-valuetext',
    '60% from the left',
  );
});
