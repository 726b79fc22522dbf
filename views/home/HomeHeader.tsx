import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {Image, StyleSheet, View} from 'react-native';
import {messages as commonMessages} from '../../components/messages';
import {Text} from '../../components/Text';
import {SoundToggle} from './SoundToggle';

export function HomeHeader(): ReactNode {
  const {formatMessage} = useIntl();
  return (
    <View style={styles.header}>
      <Image
        aria-hidden
        source={require('../../assets/brand/app-icon.png')}
        style={styles.logo}
      />
      <Text role="heading" variant="heading" style={styles.name}>
        {formatMessage(commonMessages.appName)}
      </Text>
      <SoundToggle />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  logo: {width: 34, height: 34},
  name: {flex: 1},
});
