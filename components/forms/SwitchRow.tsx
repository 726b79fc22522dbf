import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Switch from 'react-native-ui-lib/switch';
import {createStyleHook, useTheme} from '../../helpers/theme/useTheme';
import {Row} from '../Row';

const SWITCH_SIZES = {width: 50, height: 30, thumbSize: 24};

interface SwitchRowProps {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({title, isOn, onChange}: SwitchRowProps): ReactNode {
  const {colors} = useTheme();
  const styles = useStyles();
  // Switch always slides its thumb, but a new one starts at its value.
  const switchKey = useReducedMotion() ? String(isOn) : 'animated';
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={title}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.frame}>
          <Switch
            key={switchKey}
            {...SWITCH_SIZES}
            focusable={false}
            value={isOn}
            onColor={colors.text}
            offColor={colors.surfaceRaised}
            thumbStyle={isOn ? styles.onThumb : styles.offThumb}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  frame: {
    ...outline,
    borderRadius: SWITCH_SIZES.height,
    pointerEvents: 'none',
  },
  onThumb: {marginLeft: -1, backgroundColor: colors.textInverse},
  offThumb: {marginLeft: 1, backgroundColor: colors.textMuted},
}));
