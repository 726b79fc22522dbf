import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Touchable} from '../../../components/Touchable';
import type {Size} from '../../../helpers/frameProjection';
import {createStyleHook} from '../../../helpers/theme/useTheme';
import {messages} from '../messages';
import {useSession} from '../sessionContext';
import {FittedText} from './FittedText';
import {createPanelStyle} from './panelStyle';

export const STOP_BUTTON_SIZE: Size = {width: 132, height: 64};

const FONT_SIZE = 20;
const SQUARE_SIZE = 15;
const SPACING = 10;
const TEXT_BOX: Size = {
  width: STOP_BUTTON_SIZE.width - SQUARE_SIZE - 3 * SPACING,
  height: STOP_BUTTON_SIZE.height / 2,
};

export function StopButton(): ReactNode {
  const styles = useStyles();
  const session = useSession();
  const label = useIntl().formatMessage(messages.stop);
  return (
    <Touchable
      aria-label={label}
      testID="stop-button"
      onPress={session.stop}
      style={styles.button}>
      <View style={styles.square} />
      <FittedText text={label} box={TEXT_BOX} fontSize={FONT_SIZE} />
    </Touchable>
  );
}

const useStyles = createStyleHook(theme => ({
  button: {
    ...createPanelStyle(theme),
    ...STOP_BUTTON_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
    borderRadius: 22,
    backgroundColor: theme.colors.surfaceRaised,
  },
  square: {
    width: SQUARE_SIZE,
    height: SQUARE_SIZE,
    borderRadius: 3.5,
    backgroundColor: theme.colors.text,
  },
}));
