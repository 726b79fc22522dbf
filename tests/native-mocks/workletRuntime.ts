// Runs worklets as a phone does: from the source text that the Babel plugin emits, with a
// copy of the closure. A missing 'worklet' directive or uncaptured variable fails here too.

const sharedValues = new WeakSet<object>();
const remoteFunctions = new WeakMap<Function, Function>();

/** Marks a native object, which every runtime reaches by reference. */
export function shareByReference<Value extends object>(value: Value): Value {
  sharedValues.add(value);
  return value;
}

function copyFunction(source) {
  if (source.__workletHash === undefined) {
    const remoteFunction = () => {
      throw new Error(`Called non-worklet function ${source.name}`);
    };
    remoteFunctions.set(remoteFunction, source);
    return remoteFunction;
  }
  const context = {__closure: copyToRuntime(source.__closure), _recur: null};
  // eslint-disable-next-line no-new-func -- a worklet runtime evaluates source text
  const evaluate = new Function(`return (${source.__initData.code}\n)`);
  context._recur = evaluate().bind(context);
  return context._recur;
}

function copyToRuntime(value) {
  if (Object(value) !== value || sharedValues.has(value)) {
    return value;
  }
  if (typeof value === 'function') {
    return copyFunction(value);
  }
  if (Array.isArray(value)) {
    return value.map(copyToRuntime);
  }
  // A development build freezes every object that it serialises.
  return Object.fromEntries(
    Object.entries(Object.freeze(value)).map(([key, entry]) => [
      key,
      copyToRuntime(entry),
    ]),
  );
}

const mockWorklets = {
  createWorkletRuntime: () => ({}),
  scheduleOnRuntime: (_runtime, worklet) => copyToRuntime(worklet)(),
  scheduleOnRN: shareByReference((callback, ...args) => {
    const source = remoteFunctions.get(callback) ?? callback;
    Promise.resolve().then(() => source(...args));
  }),
  createSynchronizable: value =>
    shareByReference({
      getBlocking: () => copyToRuntime(value),
      setBlocking(nextValue) {
        value = nextValue;
      },
    }),
};

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...mockWorklets,
}));
