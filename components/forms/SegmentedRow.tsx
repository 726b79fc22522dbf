import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../SegmentedControl';
import type {Segment} from '../SegmentedControl';
import {Text} from '../Text';

interface SegmentedRowProps<Value> {
  label: string;
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A labelled SegmentedControl, which moves under the label when both do not fit. */
export function SegmentedRow<Value extends string>(
  props: SegmentedRowProps<Value>,
): ReactNode {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{props.label}</Text>
      <View style={styles.control}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingVertical: 7,
  },
  // The label takes the spare width of a shared line; a wrapped control fills its own.
  label: {flexGrow: 1000, flexShrink: 1, paddingVertical: 8},
  control: {flexGrow: 1, maxWidth: '100%'},
});
