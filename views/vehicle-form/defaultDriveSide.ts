import type {VehicleDetails} from '../../services/navigator';

/** ISO 3166 codes of the regions where traffic keeps left and steering wheels are on the right. */
const RIGHT_HAND_DRIVE_REGIONS = [
  'CY GB GG IE IM JE MT',
  'BD BN BT HK ID IN JP LK MO MV MY NP PK SG TH TL',
  'AU CK FJ KI NR NZ PG SB TO TV WS',
  'BW KE LS MU MW MZ NA SC SZ TZ UG ZA ZM ZW',
  'AG BB BM BS DM GD GY JM KN KY LC SR TT VC',
].flatMap(codes => codes.split(' '));

/** Returns the usual steering wheel side in the region of a BCP 47 tag. */
export function getDefaultDriveSide(
  localeTag: string,
): VehicleDetails['driveSide'] {
  const {region} = new Intl.Locale(localeTag).maximize();
  return region && RIGHT_HAND_DRIVE_REGIONS.includes(region) ? 'right' : 'left';
}
