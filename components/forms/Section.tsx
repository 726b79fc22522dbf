import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {RowGroup} from '../RowGroup';
import {SectionTitle} from '../SectionTitle';

/** A RowGroup under a title. */
export function Section({
  title,
  ...props
}: ViewProps & {title: string}): ReactNode {
  return (
    <View>
      <SectionTitle title={title} />
      <RowGroup {...props} />
    </View>
  );
}
