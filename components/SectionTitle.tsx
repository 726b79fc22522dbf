import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from './Text';

export function SectionTitle({title}: {title: string}): ReactNode {
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {paddingTop: 6, paddingBottom: 8, paddingHorizontal: 4},
});
