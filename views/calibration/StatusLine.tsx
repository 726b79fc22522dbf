import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {ColorName} from '../../helpers/theme/theme';

export interface StatusLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function StatusLine({icon, color, text}: StatusLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} size={20} />
      <Text
        variant="bodyStrong"
        fontSize={15}
        maxFontScale={1.4}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  text: {flexShrink: 1},
});
