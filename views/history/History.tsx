import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {EmptyRoadPicture} from '../../components/EmptyRoadPicture';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {selectDrives} from '../../store/drives';
import {useAppSelector} from '../../store/hooks';
import {DriveList} from './DriveList';
import {messages} from './messages';

export function History(): ReactNode {
  const {formatMessage} = useIntl();
  const drives = useAppSelector(selectDrives);
  const title = formatMessage(messages.title);
  if (drives.length > 0) {
    return (
      <Screen title={title} layout="list">
        <DriveList drives={drives} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <View style={styles.empty}>
        <EmptyRoadPicture />
        <Text variant="heading" fontSize={19} isCentered style={styles.message}>
          {formatMessage(messages.empty)}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    paddingBottom: 72,
  },
  message: {maxWidth: 250},
});
