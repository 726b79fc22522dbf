import {setAppState} from '../tests/native-mocks';
import {subscribeToForeground} from './foreground';

function recordChanges(...states) {
  const changes = [];
  subscribeToForeground(isForeground => changes.push(isForeground));
  states.forEach(setAppState);
  return changes;
}

it('emits once on leaving and once on returning', () => {
  expect(recordChanges('inactive', 'background', 'inactive', 'active')).toEqual(
    [false, true],
  );
});

it('emits nothing for a call banner or Control Centre', () => {
  expect(recordChanges('inactive', 'active')).toEqual([]);
});
