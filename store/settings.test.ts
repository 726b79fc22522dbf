import {createPremiumEntitlement} from '../dev/seeds';
import {loadStore, reloadStore} from '../tests/support/store';
import {selectSettings, updateSettings} from './settings';

it.each([
  [0.2, 1],
  [9, 4],
  [2.1 + 0.2, 2.3],
  [1.54, 1.5],
  [NaN, 2],
])('stores a thresholdS of %p as %p', async (thresholdS, expectedS) => {
  const {store} = await loadStore();
  store.dispatch(updateSettings({thresholdS}));
  expect(selectSettings(store.getState()).thresholdS).toBe(expectedS);
});

it('keeps a change across a restart', async () => {
  const app = await loadStore();
  app.store.dispatch(updateSettings({soundOn: false, locale: 'vi'}));
  const {store} = await reloadStore(app);
  expect(selectSettings(store.getState())).toMatchObject({
    soundOn: false,
    locale: 'vi',
  });
});

describe('with a voice alert and a premium sound pack', () => {
  const settings = {alertStyle: 'voice', soundPackId: 'sonar'} as const;
  const seed = {settings, entitlement: createPremiumEntitlement()};

  it('applies them with Premium', async () => {
    const {store} = await loadStore({seed});
    expect(selectSettings(store.getState())).toMatchObject(settings);
  });

  it('reverts to the default tone on a lapse', async () => {
    const {store, billing} = await loadStore({seed});
    billing.expire();
    expect(selectSettings(store.getState())).toMatchObject({
      alertStyle: 'tone',
      soundPackId: 'classic',
    });
  });
});
