import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {CONTROL_RADIUS, MIN_TOUCH_SIZE} from '../helpers/theme/metrics';
import {createStyleHook} from '../helpers/theme/useTheme';
import {Icon} from './Icon';
import {messages} from './messages';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Shows a lock. `onSelect` is still called, so that it can open Premium. */
  isLocked?: boolean;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const {formatMessage} = useIntl();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        const color = isSelected ? 'textInverse' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              segment.isLocked
                ? formatMessage(messages.lockedLabel, {label: segment.label})
                : segment.label
            }
            hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            {segment.isLocked && <Icon name="lock" size={14} color={color} />}
            <Text
              variant="label"
              fontSize={14}
              maxFontScale={1.5}
              color={color}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors, outline}) => ({
  track: {
    ...outline,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 13,
    borderRadius: CONTROL_RADIUS - TRACK_PADDING,
  },
  selectedSegment: {backgroundColor: colors.text},
}));
