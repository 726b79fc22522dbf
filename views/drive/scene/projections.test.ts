import {
  SCENE_CALIBRATION,
  SCENE_CAMERA,
} from '../../../dev/simulation/projection';
import {createCameraProjection, createRoadProjection} from './projections';

// The 1280x720 frame covers this screen at half size, with 20 points cropped above and below.
const SCREEN = {width: 640, height: 320};
const LEAD = {
  trackId: 1,
  box: [600, 320, 680, 400],
  label: 'car',
  distanceM: 30,
  lateralOffsetM: 0,
  isLead: true,
};

describe('the camera projection', () => {
  const calibration = {...SCENE_CALIBRATION, hoodLineY: 0.75, laneCenterX: 0.4};
  const projection = createCameraProjection(SCREEN, calibration, 90);

  it("applies the preview's scale and crop to a box", () => {
    expect(projection.projectVehicle(LEAD, SCENE_CAMERA)).toEqual({
      left: 300,
      top: 140,
      width: 40,
      height: 40,
    });
  });

  it('cuts a tall vehicle at the top bar', () => {
    const truck = {...LEAD, box: [400, 60, 880, 500]};

    expect(projection.projectVehicle(truck, SCENE_CAMERA)).toMatchObject({
      top: 90,
      height: 140,
    });
  });

  it("ends the path on the lead's bottom edge", () => {
    expect(projection.projectPath(LEAD, SCENE_CAMERA)).toMatchObject({
      farLeft: 300,
      farRight: 340,
      farY: 180,
    });
  });

  it("starts the path at the hood, on the lane's centre", () => {
    const path = projection.projectPath(LEAD, SCENE_CAMERA);

    expect(path.nearY).toBe(250);
    expect((path.nearLeft + path.nearRight) / 2).toBeCloseTo(256);
  });

  it('gives the path no length when the lead reaches below the hood', () => {
    const nearLead = {...LEAD, box: [400, 200, 880, 600]};

    const path = projection.projectPath(nearLead, SCENE_CAMERA);

    expect(path.nearY).toBe(path.farY);
  });
});

describe('the road projection', () => {
  const projection = createRoadProjection({...SCREEN, horizonY: 110});
  const project = changes => projection.projectVehicle({...LEAD, ...changes});

  it('draws a nearer vehicle larger', () => {
    expect(project({distanceM: 10}).width).toBeGreaterThan(project({}).width);
  });

  it('draws a vehicle in the right lane to the right of the lead', () => {
    const {left, width} = project({});

    expect(project({lateralOffsetM: 3.5}).left).toBeGreaterThan(left + width);
  });

  it('leaves out a vehicle beyond the neighbouring lanes', () => {
    expect(project({lateralOffsetM: -8})).toBeNull();
  });
});
