import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../helpers/theme/useTheme';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface IconParagraphProps {
  icon: IconName;
  title: string;
  text: string;
  /** Shown under the text, aligned with it. */
  children?: ReactNode;
}

/** A titled paragraph beside an icon tile, or under it when text is large. */
export function IconParagraph({
  icon,
  title,
  text,
  children,
}: IconParagraphProps): ReactNode {
  const {isLargeText} = useTheme();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <IconTile name={icon} />
      <View style={!isLargeText && styles.texts}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="detail" color="textMuted">
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 14},
  column: {gap: 8},
  texts: {flex: 1},
});
