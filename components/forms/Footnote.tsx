import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../Text';

/** A muted explanation under a field or a group of rows. */
export function Footnote({text}: {text: string}): ReactNode {
  return (
    <Text variant="caption" color="textMuted" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: {paddingHorizontal: 4},
});
