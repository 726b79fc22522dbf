import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useDeviceStatus} from '../../helpers/useDeviceStatus';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {messages} from './messages';
import {useStartDrive} from './useStartDrive';

/** The footer does not scroll, so its hints must leave room for the content. */
const MAX_HINT_FONT_SCALE = 1.4;

export function StartFooter(): ReactNode {
  const {formatMessage} = useIntl();
  const deviceStatus = useDeviceStatus();
  const {soundOn} = useAppSelector(selectSettings);
  const startDrive = useStartDrive();
  return (
    <>
      {!soundOn && (
        <Text
          variant="detail"
          color="textMuted"
          maxFontScale={MAX_HINT_FONT_SCALE}
          isCentered>
          {formatMessage(messages.soundOff)}
        </Text>
      )}
      {deviceStatus?.isCharging === false && (
        <View style={styles.hint}>
          <Icon name="thunderbolt" size={16} color="textMuted" />
          <Text
            variant="detail"
            color="textMuted"
            maxFontScale={MAX_HINT_FONT_SCALE}
            style={styles.hintText}>
            {formatMessage(messages.plugIn)}
          </Text>
        </View>
      )}
      <Button
        size="large"
        label={formatMessage(messages.start)}
        onPress={startDrive}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: 4,
  },
  hintText: {flexShrink: 1},
});
