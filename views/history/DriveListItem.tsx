import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_GAP, CARD_PADDING, CARD_RADIUS} from '../../helpers/theme/metrics';
import {createStyleHook} from '../../helpers/theme/useTheme';
import type {Drive} from '../../store/drives';
import {DriveRow, LockedDriveRow} from './DriveRow';

interface DriveListItemProps {
  drive: Drive;
  isLocked: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a section's card, since a virtualised list cannot wrap a section's rows. */
export const DriveListItem = memo(function DriveListItemView({
  drive,
  isLocked,
  isFirst,
  isLast,
}: DriveListItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst ? styles.first : styles.notFirst,
        isLast ? styles.last : styles.notLast,
      ]}>
      {!isFirst && <View style={styles.divider} />}
      {isLocked ? <LockedDriveRow drive={drive} /> : <DriveRow drive={drive} />}
    </View>
  );
});

const useStyles = createStyleHook(({colors, outline}) => ({
  item: {
    ...outline,
    paddingHorizontal: CARD_PADDING,
    backgroundColor: colors.surface,
  },
  first: {borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS},
  notFirst: {borderTopWidth: 0},
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    marginBottom: CARD_GAP,
  },
  notLast: {borderBottomWidth: 0},
  divider: {height: 1, backgroundColor: colors.border},
}));
