import type {IntlShape} from 'react-intl';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {object, string} from 'yup';
import type {ObjectSchema} from 'yup';
import type {VehicleDetails} from '../../services/navigator';
import {MAX_VEHICLE_NAME_LENGTH} from '../../store/vehicles';
import {messages} from './messages';

/** The name's length is in user-perceived characters: an emoji or an accented letter is one. */
export function createVehicleSchema({
  formatMessage,
}: IntlShape): ObjectSchema<VehicleDetails> {
  return object({
    name: string()
      .trim()
      .required(formatMessage(messages.nameRequired))
      .test(
        'maxLength',
        formatMessage(messages.nameTooLong, {
          maxLength: MAX_VEHICLE_NAME_LENGTH,
        }),
        (name = '') => countGraphemes(name) <= MAX_VEHICLE_NAME_LENGTH,
      ),
    driveSide: string()
      .oneOf(['left', 'right'] as const)
      .required(),
  });
}
