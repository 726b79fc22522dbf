import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import {MIN_TOUCH_SIZE} from '../../helpers/theme/metrics';
import {createStyleHook} from '../../helpers/theme/useTheme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';

const SLASH_LENGTH = 30;
const SLASH_THICKNESS = 2;

export function SoundToggle(): ReactNode {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const {soundOn} = useAppSelector(selectSettings);
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={soundOn}
      aria-label={formatMessage(messages.sound)}
      onPress={() => dispatch(updateSettings({soundOn: !soundOn}))}>
      <IconTile name="sound" color={soundOn ? 'text' : 'textMuted'} />
      {!soundOn && <View style={styles.slash} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  slash: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - SLASH_THICKNESS) / 2,
    left: (MIN_TOUCH_SIZE - SLASH_LENGTH) / 2,
    width: SLASH_LENGTH,
    height: SLASH_THICKNESS,
    borderRadius: SLASH_THICKNESS / 2,
    backgroundColor: colors.text,
    transform: [{rotate: '45deg'}],
  },
}));
