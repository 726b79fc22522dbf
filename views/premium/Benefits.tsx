import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useTheme} from '../../helpers/theme/useTheme';
import {messages} from './messages';

const BENEFITS = [
  {icon: 'history', message: messages.historyBenefit},
  {icon: 'line-chart', message: messages.trendsBenefit},
  {icon: 'car', message: messages.vehiclesBenefit},
  {icon: 'sound', message: messages.soundsBenefit},
] as const;

export function Benefits({isUnlocked}: {isUnlocked: boolean}): ReactNode {
  const {formatMessage} = useIntl();
  const {isLargeText} = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({icon, message}) => (
        <View key={icon} style={styles.benefit}>
          <Icon name={icon} />
          <Text style={styles.text}>{formatMessage(message)}</Text>
          {isUnlocked && !isLargeText && (
            <Icon name="check" size={18} color="success" />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 12},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 12},
  text: {flex: 1},
});
