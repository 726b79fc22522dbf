import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../helpers/theme/useTheme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {TouchableProps} from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The current choice, shown beside the title. */
  value?: string;
  /** Shown at the end. A row with `onPress` defaults to a chevron. */
  accessory?: ReactNode;
}

/** One line of a RowGroup. With `onPress` the whole row is a single control. */
export function Row({
  title,
  subtitle,
  icon,
  value,
  accessory,
  ...props
}: RowProps): ReactNode {
  const {isLargeText} = useTheme();
  const valueText = value !== undefined && (
    <Text fontSize={15} color="textMuted" style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && <Icon name={icon} />}
      <View style={styles.labels}>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
    </>
  );
  if (!props.onPress) {
    return (
      <View style={styles.row}>
        {content}
        {accessory}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      style={styles.row}
      {...props}>
      {content}
      {accessory ?? <Icon name="right" size={14} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: {flex: 1},
  value: {maxWidth: '50%', textAlign: 'right'},
});
