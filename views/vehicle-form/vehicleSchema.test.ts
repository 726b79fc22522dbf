import {createIntl} from 'react-intl';
import {createVehicleSchema} from './vehicleSchema';

const schema = createVehicleSchema(createIntl({locale: 'en'}));

function validateName(name: string) {
  return schema.validateSync({name, driveSide: 'left'}).name;
}

describe.each([
  ['a Latin letter', 'a'],
  ['a Vietnamese letter with combining marks', 'ệ'.normalize('NFD')],
  ['a decomposed Hangul syllable', '한'.normalize('NFD')],
  ['a Han character outside the basic plane', '𠮷'],
  ['a family emoji', '👨‍👩‍👧‍👦'],
  ['a flag', '🇸🇪'],
])('%s counts as one character', (_description, character) => {
  it('accepts 30', () => {
    expect(validateName(character.repeat(30))).toBe(character.repeat(30));
  });

  it('rejects 31', () => {
    expect(() => validateName(character.repeat(31))).toThrow(
      'Use 30 characters or fewer.',
    );
  });
});

it('trims the name before counting', () => {
  expect(validateName(`  ${'a'.repeat(30)}\u3000`)).toBe('a'.repeat(30));
});

it.each(['', '   ', '\u3000'])('rejects the blank name %j', name => {
  expect(() => validateName(name)).toThrow('Enter a name for this vehicle.');
});
