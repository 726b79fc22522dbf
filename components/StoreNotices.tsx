import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../helpers/theme/metrics';
import {selectUndoableDrive, undoDeleteDrive} from '../store/deletedDrives';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectHasWriteFailed} from '../store/storageStatus';
import {messages} from './messages';
import {Snackbar} from './Snackbar';

/** The notices that follow the user from screen to screen: a failed write, and undo. */
export function StoreNotices(): ReactNode {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const undoableDrive = useAppSelector(selectUndoableDrive);
  if (!hasWriteFailed && !undoableDrive) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {hasWriteFailed && (
        <Snackbar icon="warning" message={formatMessage(messages.saveFailed)} />
      )}
      {undoableDrive && (
        <Snackbar
          icon="delete"
          message={formatMessage(messages.driveDeleted)}
          action={{
            label: formatMessage(messages.undo),
            onPress: () => dispatch(undoDeleteDrive()),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8},
});
