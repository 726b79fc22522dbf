import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {EmptyRoadPicture} from '../../components/EmptyRoadPicture';
import {Text} from '../../components/Text';
import {messages} from './messages';

export function NoDrivesCard({hasPicture}: {hasPicture: boolean}): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <Card style={styles.card}>
      {hasPicture && (
        <View style={styles.picture}>
          <EmptyRoadPicture />
        </View>
      )}
      <Text variant="heading" isCentered>
        {formatMessage(messages.noDrives)}
      </Text>
      <Text fontSize={15} color="textMuted" isCentered style={styles.details}>
        {formatMessage(messages.noDrivesDetails)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', gap: 4, paddingVertical: 28},
  picture: {marginBottom: 14},
  details: {maxWidth: 260},
});
