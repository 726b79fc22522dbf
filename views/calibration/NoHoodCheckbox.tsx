import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MIN_TOUCH_SIZE} from '../../helpers/theme/metrics';
import {createStyleHook} from '../../helpers/theme/useTheme';
import {messages} from './messages';

interface NoHoodCheckboxProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function NoHoodCheckbox({
  isChecked,
  onChange,
}: NoHoodCheckboxProps): ReactNode {
  const label = useIntl().formatMessage(messages.noHood);
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon name="check" size={15} color="textInverse" />}
      </View>
      <Text
        variant="bodyStrong"
        fontSize={15}
        maxFontScale={1.3}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: {borderColor: colors.text, backgroundColor: colors.text},
  label: {flexShrink: 1},
}));
