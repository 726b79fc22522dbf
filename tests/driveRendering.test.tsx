import * as textModule from '../components/Text';
import {createSceneState, createVehicle} from '../dev/simulation/scene';
import {advanceTime} from './support/app';
import {startDrive} from './support/drive';

describe('a 10 Hz sample', () => {
  /** Renders after every sample, and returns each text that was rendered. */
  async function recordRenderedTexts(scene, durationMs) {
    const renderText = jest.spyOn(textModule, 'Text');
    await startDrive({scene}, 8000);
    renderText.mockClear();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
      await advanceTime(100);
    }
    const texts = renderText.mock.calls.map(([props]) => props.children);
    renderText.mockRestore();
    return texts;
  }

  it('re-renders no text while the values change by less than is shown', async () => {
    const scene = elapsedS =>
      createSceneState({
        speedMps: 20 + 0.05 * Math.sin(elapsedS),
        vehicles: [createVehicle(30 + 0.1 * Math.sin(elapsedS))],
      });

    expect(await recordRenderedTexts(scene, 5000)).toEqual([]);
  });

  it("re-renders only a moving neighbour's label, once per shown value", async () => {
    const scene = elapsedS =>
      createSceneState({
        vehicles: [
          createVehicle(30),
          createVehicle(35 + elapsedS, {lateralOffsetM: 3.6}),
        ],
      });

    const texts = await recordRenderedTexts(scene, 3000);

    const labelChanges = texts.filter(
      (text, index) => /^4\d\sm$/.test(text) && text !== texts[index - 1],
    );
    expect(labelChanges.length).toBeGreaterThan(0);
    expect(texts).toEqual(labelChanges);
  });
});
