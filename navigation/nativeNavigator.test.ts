import {BackHandler, Keyboard} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {createApp} from '../bootstrap/createApp';
import {createDevServices} from '../dev/devServices';
import {createNativeNavigation} from './nativeNavigator';

const COMPONENT_ID = 'Component1';
const ROUTE = {name: 'History'};

let navigation;
let emitDidAppear;

beforeEach(() => {
  jest
    .spyOn(Navigation.events(), 'registerComponentDidAppearListener')
    .mockImplementation(listener => (emitDidAppear = listener));
  for (const command of [
    'setRoot',
    'push',
    'pop',
    'showModal',
    'dismissModal',
  ]) {
    jest.spyOn(Navigation, command).mockResolvedValue(COMPONENT_ID);
  }
  navigation = createNativeNavigation(createApp(createDevServices({})));
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('a transition', () => {
  it.each([
    {method: 'setRoot', command: 'setRoot', isModalRoot: false},
    {method: 'push', command: 'push', isModalRoot: false},
    {method: 'showModal', command: 'showModal', isModalRoot: false},
    {method: 'close', command: 'pop', isModalRoot: false},
    {method: 'close', command: 'dismissModal', isModalRoot: true},
  ])(
    'sends one $command for a double tap',
    ({method, command, isModalRoot}) => {
      const navigator = navigation.createNavigator(COMPONENT_ID, isModalRoot);
      navigator[method](ROUTE);
      navigator[method](ROUTE);
      expect(Navigation[command]).toHaveBeenCalledTimes(1);
    },
  );

  it('can follow one that has completed', async () => {
    const navigator = navigation.createNavigator(COMPONENT_ID, false);
    await navigator.push(ROUTE);
    await navigator.push(ROUTE);
    expect(Navigation.push).toHaveBeenCalledTimes(2);
  });

  it('can follow one that has failed', async () => {
    const navigator = navigation.createNavigator(COMPONENT_ID, false);
    Navigation.pop.mockRejectedValueOnce(new Error('Nothing to pop'));
    await expect(navigator.close()).rejects.toThrow('Nothing to pop');
    await navigator.push(ROUTE);
    expect(Navigation.push).toHaveBeenCalledTimes(1);
  });

  it('dismisses the keyboard', () => {
    jest.spyOn(Keyboard, 'dismiss');
    navigation.createNavigator(COMPONENT_ID, false).showModal(ROUTE);
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
  });
});

it('presents a modal full screen, which lets iOS rotate to it', () => {
  navigation.createNavigator(COMPONENT_ID, false).showModal(ROUTE);
  const [{stack}] = Navigation.showModal.mock.lastCall;
  expect(stack.options.modalPresentationStyle).toBe('fullScreen');
});

describe('interceptBack', () => {
  let onBack;
  let pressHardwareBack;

  beforeEach(() => {
    onBack = jest.fn();
    jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation(
        (_eventName, handler) => (pressHardwareBack = handler),
      );
    navigation.createNavigator(COMPONENT_ID, false).interceptBack(onBack);
    emitDidAppear({componentId: COMPONENT_ID});
  });

  it('consumes Back while the screen is on top', () => {
    expect(pressHardwareBack()).toBe(true);
    expect(onBack).toHaveBeenCalledTimes(1);
  });

  it('passes Back on while another screen covers it', () => {
    emitDidAppear({componentId: 'Component2'});
    expect(pressHardwareBack()).toBe(false);
    expect(onBack).not.toHaveBeenCalled();
  });
});
